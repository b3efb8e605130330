import { Screen } from '../../ui/screen';
import { AboutSection } from './about-section';
import { BackupSection } from './backup-section';
import { DeleteAllButton } from './delete-all-button';
import { PreferencesSection } from './preferences-section';

export function SettingsScreen() {
  return (
    <Screen>
      <BackupSection />
      <PreferencesSection />
      <AboutSection />
      <DeleteAllButton />
    </Screen>
  );
}
