import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { DISCLAIMER } from '../../model/disclaimer';
import { Text } from '../../ui/text';
import { SettingsSection } from './settings-section';

const PRIVACY_TEXT =
  'Your receipts, their photos and their text stay on this phone unless you share, export or back them up. The app has no account, ads or analytics, and sends nothing to its developer.';

const SYSTEM_BACKUP_TEXT = Platform.select({
  ios: 'If you back up this iPhone to iCloud or a computer, that backup includes your receipts.',
  android:
    "Android's cloud backup leaves your receipts out. A direct transfer to a new phone takes them along.",
});

export function AboutSection() {
  const { name, version } = appConfig.expo;
  return (
    <SettingsSection title="About">
      <Text variant="secondary">{DISCLAIMER}</Text>
      <Text variant="secondary">{PRIVACY_TEXT}</Text>
      {SYSTEM_BACKUP_TEXT !== undefined && <Text variant="secondary">{SYSTEM_BACKUP_TEXT}</Text>}
      <Text variant="caption" color="inkSoft">{`${name} ${version}`}</Text>
    </SettingsSection>
  );
}
