import { checkBundles } from './bundles';
import { checkNativeProjects } from './native-projects';

async function checkPhoneBuild(): Promise<void> {
  await checkBundles();
  await checkNativeProjects();
  console.log('The phone build passed every check.');
}

void checkPhoneBuild();
