import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useIsLargeText, usePalette } from '../../ui/theme';

export const DRAFT_BADGE = 'Needs review';

interface RowTextsProps {
  title: string;
  details: string;
  amount: string | null;
  isDraft: boolean;
  matchedLine?: string;
}

/** The amount and badge sit beside the title and details, or at large text sizes beneath them. */
export function RowTexts({ title, details, amount, isDraft, matchedLine }: RowTextsProps) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const amountText = amount !== null && (
    <Text isStrong isAmount>
      {amount}
    </Text>
  );
  const badge = isDraft && (
    <Text
      variant="caption"
      color="check"
      isStrong
      style={[styles.badge, { backgroundColor: palette.highlight }]}
    >
      {DRAFT_BADGE}
    </Text>
  );
  return (
    <View style={styles.fill}>
      <View style={styles.line}>
        <Text numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {!isLargeText && amountText}
      </View>
      <View style={styles.line}>
        <Text
          variant="secondary"
          color="inkSoft"
          numberOfLines={isLargeText ? 3 : 1}
          style={styles.fill}
        >
          {details}
        </Text>
        {!isLargeText && badge}
      </View>
      {isLargeText && amountText}
      {isLargeText && badge}
      {matchedLine !== undefined && (
        <Text variant="secondary" isStrong>
          “{matchedLine}”
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  badge: {
    alignSelf: 'flex-start',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
  },
});
