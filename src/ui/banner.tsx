import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, usePalette } from './theme';

const APPEARANCE_BY_TONE = {
  info: { icon: 'information-outline', color: 'pen', background: 'penSoft' },
  warning: { icon: 'alert-outline', color: 'check', background: 'highlight' },
  error: { icon: 'alert-circle-outline', color: 'danger', background: 'highlight' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof APPEARANCE_BY_TONE;
}

/** `children` are the banner's buttons. */
export function Banner({ message, tone = 'warning', children }: PropsWithChildren<BannerProps>) {
  const palette = usePalette();
  const { icon, color, background } = APPEARANCE_BY_TONE[tone];
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <View style={styles.messageRow}>
        <Icon name={icon} color={color} size={20} />
        <Text role="alert" aria-live="polite" variant="secondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control, padding: SPACING.md },
  messageRow: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -SPACING.sm,
  },
});
