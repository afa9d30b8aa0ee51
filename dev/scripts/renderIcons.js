// Renders each <symbol> of assets/artwork.svg to assets/<id>.png.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchChromium } from '../chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const IMAGE_SIZE = { width: 1024, height: 1024 };

const renderIcons = async () => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: IMAGE_SIZE });
    await page.goto(pathToFileURL(path.join(ASSETS_DIRECTORY, 'artwork.svg')).href);

    for (const symbol of await page.locator('symbol').all()) {
      const symbolId = await symbol.getAttribute('id');
      await page
        .locator('svg > use')
        .evaluate((element, href) => element.setAttribute('href', href), `#${symbolId}`);
      const outputPath = path.join(ASSETS_DIRECTORY, `${symbolId}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
};

renderIcons();
