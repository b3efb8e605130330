import { checkAndroidProject } from './android-project';
import { checkAutolinking } from './autolinking';
import { checkBundles } from './bundles';
import { checkIosProject } from './ios-project';
import { checkPdfPage } from './pdf-page';
import { prebuildProjects } from './prebuild';

async function checkPhoneBuild(): Promise<void> {
  checkAutolinking();
  const projectDirectory = await prebuildProjects();
  await checkAndroidProject(projectDirectory);
  await checkIosProject(projectDirectory);
  await checkBundles();
  await checkPdfPage();
  console.log('The phone build passed every check.');
}

void checkPhoneBuild();
