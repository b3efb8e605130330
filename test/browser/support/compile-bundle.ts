import { launchChromium } from '../../../dev/server/chromium';

const COMPILE_TIMEOUT_MS = 400_000;

/** Metro compiles on the first request. Loading the app once keeps that out of the tests' timeouts. */
export default async function compileBundle(config) {
  const browser = await launchChromium();
  const page = await browser.newPage();
  page.setDefaultTimeout(COMPILE_TIMEOUT_MS);
  const pageError = new Promise((_, reject) => page.on('pageerror', reject));
  async function loadApp() {
    await page.goto(config.projects[0].use.baseURL);
    await page.getByRole('button', { name: 'Menu' }).waitFor();
  }
  await Promise.race([loadApp(), pageError]).finally(() => browser.close());
}
