import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '../../model/geometry';
import { LIGHT_PALETTE } from '../../model/palette';
import { Touchable } from '../../ui/touchable';

const KNOB_SIZE = 24;

interface CornerHandleProps {
  label: string;
  position: Point;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (position: Point) => void;
  onRelease: () => void;
}

export function CornerHandle(props: CornerHandleProps) {
  const { label, position, isSelected, onSelect, onMove, onRelease } = props;
  // The handle moves under the finger, so the drag is measured in window coordinates.
  const touchOffset = useSharedValue({ x: 0, y: 0 });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      touchOffset.set({ x: position.x - absoluteX, y: position.y - absoluteY });
      onSelect();
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = touchOffset.get();
      onMove({ x: absoluteX + x, y: absoluteY + y });
    })
    .onFinalize(() => onRelease());
  return (
    <GestureDetector gesture={drag}>
      <View style={[styles.handle, { left: position.x, top: position.y }]}>
        <Touchable
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.target}
        >
          <View style={[styles.knob, isSelected && styles.selectedKnob]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

// The knob lies on the photo, so its colours don't follow the theme.
const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  target: { alignItems: 'center', justifyContent: 'center' },
  knob: {
    backgroundColor: LIGHT_PALETTE.paper,
    borderColor: LIGHT_PALETTE.pen,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 3,
    height: KNOB_SIZE,
    width: KNOB_SIZE,
  },
  selectedKnob: { backgroundColor: LIGHT_PALETTE.pen, borderColor: LIGHT_PALETTE.paper },
});
