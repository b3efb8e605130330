import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import plist from '@expo/plist';

const USAGE_TEXT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

export async function checkIosProject(projectDirectory: string): Promise<void> {
  const readText = (filePath: string) =>
    readFile(path.join(projectDirectory, 'ios', filePath), 'utf8');

  const info = plist.parse(await readText('Receipts/Info.plist'));
  for (const key of USAGE_TEXT_KEYS) {
    assert.match(info[key] ?? '', /receipts/, `${key} must say what the access is for`);
  }

  const privacyManifest = plist.parse(await readText('Receipts/PrivacyInfo.xcprivacy'));
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.ok(privacyManifest.NSPrivacyAccessedAPITypes.length > 0, 'No API reasons are declared');
  assert.match(await readText('Receipts.xcodeproj/project.pbxproj'), /PrivacyInfo\.xcprivacy/);

  console.log('iOS: usage texts present; the privacy manifest declares no tracking or collection.');
}
