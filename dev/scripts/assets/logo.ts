import type { ActivityState } from '@classroom/domain/activity-state';
import { GLYPH_PATHS } from '@classroom/mobile/src/ui/glyph-paths';
import { PALETTES } from '@classroom/mobile/src/ui/theme/palettes';
import { STATE_COLORS } from '@classroom/mobile/src/ui/theme/state-colors';

interface Tile {
  state: ActivityState;
  transform: string;
}

// `row` is the logo on Sign-in. `cluster` fills a square, so it stays legible as an icon. Tiles are
// listed from back to front.
const LAYOUTS: Record<'row' | 'cluster', { width: number; tiles: Tile[] }> = {
  row: {
    width: 212,
    tiles: [
      { state: 'calm', transform: 'translate(-66 4) rotate(-9)' },
      { state: 'low', transform: 'translate(0 -4)' },
      { state: 'high', transform: 'translate(66 4) rotate(9)' },
    ],
  },
  cluster: {
    width: 150,
    tiles: [
      { state: 'calm', transform: 'translate(-35 31) rotate(-9)' },
      { state: 'low', transform: 'translate(0 -35)' },
      { state: 'high', transform: 'translate(35 31) rotate(9)' },
    ],
  },
};

const TILE_SHAPE = 'x="-36" y="-36" width="72" height="72" rx="20"';

function drawTile({ state, transform }: Tile, fillColor: string, glyphColor: string): string {
  return `<g transform="${transform}">
    <rect ${TILE_SHAPE} fill="${fillColor}"/>
    <path d="${GLYPH_PATHS[state]}" transform="scale(1.3) translate(-16 -12)" fill="none"
      stroke="${glyphColor}" stroke-width="2.8" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function drawColoredTile(tile: Tile): string {
  const { fill, text } = STATE_COLORS[tile.state];
  return drawTile(tile, PALETTES.light[fill], PALETTES.light[text]);
}

/** Black is transparent in a mask: the gap around each tile, and a monochrome logo's glyphs. */
function drawTileMask(tile: Tile, glyphColor: 'black' | 'white'): string {
  return `<rect ${TILE_SHAPE} transform="${tile.transform}" stroke="black" stroke-width="7"/>
    ${drawTile(tile, 'white', glyphColor)}`;
}

export interface LogoOptions {
  layout: keyof typeof LAYOUTS;
  /** The logo's share of the width of the square image, from 0 to 1. */
  widthRatio: number;
  backgroundColor?: string;
  isMonochrome?: boolean;
}

export function drawLogoSvg(options: LogoOptions): string {
  const { layout, widthRatio, backgroundColor = 'none', isMonochrome = false } = options;
  const { width, tiles } = LAYOUTS[layout];
  const size = width / widthRatio;
  const origin = -size / 2;
  const bounds = `x="${origin}" y="${origin}" width="${size}" height="${size}"`;
  const mask = tiles.map((tile) => drawTileMask(tile, isMonochrome ? 'black' : 'white')).join('');
  const content = isMonochrome ? `<rect ${bounds}/>` : tiles.map(drawColoredTile).join('');

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">
    <rect ${bounds} fill="${backgroundColor}"/>
    <mask id="tiles">${mask}</mask>
    <g mask="url(#tiles)">${content}</g>
  </svg>`;
}
