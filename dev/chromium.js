import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, else the first Chromium executable on PATH. */
export const findChromiumPath = ({ CHROMIUM_PATH, PATH = '' } = process.env) => {
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`);
    }
    return CHROMIUM_PATH;
  }

  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
};

export const chromiumLaunchOptions = {
  // A getter, so that importing this module does not require Chromium.
  get executablePath() {
    return findChromiumPath();
  },
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // Hinting rounds glyph widths, so line breaks and page counts would differ between machines.
    '--font-render-hinting=none',
  ],
};

export const launchChromium = () => chromium.launch(chromiumLaunchOptions);
