import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './routes';
import { useServices } from './services';
import { useAction } from './use-action';
import { useImportQueue } from './use-import-queue';

const MIME_TYPES = ['application/pdf', 'image/*'];

/** Opens the file picker. One file replaces the current screen, and several lead to the list. */
export function useChooseFiles() {
  const { documentPicker } = useServices();
  const queue = useImportQueue();
  const navigation = useNavigation<AppNavigation>();
  return useAction(async () => {
    const files = await documentPicker.pickFiles({ mimeTypes: MIME_TYPES, isMultiple: true });
    const [firstFile] = files;
    if (files.length > 1) {
      navigation.popToTop();
      await queue.addFiles(files);
    } else if (firstFile) {
      const receiptId = await queue.saveFile(firstFile);
      navigation.replace('Import', { receiptId, fileName: firstFile.name });
    }
  }, "Couldn't add this file.");
}
