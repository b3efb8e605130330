import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ReceiptStatus } from '../../model/receipt';
import { BottomBar, MAIN_ACTION_STYLE } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { SPACING, useIsLargeText } from '../../ui/theme';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface SaveBarProps {
  isInQueue: boolean;
  onSave: (status: ReceiptStatus) => void;
}

export function SaveBar({ isInQueue, onSave }: SaveBarProps) {
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // In a queue, the second press of a double tap would otherwise save the next receipt unseen.
  const [isLocked, setIsLocked] = useState(isInQueue);
  useEffect(() => {
    if (!isLocked) return;
    const timeoutId = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLocked]);

  // Two stacked buttons above the keyboard would leave no room for the focused field.
  const hasDraftButton = !(isLargeText && isKeyboardVisible);
  return (
    <BottomBar>
      {hasDraftButton && (
        <Button
          label="Save as draft"
          variant="text"
          isDisabled={isLocked}
          onPress={() => onSave('draft')}
          style={styles.draftButton}
        />
      )}
      <Button
        label={isInQueue ? 'Save and next' : 'Save'}
        isDisabled={isLocked}
        onPress={() => onSave('reviewed')}
        style={MAIN_ACTION_STYLE}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ draftButton: { paddingHorizontal: SPACING.xs } });
