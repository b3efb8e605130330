import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { getUserMessage, StorageFullError } from '../../model/errors';
import type { Ports } from '../../ports/ports';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { deleteUnreadableData } from '../../workflows/delete-all-data';
import { shareStoredImages } from '../../workflows/share-stored-images';
import { DeleteAllDialog } from '../shared/delete-all-dialog';
import { useAction } from '../shared/use-action';

interface StartFailureScreenProps {
  ports: Ports;
  error: unknown;
  onRetry: () => void;
}

function describeFailure(error: unknown): string {
  if (error instanceof StorageFullError) {
    return `${error.message}. Free some space on this phone, then try again.`;
  }
  return getUserMessage(error, "The list of your receipts couldn't be read.");
}

function RecoveryActions({ ports, onRetry }: Omit<StartFailureScreenProps, 'error'>) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const saveImages = useAction(() => shareStoredImages(ports), "Couldn't save the images");
  const startOver = useAction(async () => {
    setIsDialogOpen(false);
    await deleteUnreadableData(ports);
    onRetry();
  }, "Couldn't delete the data");
  const isBusy = saveImages.isPending || startOver.isPending;
  return (
    <>
      <Button
        label="Save the images"
        icon="export-variant"
        isBusy={saveImages.isPending}
        isDisabled={startOver.isPending}
        onPress={() => saveImages.run()}
      />
      <Button label="Try again" variant="outlined" isDisabled={isBusy} onPress={onRetry} />
      <Button
        label="Start over"
        variant="text"
        isDestructive
        isDisabled={isBusy}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog
          message="Starting over deletes every receipt and image on this phone, so save the images first. Afterwards you can restore a backup, or import the images that you saved."
          onConfirm={() => startOver.run()}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function StartFailureScreen({ ports, error, onRetry }: StartFailureScreenProps) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <Screen>
        <EmptyState
          icon="database-alert-outline"
          title="Couldn't open your receipts"
          message={`${describeFailure(error)} Nothing was changed or deleted.`}
        >
          {error instanceof StorageFullError ? (
            <Button label="Try again" onPress={onRetry} />
          ) : (
            <RecoveryActions ports={ports} onRetry={onRetry} />
          )}
        </EmptyState>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
