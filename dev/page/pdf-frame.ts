import { expose } from 'comlink';
import { converter } from '../../src/pdf/converter';

const { port1, port2 } = new MessageChannel();
expose(converter, port1);
window.parent.postMessage('ready', '*', [port2]);
