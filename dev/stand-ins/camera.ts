import { PermissionDeniedError, UserFacingError } from '../../src/model/errors';
import type { Camera } from '../../src/ports/camera';
import type { PickedFile } from '../../src/ports/files';
import { showToast } from '../../src/ui/toast';
import { createElement } from '../page/create-element';
import { documentPicker } from './document-picker';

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
function waitForShutter(viewfinder: HTMLElement, shutter: HTMLElement, signal: AbortSignal) {
  const options = { signal, capture: true };
  return new Promise<boolean>((resolve) => {
    function cancelIfOutside(event: Event) {
      if (!event.composedPath().includes(viewfinder)) resolve(false);
    }
    shutter.addEventListener('click', () => resolve(true), options);
    window.addEventListener('pointerdown', cancelIfOutside, options);
    window.addEventListener('keydown', cancelIfOutside, options);
    window.addEventListener('popstate', () => resolve(false), options);
  });
}

/** Synchronous, so that the app has the photo before the user can press anything else. */
function captureFrame(video: HTMLVideoElement): PickedFile {
  const canvas = createElement('canvas', { width: video.videoWidth, height: video.videoHeight });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const uri = canvas.toDataURL('image/jpeg', 0.95);
  return { uri, name: 'Photo', byteCount: null, release: async () => {} };
}

/** Shows the webcam until `signal` aborts, which may happen while the browser asks for permission. */
async function showWebcam(viewfinder: HTMLElement, video: HTMLVideoElement, signal: AbortSignal) {
  const stream = await openWebcam();
  function closeWebcam() {
    viewfinder.remove();
    for (const track of stream.getTracks()) track.stop();
  }
  video.srcObject = stream;
  await video.play();
  if (signal.aborted) return closeWebcam();
  signal.addEventListener('abort', closeWebcam);
  // Above the app's sheets, from which the camera can be opened.
  viewfinder.style.zIndex = '10000';
  document.body.append(viewfinder);
  viewfinder.querySelector('button')?.focus();
}

export const camera: Camera = {
  async takePhoto() {
    const video = createElement('video', { muted: true, playsInline: true });
    const shutter = createElement('button', { textContent: 'Shutter' });
    const viewfinder = createElement('div', { className: 'viewfinder' }, [video, shutter]);
    const controller = new AbortController();
    try {
      const shutterResult = waitForShutter(viewfinder, shutter, controller.signal);
      await Promise.race([showWebcam(viewfinder, video, controller.signal), shutterResult]);
      return (await shutterResult) ? captureFrame(video) : null;
    } finally {
      controller.abort();
    }
  },
  pickPhotos(maxCount) {
    return documentPicker.pickFiles({ mimeTypes: ['image/*'], isMultiple: maxCount > 1 });
  },
  async openSettings() {
    showToast("Allow the camera in the browser's site settings, left of the address.");
  },
};
