/** Renders the app's icons from their SVG sources. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM } from './chromium';

const ASSETS = join(__dirname, '../../app/assets');

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM);
  const page = await browser.newPage();
  for (const name of ['icon', 'mark', 'notification']) {
    await page.setContent(readFileSync(join(ASSETS, `${name}.svg`), 'utf8'));
    await page
      .locator('svg')
      .screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
