import { screen } from '@testing-library/react-native';

import { SAMPLE_ARTICLES } from '../../../../dev/fakes/sampleArticles';
import { killAndReopen, openTab, press, renderApp } from '../../../test/renderApp';

const [FIRST, SECOND] = SAMPLE_ARTICLES;

async function readFirstPost() {
  const phone = await renderApp();
  await openTab('Resources');
  await press(FIRST.title);
  return phone;
}

test('a picture keeps its credit', async () => {
  await readFirstPost();

  const { url, credit } = FIRST.blocks.find(({ type }) => type === 'image');
  expect(screen.getByTestId(url)).toBeOnTheScreen();
  expect(screen.getByText(`Credit: ${credit}`)).toBeOnTheScreen();
});

test('an article links to its original', async () => {
  const { systemUi } = await readFirstPost();

  await press('Read the original');

  expect(systemUi.openUrl).toHaveBeenCalledWith(FIRST.originalUrl);
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    const phone = await readFirstPost();
    phone.server.isReachable = false;
    await killAndReopen(phone);
    await openTab('Resources');
  });

  test('the cached posts show under a banner', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(SECOND.title)).toBeOnTheScreen();
  });

  test('an article that was opened before still reads', async () => {
    await press(FIRST.title);

    expect(
      screen.getByText(FIRST.blocks.findLast(({ type }) => type === 'paragraph').text),
    ).toBeOnTheScreen();
  });

  test('any other says that it could not be loaded', async () => {
    await press(SECOND.title);

    expect(screen.getByText('This article could not be loaded')).toBeOnTheScreen();
  });
});
