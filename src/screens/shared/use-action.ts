import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { getUserMessage } from '../../model/errors';
import { showToast } from '../../ui/toast';

/**
 * Runs `perform` on behalf of the user, ignoring presses while it is running. With
 * `failureMessage`, an error is shown as a toast. Without it, the caller must show `error`.
 */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  failureMessage?: string,
) {
  // State is too slow for this: both presses of a double tap can precede the next render.
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (cause) => {
      if (failureMessage !== undefined) showToast(getUserMessage(cause, failureMessage), 'error');
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  const run = useCallback(
    (input: Input) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [mutate],
  );
  return { run, isPending, error, clearError: reset };
}
