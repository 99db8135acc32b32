import { PALETTES } from '@/theme/palettes';

const COLORS = {
  paper: PALETTES.light.background,
  lid: PALETTES.light.brand,
  lidEdge: '#7F2C18',
  box: '#D9B98C',
  boxShadow: '#B8935F',
  tally: '#FFF8EE',
  strike: PALETTES.light.gold,
};

// The drawing is 100 units wide: a lid seen from above and slightly in front, on its box.
const LID_TOP = '<rect x="4" y="3" width="92" height="72" rx="11"/>';
const LID_EDGE =
  '<path d="M4 50v29a11 11 0 0 0 11 11h25a10 9 0 0 1 20 0h25a11 11 0 0 0 11-11V50z"/>';
const BOX = '<rect x="8" y="60" width="84" height="37" rx="10"/>';
const INSET_LINE = '<rect x="10" y="9" width="80" height="60" rx="6" stroke-width="1.1"/>';
const TALLY =
  '<path d="M33 22.5l-.8 33M44.7 22l-.3 34M56.2 22.6l.2 33M67.6 22l.6 33.6" stroke-width="5"/>';
const STRIKE = '<path d="M23.5 48.5Q50 40.5 76.5 29.5"/>';

function drawMarks(tallyColor: string, gapColor: string, strikeColor: string): string {
  return `<g fill="none" stroke-linecap="round">
    <g stroke="${tallyColor}">${TALLY}</g>
    <g stroke="${gapColor}" stroke-width="8.5">${STRIKE}</g>
    <g stroke="${strikeColor}" stroke-width="5">${STRIKE}</g>
  </g>`;
}

const COLOR_LOGO = `
  <g fill="${COLORS.box}">${BOX}</g>
  <g fill="${COLORS.boxShadow}"><rect x="8" y="60" width="84" height="32" rx="7"/></g>
  <g fill="${COLORS.lidEdge}">${LID_EDGE}</g>
  <g fill="${COLORS.lid}">${LID_TOP}</g>
  <g fill="none" stroke="${COLORS.tally}" opacity=".45">${INSET_LINE}</g>
  ${drawMarks(COLORS.tally, COLORS.lid, COLORS.strike)}`;

/** One colour with cut-outs, because launchers tint this variant by its alpha or luminance. */
const MONOCHROME_LOGO = `
  <mask id="logo">
    <g fill="#FFF" transform="translate(0 4)">
      ${LID_EDGE}
      <g stroke="#000" stroke-width="5" paint-order="stroke">${LID_TOP}</g>
      ${drawMarks('#000', '#FFF', '#000')}
    </g>
  </mask>
  <rect width="100" height="100" fill="#FFF" mask="url(#logo)"/>`;

export interface IconImage {
  name: string;
  edgePixels: number;
  svg: string;
}

function drawIcon(
  name: string,
  edgePixels: number,
  logo: string,
  logoScale: number,
  background = 'none',
): IconImage {
  const margin = (100 - 100 * logoScale) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g transform="translate(${margin} ${margin}) scale(${logoScale})">${logo}</g>
  </svg>`;
  return { name, edgePixels, svg };
}

/** Android guarantees only a circle of 61% of an adaptive icon, which a 47% square fits. */
export const ICON_IMAGES = [
  drawIcon('icon', 1024, COLOR_LOGO, 0.72, COLORS.paper),
  drawIcon('icon-dark', 1024, COLOR_LOGO, 0.72),
  drawIcon('icon-tinted', 1024, MONOCHROME_LOGO, 0.72, '#000'),
  drawIcon('adaptive-icon', 1024, COLOR_LOGO, 0.47),
  drawIcon('adaptive-icon-monochrome', 1024, MONOCHROME_LOGO, 0.47),
  drawIcon('logo', 512, COLOR_LOGO, 1),
];
