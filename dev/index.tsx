import type { LinkingOptions } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { App } from '../src/app';
import type { Ports } from '../src/ports/ports';
import type { RouteParams } from '../src/screens/shared/routes';
import { createElement } from './page/create-element';
import { showSamplePanel } from './page/sample-panel';
import { acquireTabLock } from './page/tab-lock';
import { applyTextScale } from './page/text-scale';
import { createBrowserPorts } from './stand-ins/browser-ports';
import { loadPdfScript } from './stand-ins/pdf-converter';
import { startOcrWorker } from './stand-ins/text-recognizer';

declare global {
  /** Browser tests and benchmarks define it to hand in their own ports, or to inspect these. */
  var customizePorts: ((ports: Ports) => Ports | Promise<Ports>) | undefined;
}

/** Connects the browser's Back button to the stack. A reload starts on the list, as a restart does. */
const linking: LinkingOptions<RouteParams> = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

async function startDevApp(): Promise<void> {
  if (!(await acquireTabLock())) {
    const textContent =
      'Receipts is already open in another tab. Close that tab, then reload this one.';
    document
      .getElementById('root')
      ?.append(createElement('p', { className: 'notice', textContent }));
    return;
  }
  applyTextScale();
  const browserPorts = await createBrowserPorts();
  const ports = (await globalThis.customizePorts?.(browserPorts)) ?? browserPorts;
  registerRootComponent(() => <App ports={ports} linking={linking} />);
  showSamplePanel();
  if (ports.textRecognizer === browserPorts.textRecognizer) {
    // Loaded now, so that reading works after the browser goes offline.
    startOcrWorker();
    void loadPdfScript();
  }
}

void startDevApp();
