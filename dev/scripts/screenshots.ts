/** Takes the README's screenshots in the preview. */
import { join } from 'node:path';

import { test, type Page } from '@playwright/test';

import { openTab, press, startWithLocation, turnPhone } from './steps';

test.use({ viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 });

async function shoot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(1000);
  await page.screenshot({
    path: join(__dirname, `../../docs/screenshots/${name}.png`),
    style: '#replay-label { display: none } * { outline: none }',
  });
}

test('before a pass', async ({ page }) => {
  await startWithLocation(page, 'clock=2027-01-10T23:12Z');
  await press(page, 'Turn on alerts');
  await shoot(page, 'home');
  await press(page, /^Next sighting/);
  await shoot(page, 'sighting');
});

test('the list', async ({ page }) => {
  await startWithLocation(page, 'clock=2027-01-07T23:00Z');
  await openTab(page, 'Sightings');
  await shoot(page, 'list');
});

test('during a pass', async ({ page }) => {
  await startWithLocation(page, 'clock=2027-01-11T00:28:04Z');
  await openTab(page, 'AR');
  await press(page, 'Skip');
  await turnPhone(page, 'Right', 21);
  await turnPhone(page, 'Up', 1);
  await shoot(page, 'ar');
});

test('the globe', async ({ page }) => {
  await startWithLocation(page);
  await press(page, /World map/);
  await page.getByRole('radio', { name: '3D' }).click();
  await shoot(page, 'globe');
});
