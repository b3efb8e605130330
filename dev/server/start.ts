import { parseArgs } from 'node:util';
import { buildBrowserAssets, DEV_DIRECTORY } from './browser-assets';
import { runExpo } from './expo-cli';

async function startDevServer(): Promise<void> {
  const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
  await buildBrowserAssets();
  console.log(`Open http://localhost:${port} in Chromium. The first load takes about a minute.`);
  await runExpo(['start', DEV_DIRECTORY, '--localhost', '--port', port]);
}

void startDevServer();
