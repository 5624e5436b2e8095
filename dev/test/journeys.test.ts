/** The preview in Chromium, against the real backend on its replay. */
import { expect, test } from '@playwright/test';

import { SAMPLE_ARTICLES } from '../fakes/sampleArticles';
import { openTab, press, startWithLocation, turnPhone } from '../scripts/steps';

test('a first launch says when and where to look, without scrolling', async ({ page }) => {
  await startWithLocation(page);

  await expect(page.getByText('5:54 AM')).toBeInViewport();
  await expect(page.getByText(/^Comes out of shadow/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Replay of 2027-01-02')).toBeVisible();
});

test('with location denied, a city is found and is still there after a reload', async ({
  page,
}) => {
  await page.goto('/?deny=location');
  await press(page, 'Use my location');
  await page.getByLabel('Search for a city').fill('tokyo');
  await press(page, /^Tokyo/, 'Save place', 'Skip');

  await page.reload();

  await expect(page.getByText('Tokyo time', { exact: true })).toBeVisible();
});

test('the live map moves, and the globe goes on from there', async ({ page }) => {
  await startWithLocation(page);
  await press(page, /World map/);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const marker = page.locator('circle[r="14"]').last();
  const timestamp = page.getByText(/^Updated/);
  const before = { x: await marker.getAttribute('cx'), time: await timestamp.innerText() };

  await expect(marker).not.toHaveAttribute('cx', before.x);
  await expect(timestamp).not.toHaveText(before.time);

  await page.getByRole('radio', { name: '3D' }).click();
  await expect(marker).toBeInViewport();
});

test('turning the phone as told finds the station', async ({ page }) => {
  await startWithLocation(page, 'clock=2027-01-08T01:15:30Z');
  await openTab(page, 'AR');
  await press(page, 'Skip');
  await expect(page.getByText('Turn right')).toBeVisible();

  await turnPhone(page, 'Right', 12);
  await turnPhone(page, 'Down', 3);

  await expect(page.getByText('There it is!')).toBeVisible();
  await expect(page.getByText('Space station', { exact: true })).toBeInViewport();
});

test('a post from the backend opens in the reader', async ({ page }) => {
  await startWithLocation(page);
  await openTab(page, 'Resources');

  await press(page, SAMPLE_ARTICLES[0].title);

  await expect(page.getByRole('heading', { name: SAMPLE_ARTICLES[0].title })).toBeVisible();
});

test('turning clouds on brings a forecast through the backend', async ({ page }) => {
  await startWithLocation(page);
  await press(page, /^Next sighting/, 'Show cloud cover');

  await page.getByRole('switch', { name: 'Cloud forecast' }).click();
  await page.getByLabel(/back/i).last().click();

  await expect(page.getByText(/\d+% cloud/).last()).toBeVisible();
});
