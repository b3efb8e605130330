import { deliverIncomingFiles } from '../stand-ins/incoming-files';
import { createElement } from './create-element';

const SAMPLE_NAMES = ['hardware', 'cafe', 'stationery', 'fuel'];

function createSampleButton(name: string): HTMLElement {
  const src = `/samples/${name}.jpg`;
  async function openSample() {
    const response = await fetch(src);
    deliverIncomingFiles([new File([await response.blob()], `${name}.jpg`)]);
  }
  return createElement('button', { onclick: openSample }, [
    createElement('img', { src, alt: `Sample: ${name}`, loading: 'lazy' }),
  ]);
}

/** page.css shows the panel only in a window that is wide enough for it. */
export function showSamplePanel(): void {
  document.body.append(
    createElement('aside', { className: 'samples' }, [
      createElement('h2', { textContent: 'Try a sample' }),
      createElement('p', { textContent: 'Click one, or drop your own files on this window.' }),
      ...SAMPLE_NAMES.map(createSampleButton),
    ]),
  );
}
