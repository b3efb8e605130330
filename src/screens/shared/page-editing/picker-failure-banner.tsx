import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { PhotoPicker } from './use-photo-picker';

export function PickerFailureBanner({ picker }: { picker: PhotoPicker }) {
  const { failure, openSettings } = picker;
  if (!failure) return null;
  return (
    <Banner message={`${failure.title}. ${failure.explanation}`}>
      {failure.isPermissionDenied && (
        <Button label="Open Settings" variant="text" onPress={openSettings} />
      )}
    </Banner>
  );
}
