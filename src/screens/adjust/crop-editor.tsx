import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDisplayedCorners, moveCropCorner } from '../../model/crop-editing';
import {
  fitSize,
  mapQuad,
  rotateSize,
  scalePoint,
  type Point,
  type Size,
} from '../../model/geometry';
import type { PageCrop } from '../../model/receipt-image';
import { MIN_TARGET_SIZE } from '../../ui/theme';
import { CornerHandle } from './corner-handle';
import { CropLines, CropMask } from './crop-outline';
import { Magnifier } from './magnifier';
import { NudgeButtons } from './nudge-buttons';
import { RotatedPhoto } from './rotated-photo';
import type { PhotoPreview } from './use-photo-preview';

const CORNER_LABELS = [
  'Top left corner',
  'Top right corner',
  'Bottom right corner',
  'Bottom left corner',
] as const;
const CORNER_INDEXES = [0, 1, 2, 3] as const;
/** Keeps each handle inside its parent, outside of which Android delivers no touches. */
const PHOTO_INSET = MIN_TARGET_SIZE / 2;

type CornerIndex = (typeof CORNER_INDEXES)[number];

interface CropEditorProps {
  photo: PhotoPreview;
  crop: PageCrop;
  onChange: (crop: PageCrop) => void;
}

export function CropEditor({ photo, crop, onChange }: CropEditorProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [selectedIndex, setSelectedIndex] = useState<CornerIndex>(0);
  const [isMagnifying, setIsMagnifying] = useState(false);
  const { quarterTurns } = crop;
  const size = fitSize(rotateSize(photo, quarterTurns), {
    width: viewport.width - 2 * PHOTO_INSET,
    height: viewport.height - 2 * PHOTO_INSET,
  });
  const corners = mapQuad(getDisplayedCorners(crop), (corner) => scalePoint(corner, size));

  function moveCorner(cornerIndex: CornerIndex, { x, y }: Point) {
    setIsMagnifying(true);
    onChange(moveCropCorner(crop, cornerIndex, { x: x / size.width, y: y / size.height }));
  }

  function nudgeSelectedCorner(offset: Point) {
    const { x, y } = corners[selectedIndex];
    moveCorner(selectedIndex, { x: x + offset.x, y: y + offset.y });
  }

  return (
    <>
      <View
        testID="crop-viewport"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {size.width > 0 && (
          <View>
            <View style={[styles.photo, size]}>
              <RotatedPhoto uri={photo.uri} size={size} quarterTurns={quarterTurns} />
              <CropMask corners={corners} size={size} />
              <CropLines corners={corners} />
            </View>
            {CORNER_INDEXES.map((cornerIndex) => (
              <CornerHandle
                key={cornerIndex}
                label={CORNER_LABELS[cornerIndex]}
                position={corners[cornerIndex]}
                isSelected={cornerIndex === selectedIndex}
                onSelect={() => setSelectedIndex(cornerIndex)}
                onMove={(position) => moveCorner(cornerIndex, position)}
                onRelease={() => setIsMagnifying(false)}
              />
            ))}
          </View>
        )}
        {isMagnifying && (
          <Magnifier
            uri={photo.uri}
            size={size}
            quarterTurns={quarterTurns}
            corners={corners}
            center={corners[selectedIndex]}
          />
        )}
      </View>
      <NudgeButtons label={CORNER_LABELS[selectedIndex]} onNudge={nudgeSelectedCorner} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  photo: { margin: PHOTO_INSET, overflow: 'hidden' },
});
