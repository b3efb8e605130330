import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';

export const DRAFT_BADGE_LABEL = 'Needs review';

export function DraftBadge() {
  const { highlight } = usePalette();
  return (
    <Text
      variant="caption"
      color="check"
      isStrong
      style={[styles.badge, { backgroundColor: highlight }]}
    >
      {DRAFT_BADGE_LABEL}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
  },
});
