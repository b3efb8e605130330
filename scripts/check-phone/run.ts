import { checkAndroidProject } from './android-project';
import { checkAutolinking } from './autolinking';
import { checkBundles } from './bundles';
import { checkIosProject } from './ios-project';
import { prebuildProjects } from './prebuild';

async function checkPhoneBuild(): Promise<void> {
  checkAutolinking();
  const projectDirectory = await prebuildProjects();
  await checkAndroidProject(projectDirectory);
  await checkIosProject(projectDirectory);
  await checkBundles();
  console.log('The phone build passed every check.');
}

void checkPhoneBuild();
