import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '@classroom/dev/scripts/project-paths';
import createAppConfig from '@classroom/mobile/app.config';

import type { ScreenStates } from '../support/screen-state';

interface SplashOptions {
  image: string;
  imageWidth: number;
  backgroundColor: string;
  dark?: Partial<SplashOptions>;
}

function getSplashOptions(): SplashOptions {
  const plugin = createAppConfig().plugins?.find(([name]) => name === 'expo-splash-screen');
  assert(plugin, 'mobile/app.config.ts does not configure expo-splash-screen');
  return plugin[1];
}

async function buildBackgroundRule({ image, imageWidth, backgroundColor }: SplashOptions) {
  const base64 = await readFile(path.join(MOBILE_DIRECTORY, image), 'base64');
  return `html {
    height: 100%;
    background: ${backgroundColor} url(data:image/png;base64,${base64}) center / ${imageWidth}px no-repeat;
  }`;
}

export const SPLASH_STATES: ScreenStates = {
  // The operating system draws the splash screen, so this composes it from the app config.
  splash: async ({ page }) => {
    const options = getSplashOptions();
    const lightRule = await buildBackgroundRule(options);
    const darkRule = await buildBackgroundRule({ ...options, ...options.dark });
    await page.setContent(
      `<style>${lightRule} @media (prefers-color-scheme: dark) { ${darkRule} }</style>`,
    );
  },
};
