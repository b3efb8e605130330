import { MAX_PAGE_COUNT } from '../../model/receipt-image';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { PhotoPicker } from '../shared/page-editing/use-photo-picker';

/** What Capture shows before the first page: advice, or why the camera didn't open. */
export function CaptureEmptyState({ picker }: { picker: PhotoPicker }) {
  const { failure, openSettings } = picker;
  if (!failure) {
    return (
      <EmptyState
        icon="camera-outline"
        title="Photograph a receipt"
        message={`Lay it flat, in good light. A long one can take up to ${MAX_PAGE_COUNT} pages.`}
      />
    );
  }
  return (
    <EmptyState icon="camera-off-outline" title={failure.title} message={failure.explanation}>
      {failure.isPermissionDenied && <Button label="Open Settings" onPress={openSettings} />}
    </EmptyState>
  );
}
