import { LOGO_TILES, PRODUCT_NAME } from '../branding';

function renderLogoTile({ fill, stroke, path }: typeof LOGO_TILES.calm, transform: string): string {
  return `<g transform="${transform}">
    <rect x="-40" y="-40" width="80" height="80" rx="22" fill="${fill}" stroke-width="4"/>
    <path d="${path}" transform="scale(1.35) translate(-16 -12)" fill="none" stroke="${stroke}"
      stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

export const LOGO_SVG = `<svg class="logo" viewBox="0 0 224 96" role="img" aria-label="${PRODUCT_NAME}">
  ${renderLogoTile(LOGO_TILES.calm, 'translate(44 50) rotate(-9)')}
  ${renderLogoTile(LOGO_TILES.low, 'translate(112 42)')}
  ${renderLogoTile(LOGO_TILES.high, 'translate(180 50) rotate(9)')}
</svg>`;

export const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 80">
  ${renderLogoTile(LOGO_TILES.low, 'translate(40 40)')}
</svg>`;
