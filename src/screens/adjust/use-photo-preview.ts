import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DIRECTORIES } from '../../model/directories';
import type { Size } from '../../model/geometry';
import { writeOriginalPreview } from '../../workflows/pages/originals';
import { useServices } from '../shared/services';
import { useTemporaryPath } from '../shared/use-temporary-path';

export interface PhotoPreview extends Size {
  uri: string;
}

/** A displayable copy of an uncropped photo, which exists while the component is mounted. */
export function usePhotoPreview(originalPath: string) {
  const services = useServices();
  const { files, system } = services;
  const [previewPath] = useState(() => `${DIRECTORIES.temporary}/${system.createId()}.jpg`);

  useTemporaryPath(previewPath);

  return useQuery({
    queryKey: ['photoPreview', originalPath, previewPath],
    queryFn: async (): Promise<PhotoPreview> => {
      const size = await writeOriginalPreview(services, originalPath, previewPath);
      return { ...size, uri: files.getUri(previewPath) };
    },
    gcTime: 0,
    throwOnError: false,
  });
}
