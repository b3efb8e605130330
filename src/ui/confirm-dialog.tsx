import type { PropsWithChildren } from 'react';
import { MAIN_ACTION_STYLE } from './bottom-bar';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks a question for as long as it is mounted. */
export function ConfirmDialog(props: PropsWithChildren<ConfirmDialogProps>) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
          <Button
            label={confirmLabel}
            isDestructive={props.isDestructive}
            isDisabled={props.isConfirmDisabled}
            onPress={onConfirm}
            style={MAIN_ACTION_STYLE}
          />
        </>
      }
    >
      <Text color="inkSoft">{message}</Text>
      {props.children}
    </Sheet>
  );
}
