import { chromium, type Browser } from '@playwright/test';
import which from 'which';

const CANDIDATE_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const commands = configuredPath ? [configuredPath] : CANDIDATE_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium was not found (CHROMIUM_PATH=${configuredPath ?? ''}). Install it or set CHROMIUM_PATH.`,
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}
