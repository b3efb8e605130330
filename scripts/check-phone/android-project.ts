import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { listLinkedPackages } from './autolinking';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type BackupRules = Partial<
  Record<'include' | 'exclude', { $: { domain: string; path: string } }[]>
>;

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const RELEASE_PERMISSION_REASONS = {
  CAMERA: 'photographing a receipt',
  READ_EXTERNAL_STORAGE: 'reading a picked photo on older Android versions',
  WRITE_EXTERNAL_STORAGE: 'the photo picker requires it on Android 10 and older',
};
/** ML Kit's uploader adds these from a Maven artifact, whose manifest is not in node_modules. */
const ML_KIT_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET'];
const ML_KIT_UPLOADER_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Merges as Gradle does. `manifests` are in ascending priority. */
function mergePermissions(initialPermissions: string[], manifests: Manifest[]): string[] {
  const permissions = new Set(initialPermissions);
  for (const { $: attributes } of manifests.flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  )) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

function readLibraryManifests(): Promise<Manifest[]> {
  const manifestPaths = listLinkedPackages('android')
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  assert.ok(manifestPaths.length > 0, 'No library manifest was found');
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

function checkUploaderRemoved({ manifest }: Manifest): void {
  const services = manifest.application?.[0]?.service?.map((service) => ({ ...service.$ }));
  assert.deepEqual(services, [{ 'android:name': ML_KIT_UPLOADER_SERVICE, 'tools:node': 'remove' }]);
}

async function checkBackupRules(sourceDirectory: string, mainManifest: Manifest): Promise<void> {
  const attributes = getMainApplicationOrThrow(mainManifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rulesPath = path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml');
  const document = await XML.readXMLAsync({ path: rulesPath });
  const sections = document['data-extraction-rules'] as Record<string, BackupRules[]>;
  const listWholeDomains = (section: string, action: keyof BackupRules) =>
    sections[section]?.[0]?.[action]?.filter(({ $ }) => $.path === '.').map(({ $ }) => $.domain);
  assert.deepEqual(listWholeDomains('cloud-backup', 'exclude'), [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
  assert.deepEqual(listWholeDomains('device-transfer', 'include'), ['file', 'database']);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src');
  const readManifest = (variant: string) =>
    readAndroidManifestAsync(path.join(sourceDirectory, variant, 'AndroidManifest.xml'));
  const mainManifest = await readManifest('main');
  const releaseManifest = await readManifest('release');
  const commonManifests = [...(await readLibraryManifests()), mainManifest];

  const releasePermissions = mergePermissions(ML_KIT_PERMISSIONS, [
    ...commonManifests,
    releaseManifest,
  ]);
  assert.deepEqual(releasePermissions, Object.keys(RELEASE_PERMISSION_REASONS));
  const debugPermissions = mergePermissions([], [...commonManifests, await readManifest('debug')]);
  assert.ok(debugPermissions.includes('INTERNET'), 'Debug builds need INTERNET to reach Metro');
  checkUploaderRemoved(releaseManifest);
  await checkBackupRules(sourceDirectory, mainManifest);

  console.log('Android release: no INTERNET, ML Kit uploader or cloud backup. Permissions:');
  for (const [name, reason] of Object.entries(RELEASE_PERMISSION_REASONS)) {
    console.log(`  ${name}: ${reason}`);
  }
}
