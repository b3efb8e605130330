import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DIRECTORIES } from '../../model/directories';
import type { Size } from '../../model/geometry';
import { discardFiles } from '../../storage/stored-files';
import { writeOriginalPreview } from '../../workflows/pages/originals';
import { useServices } from '../shared/services';

export interface PhotoPreview extends Size {
  uri: string;
}

/** A displayable copy of an uncropped photo, which exists while the component is mounted. */
export function usePhotoPreview(originalPath: string) {
  const services = useServices();
  const { files, system } = services;
  const [previewPath] = useState(() => `${DIRECTORIES.temporary}/${system.createId()}.jpg`);

  useEffect(() => () => void discardFiles(files, [previewPath]), [files, previewPath]);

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
