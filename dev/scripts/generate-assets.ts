// Writes the app icons, the splash image and the chime to mobile/assets.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PALETTES } from '@classroom/mobile/src/ui/theme/palettes';
import { Resvg } from '@resvg/resvg-js';

import { synthesizeChimeWav } from './assets/chime';
import { drawLogoSvg, type LogoOptions } from './assets/logo';
import { MOBILE_DIRECTORY } from './project-paths';

const ASSETS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
const IMAGE_WIDTH_PX = 1024;
const ICON: LogoOptions = { layout: 'cluster', widthRatio: 0.76 };
// Android launchers may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_ICON: LogoOptions = { layout: 'cluster', widthRatio: 0.45 };

const LOGO_OPTIONS_BY_FILE_NAME: Record<string, LogoOptions> = {
  'icon.png': { ...ICON, backgroundColor: PALETTES.light.background },
  'icon-dark.png': ICON,
  'adaptive-icon.png': ADAPTIVE_ICON,
  'monochrome-icon.png': { ...ADAPTIVE_ICON, isMonochrome: true },
  'splash.png': { layout: 'row', widthRatio: 0.96 },
};

for (const [fileName, options] of Object.entries(LOGO_OPTIONS_BY_FILE_NAME)) {
  const image = new Resvg(drawLogoSvg(options), {
    fitTo: { mode: 'width', value: IMAGE_WIDTH_PX },
  });
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), image.render().asPng());
}
writeFileSync(path.join(ASSETS_DIRECTORY, 'chime.wav'), synthesizeChimeWav());
