import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/button';
import type { AppNavigation } from './routes';
import { useChooseFiles } from './use-choose-files';

/** Both buttons lead away from the current screen, so it must hold no unsaved work. */
export function ImportButtons() {
  const navigation = useNavigation<AppNavigation>();
  const chooseFiles = useChooseFiles();
  return (
    <>
      <Button
        label="Several receipts"
        icon="image-multiple-outline"
        variant="outlined"
        onPress={() => navigation.navigate('Batch')}
      />
      <Button
        label="Choose a file"
        icon="file-document-outline"
        variant="outlined"
        isBusy={chooseFiles.isPending}
        onPress={() => chooseFiles.run()}
      />
    </>
  );
}
