import { useEffect, useRef, useState } from 'react';
import type { JobOptions } from '../../model/progress';
import { useAction } from './use-action';
import { useWakeLock } from './use-wake-lock';

/** A long action with progress. `cancel` or unmounting aborts it, which is not an error. */
export function useJob<Input = void>(
  perform: (options: JobOptions, input: Input) => Promise<unknown>,
) {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async (input: Input) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFraction(0);
    try {
      await perform({ signal, onProgress: setFraction }, input);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  useWakeLock(action.isPending);
  return { ...action, fraction, cancel: () => controllerRef.current?.abort() };
}
