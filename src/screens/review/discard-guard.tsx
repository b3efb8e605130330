import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useState, type RefObject } from 'react';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { ReceiptForm } from './use-receipt-form';

interface DiscardDialogProps {
  isStored: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ isStored, onConfirm, onCancel }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message={
        isStored ? 'The receipt stays as it was before your edits.' : "This receipt won't be added."
      }
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

interface DiscardGuardProps {
  receiptForm: ReceiptForm;
  isStored: boolean;
  /** True once the receipt is saved or deleted, which can precede the next render. */
  isFinishedRef: RefObject<boolean>;
}

/** Asks before the header's button, the hardware button or a swipe leaves unsaved changes. */
export function DiscardGuard({ receiptForm, isStored, isFinishedRef }: DiscardGuardProps) {
  const navigation = useNavigation();
  const hasChanges = useSelector(receiptForm.form.store, receiptForm.hasChanges);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isFinishedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      isStored={isStored}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
