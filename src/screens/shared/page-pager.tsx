import { useRef, useState, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Frame, Point, Size } from '../../model/geometry';
import type { ReceiptImage } from '../../model/receipt-image';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useIsLargeText, usePalette } from '../../ui/theme';
import { ZoomablePage, type ZoomablePageHandle } from './zoomable-page';

const ZOOM_FACTOR = 2;

interface PagePagerProps {
  images: ReceiptImage[];
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** The region of the visible page to zoom to and outline, in fractions of its size. */
  focusedFrame?: Frame | null;
  /** `point` is in fractions of the visible page's size. */
  onPagePress?: (point: Point) => void;
  hasControls?: boolean;
  /** Replaces the default, which fills the parent. */
  style?: StyleProp<ViewStyle>;
}

function ControlGroup({ style, children }: PropsWithChildren<{ style: ViewStyle }>) {
  const { paper, rule } = usePalette();
  return (
    <View style={[styles.group, { backgroundColor: paper, borderColor: rule }, style]}>
      {children}
    </View>
  );
}

/**
 * Shows one page at a time. `children` are extra buttons. They and the zoom buttons sit on the left,
 * where they cover no amounts.
 */
export function PagePager(props: PropsWithChildren<PagePagerProps>) {
  const { images, pageIndex, onPageIndexChange, hasControls = true, children } = props;
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const pageRef = useRef<ZoomablePageHandle>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const image = images[pageIndex];
  const pagePosition = `${pageIndex + 1} of ${images.length}`;
  const hasPreviousPage = pageIndex > 0;
  const hasNextPage = pageIndex < images.length - 1;

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setViewport(layout);
  }

  function turnPage(direction: 'left' | 'right') {
    if (direction === 'right' && hasPreviousPage) onPageIndexChange(pageIndex - 1);
    if (direction === 'left' && hasNextPage) onPageIndexChange(pageIndex + 1);
  }

  return (
    <View
      testID="page-pager"
      onLayout={measureViewport}
      style={[styles.pager, { backgroundColor: palette.rule }, props.style ?? styles.fill]}
    >
      {image && viewport && (
        <ZoomablePage
          key={image.filePath}
          ref={pageRef}
          image={image}
          viewport={viewport}
          focusedFrame={props.focusedFrame}
          onPress={props.onPagePress}
          onSwipe={turnPage}
        />
      )}
      {hasControls && images.length > 1 && (
        <>
          <ControlGroup style={styles.topRight}>
            <Text aria-live="polite" variant="caption" isAmount style={styles.pageNumber}>
              {isLargeText ? pagePosition : `Page ${pagePosition}`}
            </Text>
          </ControlGroup>
          <ControlGroup style={styles.bottomRight}>
            <IconButton
              icon="chevron-left"
              label="Previous page"
              isDisabled={!hasPreviousPage}
              onPress={() => onPageIndexChange(pageIndex - 1)}
            />
            <IconButton
              icon="chevron-right"
              label="Next page"
              isDisabled={!hasNextPage}
              onPress={() => onPageIndexChange(pageIndex + 1)}
            />
          </ControlGroup>
        </>
      )}
      {hasControls && children && <ControlGroup style={styles.topLeft}>{children}</ControlGroup>}
      {hasControls && (
        <ControlGroup style={styles.bottomLeft}>
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            onPress={() => pageRef.current?.multiplyScale(1 / ZOOM_FACTOR)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in"
            onPress={() => pageRef.current?.multiplyScale(ZOOM_FACTOR)}
          />
        </ControlGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  fill: { flex: 1 },
  group: {
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    margin: SPACING.sm,
    position: 'absolute',
  },
  topLeft: { left: 0, top: 0 },
  topRight: { right: 0, top: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
  pageNumber: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
