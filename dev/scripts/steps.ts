/** What a person does in the preview, for journeys, benchmarks and screenshots. */
import type { Page } from '@playwright/test';

export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function startWithLocation(page: Page, parameters = ''): Promise<void> {
  await page.goto(`/?${parameters}`);
  await press(page, 'Use my location', 'Skip');
}

export async function turnPhone(
  page: Page,
  direction: 'Left' | 'Right' | 'Up' | 'Down',
  steps: number,
): Promise<void> {
  for (let step = 0; step < steps; step++) await page.keyboard.press(`Arrow${direction}`);
}
