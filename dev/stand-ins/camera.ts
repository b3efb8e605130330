import { PermissionDeniedError, UserFacingError } from '../../src/model/errors';
import type { Camera } from '../../src/ports/camera';
import { showToast } from '../../src/ui/toast';
import { createElement } from '../page/create-element';
import { createPickedFile, documentPicker } from './document-picker';

async function openWebcam(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 4000 }, height: { ideal: 4000 } },
    });
  } catch (cause) {
    const isDenied = cause instanceof DOMException && cause.name === 'NotAllowedError';
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (isDenied || state === 'denied') throw new PermissionDeniedError('camera');
    throw new UserFacingError('No camera was found.', { cause });
  }
}

/** Resolves to false when the user presses anywhere else or goes back, which cancels the camera. */
function waitForShutter(viewfinder: HTMLElement, shutter: HTMLElement): Promise<boolean> {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  return new Promise<boolean>((resolve) => {
    function cancelIfOutside(event: Event) {
      if (!event.composedPath().includes(viewfinder)) resolve(false);
    }
    shutter.addEventListener('click', () => resolve(true), options);
    window.addEventListener('pointerdown', cancelIfOutside, options);
    window.addEventListener('popstate', () => resolve(false), options);
  }).finally(() => controller.abort());
}

async function captureFrame(video: HTMLVideoElement): Promise<File> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 })], 'Photo');
}

export const camera: Camera = {
  async takePhoto() {
    const stream = await openWebcam();
    const video = createElement('video', { srcObject: stream, muted: true, playsInline: true });
    const shutter = createElement('button', { textContent: 'Shutter' });
    const viewfinder = createElement('div', { className: 'viewfinder' }, [video, shutter]);
    try {
      await video.play();
      document.body.append(viewfinder);
      const isShot = await waitForShutter(viewfinder, shutter);
      return isShot ? createPickedFile(await captureFrame(video)) : null;
    } finally {
      viewfinder.remove();
      for (const track of stream.getTracks()) track.stop();
    }
  },
  pickPhotos(maxCount) {
    return documentPicker.pickFiles({ mimeTypes: ['image/*'], isMultiple: maxCount > 1 });
  },
  async openSettings() {
    showToast("Allow the camera in the browser's site settings, left of the address.");
  },
};
