import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Palette } from '../model/palette';
import { usePalette } from './theme';

const VARIANTS = StyleSheet.create({
  total: { fontSize: 34, lineHeight: 40, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  secondary: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: keyof Palette;
  isStrong?: boolean;
  /** Uses figures of equal width, so that amounts line up. */
  isAmount?: boolean;
}

export function Text(props: TextProps) {
  const { variant = 'body', color = 'ink', isStrong, isAmount, style, ...textProps } = props;
  const palette = usePalette();
  return (
    <NativeText
      {...textProps}
      style={[
        VARIANTS[variant],
        { color: palette[color] },
        isStrong && styles.strong,
        isAmount && styles.amount,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  amount: { fontVariant: ['tabular-nums'] },
});
