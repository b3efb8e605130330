import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_COUNT } from '../../model/receipt-image';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SPACING } from '../../ui/theme';
import type { PhotoPicker } from '../shared/page-editing/use-photo-picker';

const ADVICE = {
  title: 'Photograph a receipt',
  explanation: `Lay it flat, in good light. A long one can take up to ${MAX_PAGE_COUNT} pages.`,
};

/** What Capture shows before the first page: advice, or why the camera didn't open. */
export function CaptureEmptyState({ picker }: { picker: PhotoPicker }) {
  const { failure, openSettings } = picker;
  const { title, explanation } = failure ?? ADVICE;
  return (
    <View style={styles.container}>
      <EmptyState
        icon={failure ? 'camera-off-outline' : 'camera-outline'}
        title={title}
        message={explanation}
      >
        {failure?.isPermissionDenied && <Button label="Open Settings" onPress={openSettings} />}
      </EmptyState>
    </View>
  );
}

// Cancels the empty state's padding, so that its button is as wide as those below it.
const styles = StyleSheet.create({ container: { flexGrow: 1, margin: -SPACING.lg } });
