import { useEffect } from 'react';
import { discardFiles } from '../../storage/stored-files';
import { useServices } from './services';

/** Removes the file or directory at `path` once the component no longer holds it. */
export function useTemporaryPath(path: string | undefined): void {
  const { files } = useServices();
  useEffect(() => {
    if (path === undefined) return;
    return () => void discardFiles(files, [path]);
  }, [files, path]);
}
