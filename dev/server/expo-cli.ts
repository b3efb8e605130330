import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Without these, the CLI contacts Expo's servers and downloads React Native DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI without network access. Rejects when it exits with a non-zero code. */
export async function runExpo(cliArguments: string[], workingDirectory?: string): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  process.once('SIGTERM', () => child.kill());
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  if (exitCode) throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
