import { useState } from 'react';
import { getUserMessage, PermissionDeniedError } from '../../../model/errors';
import type { PickedFile } from '../../../ports/files';
import { useServices } from '../services';
import { useAction } from '../use-action';

const PERMISSION_EXPLANATIONS = {
  camera: 'The app needs the camera to photograph your receipts. The photos stay on this phone.',
  photos: 'The app needs access to open the photos that you choose. They stay on this phone.',
};

type PhotoSource = 'camera' | 'photos';
/** Is not called when the user cancels. */
type PhotosHandler = (photos: PickedFile[]) => void;
export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

interface PhotoRequest {
  source: PhotoSource;
  maxCount: number;
  onPhotos: PhotosHandler;
}

interface PickerFailure {
  title: string;
  explanation: string;
  isPermissionDenied: boolean;
}

function describeFailure(error: unknown, source: PhotoSource): PickerFailure {
  if (error instanceof PermissionDeniedError) {
    const explanation = PERMISSION_EXPLANATIONS[error.permission];
    return { title: error.message, explanation, isPermissionDenied: true };
  }
  return {
    title: source === 'camera' ? "Couldn't take a photo" : "Couldn't open the photo",
    explanation: getUserMessage(error, 'Try again, or add the receipt another way.'),
    isPermissionDenied: false,
  };
}

/** Opens the camera or the photo library, and keeps the last failure until a photo arrives. */
export function usePhotoPicker() {
  const { camera } = useServices();
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function openSource(source: PhotoSource, maxCount: number): Promise<PickedFile[]> {
    if (source === 'photos') return camera.pickPhotos(maxCount);
    const photo = await camera.takePhoto();
    return photo ? [photo] : [];
  }

  async function requestPhotos({ source, maxCount, onPhotos }: PhotoRequest) {
    try {
      const photos = await openSource(source, maxCount);
      if (photos.length === 0) return;
      setFailure(null);
      onPhotos(photos);
    } catch (error) {
      setFailure(describeFailure(error, source));
    }
  }

  // Separate actions, so that a camera that never answers doesn't block the library.
  const cameraAction = useAction(requestPhotos);
  const libraryAction = useAction(requestPhotos);
  const settingsAction = useAction(() => camera.openSettings(), "Couldn't open Settings");

  return {
    failure,
    takePhoto: (onPhotos: PhotosHandler) =>
      cameraAction.run({ source: 'camera', maxCount: 1, onPhotos }),
    choosePhotos: (maxCount: number, onPhotos: PhotosHandler) =>
      libraryAction.run({ source: 'photos', maxCount, onPhotos }),
    openSettings: () => settingsAction.run(),
  };
}
