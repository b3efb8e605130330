import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { AppNavigation } from './routes';
import { useBackupStatus } from './use-backup-status';

const MIN_UNSAVED_RECEIPT_COUNT = 20;

/** One line that leads to Settings once many receipts are in no backup. Otherwise nothing. */
export function BackupReminder() {
  const navigation = useNavigation<AppNavigation>();
  const unsavedReceiptCount = useBackupStatus()?.unsavedReceiptCount ?? 0;
  if (unsavedReceiptCount < MIN_UNSAVED_RECEIPT_COUNT) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Settings')} style={styles.row}>
      <Icon name="shield-alert-outline" size={20} />
      <Text variant="secondary" color="inkSoft" style={styles.message}>
        {`${unsavedReceiptCount} receipts aren't backed up. `}
        <Text variant="secondary" color="pen" isStrong>
          Back up
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
