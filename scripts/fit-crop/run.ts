import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { readRows } from '../../bench/crop/rows';
import { loadNodeSkia } from '../../test/stand-ins/skia';
import { fitMapNetworks, fitRankingNetwork } from './fit-networks';
import { createRandom } from '../../bench/support/random';
import { generateScenes } from './scenes';
import { loadSource, selectTuneRows } from './sources';

const WEIGHTS_PATH = 'src/scan/crop/weights.json';
const SEED = 12345;
const SCENE_COUNT = 5200;
const SIGNIFICANT_DIGITS = 4;

async function writeWeights(networks: object): Promise<void> {
  const json = JSON.stringify(networks, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value,
  );
  const options = await resolveConfig(WEIGHTS_PATH);
  writeFileSync(WEIGHTS_PATH, await format(json, { ...options, filepath: WEIGHTS_PATH }));
}

async function fitWeights(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('Usage: npm run fit:crop -- FILE...');
  const skia = await loadNodeSkia();
  const sources = selectTuneRows(filePaths.flatMap(readRows)).map((row) => loadSource(skia, row));
  const random = createRandom(SEED);
  console.log(`Generating ${SCENE_COUNT} scenes from ${sources.length} images`);
  const scenes = generateScenes(random, sources, SCENE_COUNT);
  console.log('Fitting the text and paper maps');
  const mapNetworks = fitMapNetworks(random, scenes);
  console.log('Fitting the ranking');
  const ranking = fitRankingNetwork(random, scenes, mapNetworks);
  await writeWeights({ ...mapNetworks, ranking });
  console.log(`Wrote ${WEIGHTS_PATH}`);
}

void fitWeights(process.argv.slice(2));
