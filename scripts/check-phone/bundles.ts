import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../../dev/server/expo-cli';

const EXPORT_DIRECTORY = 'build/phone';

async function listBundledModules(platform: string): Promise<string[]> {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.hbc.map'));
  assert.ok(mapName, `${directory} has no source map of a Hermes bundle`);
  const sourceMap = JSON.parse(await readFile(path.join(directory, mapName), 'utf8'));
  return (sourceMap as { sources: string[] }).sources;
}

async function countFonts(platform: string): Promise<number | undefined> {
  const { fileMetadata } = JSON.parse(
    await readFile(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  ) as { fileMetadata: Record<string, { assets: { ext: string }[] }> };
  return fileMetadata[platform]?.assets.filter(({ ext }) => ext === 'ttf').length;
}

/** Exports both Hermes bundles, which prints their and the assets' sizes, and checks their contents. */
export async function checkBundles(): Promise<void> {
  await runExpo([
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    // Checkouts share Metro's cache, which records a DOM component's absolute path.
    '--clear',
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  for (const platform of ['android', 'ios']) {
    const modules = await listBundledModules(platform);
    assert.ok(modules.includes('/src/phone/database.ts'), `The ${platform} bundle has no adapters`);
    const developmentModules = modules.filter((name) => /^\/(dev|test|bench|scripts)\//.test(name));
    assert.deepEqual(developmentModules, [], `The ${platform} bundle holds development modules`);
    const pdfjsModules = modules.filter((name) => name.includes('/pdfjs-dist/'));
    assert.deepEqual(pdfjsModules, [], `The ${platform} bundle holds pdf.js`);
    assert.equal(await countFonts(platform), 1, `The ${platform} export must hold one icon font`);
  }
}
