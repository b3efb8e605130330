import { useEffect, useRef, useState } from 'react';
import { getUserMessage } from '../../model/errors';
import type { ExportRequest } from '../../model/export-request';
import type { ExternalDirectory } from '../../ports/sharing';
import type { BuiltExport } from '../../workflows/export/build-export';
import { exportReceipts } from '../../workflows/export/export-receipts';
import { useServices } from '../shared/services';
import { useWakeLock } from '../shared/use-wake-lock';

const BUILD_FAILURE_MESSAGE = 'Export failed — try a smaller range';

export type ExportJob =
  | { state: 'idle' }
  | { state: 'building'; percent: number }
  | { state: 'ready'; file: BuiltExport; isDelivering: boolean; isForDirectory: boolean }
  | { state: 'failed'; message: string; reason: string };

const IDLE_JOB: ExportJob = { state: 'idle' };

/** Runs one export at a time, and cancels it on unmount. `onExported` follows each delivery. */
export function useExportJob(onExported: (request: ExportRequest) => void) {
  const services = useServices();
  const [job, setJob] = useState<ExportJob>(IDLE_JOB);
  // State is too slow for this: both presses of a double tap can precede the next render.
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useWakeLock(job.state === 'building');

  async function startExport(request: ExportRequest, outputDirectory?: ExternalDirectory) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    const isForDirectory = outputDirectory !== undefined;
    let failureMessage = BUILD_FAILURE_MESSAGE;
    let percent = 0;
    controllerRef.current = controller;
    setJob({ state: 'building', percent });
    try {
      const file = await exportReceipts(services, request, {
        signal,
        outputDirectory,
        onProgress(fraction) {
          if (signal.aborted || Math.floor(fraction * 100) === percent) return;
          percent = Math.floor(fraction * 100);
          setJob({ state: 'building', percent });
        },
        onBuilt(builtFile) {
          failureMessage = isForDirectory
            ? "Couldn't save the file to that folder"
            : "Couldn't open the share sheet";
          setJob({ state: 'ready', file: builtFile, isDelivering: true, isForDirectory });
        },
      });
      setJob({ state: 'ready', file, isDelivering: false, isForDirectory });
      onExported(request);
    } catch (error) {
      if (signal.aborted) return;
      setJob({ state: 'failed', message: failureMessage, reason: getUserMessage(error, '') });
    } finally {
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }

  /** Takes effect at once. A native call that can't be interrupted ends in the background. */
  function cancelExport() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setJob(IDLE_JOB);
  }

  function clearResult() {
    if (!controllerRef.current) setJob(IDLE_JOB);
  }

  return { job, startExport, cancelExport, clearResult };
}
