import { View } from 'react-native';
import type { PickedFile } from '../../../ports/files';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { PickerFailureBanner } from './picker-failure-banner';
import { usePhotoPicker } from './use-photo-picker';

interface PhotoSourceSheetProps {
  title: string;
  maxCount: number;
  onPhotos: (photos: PickedFile[]) => void;
  onClose: () => void;
}

/** Stays open until the picker returns: iOS can't present a picker while a sheet is closing. */
export function PhotoSourceSheet({ title, maxCount, onPhotos, onClose }: PhotoSourceSheetProps) {
  const picker = usePhotoPicker();

  function submitPhotos(photos: PickedFile[]) {
    onClose();
    onPhotos(photos);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PickerFailureBanner picker={picker} />
      <View>
        <ListRow
          icon="camera-outline"
          label="Take photo"
          onPress={() => picker.takePhoto(submitPhotos)}
        />
        <ListRow
          icon="image-outline"
          label="Choose from Photos"
          onPress={() => picker.choosePhotos(maxCount, submitPhotos)}
        />
      </View>
    </Sheet>
  );
}
