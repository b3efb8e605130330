import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';

/** The box of a field and the input inside it. The focus ring takes the place of the padding. */
export const INPUT_STYLES = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    padding: 1,
  },
  focusedBox: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    fontSize: 17,
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACING.md,
  },
});
