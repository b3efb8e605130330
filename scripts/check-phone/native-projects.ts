import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../../dev/server/expo-cli';

/** Prebuild rewrites package.json and replaces android/ and ios/, so it runs on a copy. */
const PREBUILD_DIRECTORY = 'build/prebuild';
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

async function prebuildProjects(): Promise<void> {
  await rm(PREBUILD_DIRECTORY, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS) {
    await cp(input, path.join(PREBUILD_DIRECTORY, input), { recursive: true });
  }
  await symlink(
    path.resolve('node_modules'),
    path.join(PREBUILD_DIRECTORY, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install'], PREBUILD_DIRECTORY);
  await rm(path.join(PREBUILD_DIRECTORY, 'node_modules'));
}

function runAutolinking(command: string, platform: string): unknown {
  const cliPath = require.resolve('expo/bin/autolinking');
  const cliArguments = [cliPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function listLinkedPackages(platform: 'android' | 'ios'): string[] {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string }[];
  };
  const { dependencies } = runAutolinking('react-native-config', platform) as {
    dependencies: object;
  };
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export async function checkNativeProjects(): Promise<void> {
  await prebuildProjects();
  const mlKit = '@react-native-ml-kit/text-recognition';
  const iosPackages = listLinkedPackages('ios');
  assert.ok(listLinkedPackages('android').includes(mlKit), `Android does not link ${mlKit}`);
  assert.ok(iosPackages.includes('vision-text'), 'iOS does not link vision-text');
  assert.ok(!iosPackages.includes(mlKit), `iOS links ${mlKit}`);
}
