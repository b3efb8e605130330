import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, usePalette } from '../../ui/theme';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 80;
const RETURN_DURATION_MS = 200;

interface SwipeToDeleteProps {
  /** Zero unless the child is being swiped or is sliding back. */
  offsetX: SharedValue<number>;
  isEnabled: boolean;
  onDelete: () => void;
}

/**
 * Calls `onDelete` when its child is released far enough to the left, and slides the child back.
 * The library's Swipeable would add a second gesture and five animated views to every row.
 */
export function SwipeToDelete({
  offsetX,
  isEnabled,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>) {
  const palette = usePalette();
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offsetX.set(
        withTiming(0, { duration: RETURN_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={isSwiping && styles.swiping}>
        {isSwiping && (
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.action, { backgroundColor: palette.danger }]}
          >
            <Text color="paper" isStrong>
              Delete
            </Text>
            <Icon name="trash-can-outline" color="paper" />
          </View>
        )}
        <Animated.View style={[{ backgroundColor: palette.desk }, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  swiping: { overflow: 'hidden' },
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
    paddingRight: SPACING.lg,
  },
});
