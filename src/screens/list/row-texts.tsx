import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING, useIsLargeText } from '../../ui/theme';
import { DraftBadge } from '../shared/draft-badge';

interface RowTextsProps {
  title: string;
  details: string;
  amount: string | null;
  isDraft: boolean;
  matchedLine?: string;
}

/** The amount and badge sit beside the title and details, or at large text sizes beneath them. */
export function RowTexts({ title, details, amount, isDraft, matchedLine }: RowTextsProps) {
  const isLargeText = useIsLargeText();
  const amountText = amount !== null && (
    <Text isStrong isAmount>
      {amount}
    </Text>
  );
  const badge = isDraft && <DraftBadge />;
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
});
