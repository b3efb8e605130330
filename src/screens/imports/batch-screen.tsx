import { useState } from 'react';
import { getUserMessage, PermissionDeniedError } from '../../model/errors';
import { formatCount } from '../../model/format-count';
import { MAX_BATCH_SIZE } from '../../model/pending-import';
import type { PickedFile } from '../../ports/files';
import { Banner } from '../../ui/banner';
import { MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../shared/routes';
import { useServices } from '../shared/services';
import { useAction } from '../shared/use-action';
import { useImportQueue } from '../shared/use-import-queue';

/** Takes in many photos, one receipt for each, and leaves their reading to the import queue. */
export function BatchScreen({ navigation }: ScreenProps<'Batch'>) {
  const { camera } = useServices();
  const queue = useImportQueue();
  const [shotCount, setShotCount] = useState(0);

  function returnToList() {
    if (navigation.isFocused()) navigation.popToTop();
  }

  // Its failure comes as a toast, because the screen has closed by then.
  const addPhotos = useAction(
    (photos: PickedFile[]) => queue.addFiles(photos),
    "Couldn't add these photos.",
  );

  async function pickPhotos() {
    const photos = await camera.pickPhotos(MAX_BATCH_SIZE);
    if (photos.length === 0) return;
    addPhotos.run(photos);
    returnToList();
  }

  async function shootUntilCancelled() {
    let photo = await camera.takePhoto();
    if (!photo) return;
    while (photo) {
      await queue.saveFile(photo);
      setShotCount((count) => count + 1);
      photo = navigation.isFocused() ? await camera.takePhoto() : null;
    }
    returnToList();
  }

  const picking = useAction(pickPhotos);
  const shooting = useAction(() => queue.runWhilePaused(shootUntilCancelled));
  const error = picking.error ?? shooting.error;

  const actions =
    shooting.isPending && shotCount > 0 ? (
      <>
        <Text isStrong>{formatCount(shotCount, 'receipt')} saved</Text>
        <Button label="Done" onPress={returnToList} style={MAIN_ACTION_STYLE} />
      </>
    ) : (
      <>
        <Button
          label="Take photos"
          icon="camera-outline"
          variant="outlined"
          isBusy={shooting.isPending}
          onPress={() => shooting.run()}
          style={MAIN_ACTION_STYLE}
        />
        <Button
          label="Choose from Photos"
          icon="image-multiple-outline"
          isBusy={picking.isPending}
          onPress={() => picking.run()}
          style={MAIN_ACTION_STYLE}
        />
      </>
    );

  return (
    <Screen actions={actions}>
      {error && (
        <Banner tone="error" message={getUserMessage(error, "Couldn't add this photo.")}>
          {error instanceof PermissionDeniedError && (
            <Button
              label="Open Settings"
              variant="text"
              onPress={() => void camera.openSettings()}
            />
          )}
        </Banner>
      )}
      <EmptyState
        icon="image-multiple-outline"
        title="One photo for each receipt"
        message={`Choose up to ${MAX_BATCH_SIZE} photos, or keep shooting until you close the camera. They are read while you use the app.`}
      />
    </Screen>
  );
}
