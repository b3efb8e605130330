import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { DeleteConfirmation } from '../shared/delete-confirmation';
import type { AppNavigation } from '../shared/routes';
import { DiscardDialog } from './discard-guard';

interface HeaderActionsProps {
  hasChanges: () => boolean;
  onDelete: () => void;
  onSkip?: () => void;
}

/** Puts Delete, and Skip in a queue, into the header, and asks before either loses anything. */
export function HeaderActions({ hasChanges, onDelete, onSkip }: HeaderActionsProps) {
  const navigation = useNavigation<AppNavigation>();
  const [openDialog, setOpenDialog] = useState<'delete' | 'skip' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.actions}>
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            onPress={() => setOpenDialog('delete')}
          />
          {onSkip && (
            <Button
              label="Skip"
              variant="text"
              onPress={() => (hasChanges() ? setOpenDialog('skip') : onSkip())}
            />
          )}
        </View>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, hasChanges, onSkip]);

  if (openDialog === 'skip' && onSkip) {
    return <DiscardDialog isStored onConfirm={onSkip} onCancel={closeDialog} />;
  }
  if (openDialog !== 'delete') return null;
  return (
    <DeleteConfirmation
      onConfirm={() => {
        closeDialog();
        onDelete();
      }}
      onCancel={closeDialog}
    />
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'center', flexDirection: 'row' } });
