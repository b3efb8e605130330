import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  ResumableZoom,
  type PanGestureEvent,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { fitSize, type Frame, type Point, type Size } from '../../model/geometry';
import { LIGHT_PALETTE } from '../../model/palette';
import type { ReceiptImage } from '../../model/receipt-image';
import { Text } from '../../ui/text';
import { computeFocusTransform, convertToPageFractions, getMaxScale } from './page-transform';
import { useServices } from './services';

const OUTLINE_WIDTH = 2;
const OUTLINE_PADDING = 4;
const MIN_SWIPE_DISTANCE = 50;

export interface ZoomablePageHandle {
  multiplyScale: (factor: number) => void;
}

interface ZoomablePageProps {
  ref: Ref<ZoomablePageHandle>;
  image: ReceiptImage;
  viewport: Size;
  focusedFrame?: Frame | null;
  onPress?: (point: Point) => void;
  onSwipe: (direction: 'left' | 'right') => void;
}

function FrameOutline({ frame, page, viewport }: { frame: Frame; page: Size; viewport: Size }) {
  // Laid out at its zoomed size and scaled back, since borders are rounded to whole pixels.
  const { scale } = computeFocusTransform(frame, page, viewport);
  const width = frame.width * page.width * scale + 2 * OUTLINE_PADDING;
  const height = frame.height * page.height * scale + 2 * OUTLINE_PADDING;
  const left = (frame.left + frame.width / 2) * page.width - width / 2;
  const top = (frame.top + frame.height / 2) * page.height - height / 2;
  const transform = [{ translateX: left }, { translateY: top }, { scale: 1 / scale }];
  return <View testID="source-outline" style={[styles.outline, { width, height, transform }]} />;
}

export function ZoomablePage(props: ZoomablePageProps) {
  const { ref, image, viewport, focusedFrame, onPress, onSwipe } = props;
  const { files } = useServices();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isMissing, setIsMissing] = useState(false);
  const [measuredPage, setMeasuredPage] = useState<Size | null>(null);
  const isPressable = onPress !== undefined;
  const page = fitSize(image, viewport);

  useImperativeHandle(ref, () => ({
    multiplyScale: (factor) => zoomRef.current?.zoom(zoomRef.current.getState().scale * factor),
  }));

  useEffect(() => {
    if (!measuredPage) return;
    // ResumableZoom clamps to its own measurements, which reach the UI thread a frame after layout.
    const requestId = requestAnimationFrame(() => {
      const zoom = zoomRef.current;
      const fullWidthScale = viewport.width / measuredPage.width;
      if (focusedFrame) {
        zoom?.setTransformState(computeFocusTransform(focusedFrame, measuredPage, viewport));
      } else if (isPressable) {
        // Lines are too small to read or press until the page fills the viewport's width.
        zoom?.setTransformState({ ...zoom.getState(), scale: fullWidthScale });
      }
    });
    return () => cancelAnimationFrame(requestId);
  }, [focusedFrame, isPressable, measuredPage, viewport]);

  // ResumableZoom's own `onSwipe` ignores a swipe that lasts over 175 ms.
  function detectSwipe({ translationX, translationY }: PanGestureEvent) {
    const scale = zoomRef.current?.getState().scale ?? 1;
    const canPanSideways = Math.floor(page.width * scale) > viewport.width;
    const isSwipe = Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
    if (isSwipe && !canPanSideways) onSwipe(translationX < 0 ? 'left' : 'right');
  }

  if (isMissing) {
    return (
      <Text color="inkSoft" style={styles.missingMessage}>
        This photo is missing
      </Text>
    );
  }
  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={getMaxScale(page, viewport)}
      onPanEnd={detectSwipe}
      onTap={(event) => onPress?.(convertToPageFractions(event, page, viewport))}
    >
      <View style={page} onLayout={() => setMeasuredPage(page)}>
        <Image
          accessible
          aria-label={`Page ${image.pageIndex + 1}`}
          source={{ uri: files.getUri(image.filePath) }}
          // Android would otherwise decode the file at the view's unzoomed size.
          resizeMethod="scale"
          onError={() => setIsMissing(true)}
          style={page}
        />
        {focusedFrame && <FrameOutline frame={focusedFrame} page={page} viewport={viewport} />}
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  missingMessage: { margin: 'auto' },
  outline: {
    // Photos look the same in both themes. The light rim shows on dark ones.
    borderColor: LIGHT_PALETTE.pen,
    borderRadius: OUTLINE_PADDING,
    borderWidth: OUTLINE_WIDTH,
    left: 0,
    outlineColor: LIGHT_PALETTE.paper,
    outlineStyle: 'solid',
    outlineWidth: 1,
    position: 'absolute',
    top: 0,
  },
});
