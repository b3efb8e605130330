import { wrap, type Remote } from 'comlink';
import type { converter } from '../../src/pdf/converter';
import type { PdfConverter } from '../../src/ports/pdf-converter';
import { createElement } from '../page/create-element';
import { files } from './files';

let script: Promise<string> | undefined;
let frame: HTMLIFrameElement | undefined;
let remoteConverter: Remote<typeof converter> | undefined;

/** Downloads the frame's script without evaluating it. Later calls return the same text. */
export function loadPdfScript(): Promise<string> {
  script ??= fetch('/generated/pdf-frame.js').then((response) => response.text());
  return script;
}

function waitForMessagePort(sender: HTMLIFrameElement): Promise<MessagePort> {
  const controller = new AbortController();
  return new Promise<MessagePort>((resolve) => {
    function receiveMessage({ source, ports: [port] }: MessageEvent) {
      if (source === sender.contentWindow && port) resolve(port);
    }
    window.addEventListener('message', receiveMessage, { signal: controller.signal });
  }).finally(() => controller.abort());
}

async function startFrame(): Promise<void> {
  const srcdoc = `<script type="module">${await loadPdfScript()}</script>`;
  frame = createElement('iframe', { srcdoc, hidden: true });
  frame.sandbox.add('allow-scripts');
  document.body.append(frame);
  remoteConverter = wrap(await waitForMessagePort(frame));
}

function getRemoteConverter(): Remote<typeof converter> {
  if (!remoteConverter) throw new Error('The PDF frame is not running: call openDocument first');
  return remoteConverter;
}

/** A sandboxed frame stands in for the WebView. It has its own process, so a hang spares the app. */
export const pdfConverter: PdfConverter = {
  async openDocument(path) {
    if (!remoteConverter) await startFrame();
    return getRemoteConverter().openDocument(await files.readBytes(path));
  },
  readPageText: (pageIndex) => getRemoteConverter().readPageText(pageIndex),
  renderPage: (pageIndex) => getRemoteConverter().renderPage(pageIndex),
  terminate() {
    frame?.remove();
    remoteConverter = undefined;
  },
};
