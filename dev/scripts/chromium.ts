import which from 'which';

/** The installed Chromium, kept from calling home. No browser is ever downloaded. */
export const CHROMIUM = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
