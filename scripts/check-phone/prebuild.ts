import { cp, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../../dev/server/expo-cli';

const PREBUILD_DIRECTORY = 'build/prebuild';
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/**
 * Generates both native projects and returns their parent directory. Prebuild rewrites package.json
 * and replaces android/ and ios/, so it runs on a copy.
 */
export async function prebuildProjects(): Promise<string> {
  await rm(PREBUILD_DIRECTORY, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS) {
    await cp(input, path.join(PREBUILD_DIRECTORY, input), { recursive: true });
  }
  const linkPath = path.join(PREBUILD_DIRECTORY, 'node_modules');
  await symlink(path.resolve('node_modules'), linkPath, 'junction');
  await runExpo(['prebuild', '--no-install'], PREBUILD_DIRECTORY);
  await rm(linkPath);
  return PREBUILD_DIRECTORY;
}
