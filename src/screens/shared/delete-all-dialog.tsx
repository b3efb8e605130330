import { useState } from 'react';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { TextField } from '../../ui/field';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAllDialogProps {
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAllDialog({ message, onConfirm, onCancel }: DeleteAllDialogProps) {
  const [typedText, setTypedText] = useState('');
  return (
    <ConfirmDialog
      title="Delete all data?"
      message={message}
      confirmLabel="Delete all data"
      isDestructive
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
