import { StyleSheet, View } from 'react-native';
import { mapQuad, type Point, type Quad } from '../../model/geometry';
import { SPACING, usePalette } from '../../ui/theme';
import { CropLines } from './crop-outline';
import { RotatedPhoto, type RotatedPhotoProps } from './rotated-photo';

const RADIUS = 60;
const BORDER_WIDTH = 3;
const ZOOM = 2.5;

interface MagnifierProps extends RotatedPhotoProps {
  corners: Quad;
  center: Point;
}

/** Enlarges the photo around `center`. It keeps to the side that the finger is not on. */
export function Magnifier({ uri, size, quarterTurns, corners, center }: MagnifierProps) {
  const palette = usePalette();
  const zoomedSize = { width: size.width * ZOOM, height: size.height * ZOOM };
  const innerRadius = RADIUS - BORDER_WIDTH;
  const offset = { left: innerRadius - center.x * ZOOM, top: innerRadius - center.y * ZOOM };
  return (
    <View
      testID="magnifier"
      style={[
        styles.lens,
        center.x < size.width / 2 ? styles.right : styles.left,
        { backgroundColor: palette.desk, borderColor: palette.pen },
      ]}
    >
      <View style={[styles.content, zoomedSize, offset]}>
        <RotatedPhoto uri={uri} size={zoomedSize} quarterTurns={quarterTurns} />
        <CropLines corners={mapQuad(corners, ({ x, y }) => ({ x: x * ZOOM, y: y * ZOOM }))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    borderRadius: RADIUS,
    borderWidth: BORDER_WIDTH,
    height: 2 * RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    top: SPACING.sm,
    width: 2 * RADIUS,
  },
  left: { left: SPACING.sm },
  right: { right: SPACING.sm },
  content: { position: 'absolute' },
});
