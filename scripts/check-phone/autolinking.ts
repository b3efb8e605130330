import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';
const SHARED_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@shopify/react-native-skia',
  'expo-file-system',
  'expo-print',
  'expo-sharing',
  'react-native-image-crop-picker',
  'react-native-zip-archive',
];
const REQUIRED_PACKAGES = {
  android: [...SHARED_PACKAGES, ML_KIT_PACKAGE],
  ios: [...SHARED_PACKAGES, 'vision-text'],
};

function runAutolinking<Output>(command: string, platform: string): Output {
  const cliPath = require.resolve('expo/bin/autolinking');
  const cliArguments = [cliPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' })) as Output;
}

/** The names of the Expo modules and React Native libraries that a build for `platform` links. */
export function listLinkedPackages(platform: 'android' | 'ios'): string[] {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export function checkAutolinking(): void {
  for (const platform of ['android', 'ios'] as const) {
    const linkedPackages = listLinkedPackages(platform);
    const missingPackages = REQUIRED_PACKAGES[platform].filter(
      (name) => !linkedPackages.includes(name),
    );
    assert.deepEqual(missingPackages, [], `Packages are not linked on ${platform}`);
    const { duplicates } = runAutolinking<{ duplicates: unknown[] }>('verify', platform);
    assert.deepEqual(duplicates, [], `Native packages are installed twice for ${platform}`);
  }
  assert.ok(!listLinkedPackages('ios').includes(ML_KIT_PACKAGE), `iOS links ${ML_KIT_PACKAGE}`);
  console.log('Autolinking: ML Kit on Android only, Vision on iOS, no duplicates.');
}
