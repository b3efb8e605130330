import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getDistance, type Point, type Quad, type Size } from '../../model/geometry';
import { DARK_PALETTE } from '../../model/palette';

const LINE_WIDTH = 2;

type Edge = [start: Point, end: Point];

/** Lays a rectangle along the outer side of a clockwise outline's edge. */
function getEdgeStyle([start, end]: Edge, thickness: number): ViewStyle {
  const length = getDistance(start, end) + 2 * thickness;
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return {
    position: 'absolute',
    left: (start.x + end.x - length) / 2,
    top: (start.y + end.y - thickness) / 2,
    width: length,
    height: thickness,
    transform: [{ rotate: `${angle.toFixed(5)}rad` }, { translateY: -thickness / 2 }],
  };
}

function listEdges([topLeft, topRight, bottomRight, bottomLeft]: Quad): Edge[] {
  return [
    [topLeft, topRight],
    [topRight, bottomRight],
    [bottomRight, bottomLeft],
    [bottomLeft, topLeft],
  ];
}

/** Dims what `corners` leave out of a photo of `size`. */
export function CropMask({ corners, size }: { corners: Quad; size: Size }) {
  const diagonal = Math.hypot(size.width, size.height);
  return (
    <View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, styles.masks]}>
      {listEdges(corners).map((edge, index) => (
        <View key={index} style={[getEdgeStyle(edge, diagonal), styles.mask]} />
      ))}
    </View>
  );
}

export function CropLines({ corners }: { corners: Quad }) {
  return listEdges(corners).map((edge, index) => (
    <View key={index} style={[getEdgeStyle(edge, LINE_WIDTH), styles.line]} />
  ));
}

const styles = StyleSheet.create({
  masks: { opacity: 0.5, overflow: 'hidden' },
  mask: { backgroundColor: 'black' },
  // The line lies on the dimmed photo, which is dark in both themes.
  line: { backgroundColor: DARK_PALETTE.pen },
});
