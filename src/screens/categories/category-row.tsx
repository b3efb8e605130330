import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../model/category';
import { formatCount } from '../../model/format-count';
import { Text } from '../../ui/text';
import { SPACING, useIsLargeText, usePalette } from '../../ui/theme';

interface CategoryRowProps {
  category: Category;
  receiptCount: number;
}

/** `children` are the row's buttons, which the system category doesn't show. */
export function CategoryRow({
  category,
  receiptCount,
  children,
}: PropsWithChildren<CategoryRowProps>) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const name = <Text>{category.name}</Text>;
  return (
    <View style={[styles.row, { backgroundColor: palette.paper, borderBottomColor: palette.rule }]}>
      {isLargeText && name}
      <View style={styles.columns}>
        <View style={styles.texts}>
          {!isLargeText && name}
          <Text variant="secondary" color="inkSoft">
            {formatCount(receiptCount, 'receipt')}
            {category.isSystem && " · Can't be changed"}
          </Text>
        </View>
        {!category.isSystem && children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  columns: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});
