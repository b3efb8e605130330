import { launchChromium } from '../../dev/server/chromium';
import { renderIcon } from './icon';
import { renderSampleReceipts } from './sample-receipts';

async function drawAssets(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(renderIcon({ scale: 1, hasBackground: true }));
  await page.screenshot({ path: 'assets/icon.png' });
  await page.setContent(renderIcon({ scale: 0.72, hasBackground: false }));
  await page.screenshot({ path: 'assets/icon-foreground.png', omitBackground: true });

  await page.setViewportSize({ width: 1200, height: 1600 });
  for (const { name, html } of renderSampleReceipts()) {
    await page.setContent(html);
    await page.screenshot({ path: `dev/public/samples/${name}.jpg`, quality: 80 });
  }
  await browser.close();
}

void drawAssets();
