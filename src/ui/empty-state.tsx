import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACING } from './theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
}

/** `children` are the buttons that lead on. */
export function EmptyState(props: PropsWithChildren<EmptyStateProps>) {
  const { title, message, icon = 'receipt-text-outline', children } = props;
  return (
    <View style={styles.container}>
      <Icon name={icon} color="outline" size={64} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkSoft" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
});
