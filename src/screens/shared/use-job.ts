import { useEffect, useRef, useState } from 'react';
import type { JobOptions } from '../../workflows/backup/backup-job';
import { useAction } from './use-action';

/** A long action with progress. `cancel` or unmounting aborts it, which is not an error. */
export function useJob<Input = void>(
  perform: (options: JobOptions, input: Input) => Promise<unknown>,
) {
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async (input: Input) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Whole percents limit a job to 100 renders, however many files it has.
    const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
    onProgress(0);
    try {
      await perform({ signal, onProgress }, input);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  return { ...action, fraction: percent / 100, cancel: () => controllerRef.current?.abort() };
}
