const OVAL = 'M0 3Q0 0 3 0Q6 0 6 3V7Q6 10 3 10Q0 10 0 7Z';

/** SVG paths on a 6 by 10 grid, so that drawn text does not depend on installed fonts. */
const PATHS = {
  A: 'M0 10L3 0L6 10M1 7H5',
  B: 'M0 0V10H3Q6 10 6 7.4Q6 4.8 3 4.8H0H3Q5.6 4.8 5.6 2.4Q5.6 0 3 0Z',
  C: 'M6 2Q5.5 0 3 0Q0 0 0 3V7Q0 10 3 10Q5.5 10 6 8',
  D: 'M0 0V10H2Q6 10 6 6V4Q6 0 2 0Z',
  E: 'M6 0H0V10H6M0 5H5',
  F: 'M6 0H0V10M0 5H5',
  G: 'M6 2Q5.5 0 3 0Q0 0 0 3V7Q0 10 3 10Q6 10 6 8V5.5H3.4',
  H: 'M0 0V10M6 0V10M0 5H6',
  I: 'M3 0V10',
  J: 'M5.5 0V7Q5.5 10 2.8 10Q0.3 10 0 7.5',
  K: 'M0 0V10M6 0L0 6M2 4.2L6 10',
  L: 'M0 0V10H6',
  M: 'M-0.3 10V0L3 7L6.3 0V10',
  N: 'M0 10V0L6 10V0',
  O: OVAL,
  P: 'M0 10V0H3Q6 0 6 2.8Q6 5.6 3 5.6H0',
  Q: `${OVAL}M3.5 7L6.5 10.5`,
  R: 'M0 10V0H3Q6 0 6 2.7Q6 5.4 3 5.4H0M3 5.4L6 10',
  S: 'M5.8 1.8Q5.2 0 3 0Q0.2 0 0.2 2.4Q0.2 4.2 3 4.9Q6 5.6 6 7.5Q6 10 3 10Q0.6 10 0 8',
  T: 'M0 0H6M3 0V10',
  U: 'M0 0V7Q0 10 3 10Q6 10 6 7V0',
  V: 'M0 0L3 10L6 0',
  W: 'M-0.6 0L1.1 10L3 2L4.9 10L6.6 0',
  X: 'M0 0L6 10M6 0L0 10',
  Y: 'M0 0L3 5.4L6 0M3 5.4V10',
  Z: 'M0 0H6L0 10H6',
  0: OVAL,
  1: 'M1.2 2L3.6 0V10',
  2: 'M0.2 2.2Q0.5 0 3 0Q5.8 0 5.8 2.6Q5.8 4 4 5.8L0 10H6',
  3: 'M0.2 1.8Q0.8 0 3 0Q5.6 0 5.6 2.4Q5.6 4.7 2.6 4.7Q6 4.7 6 7.4Q6 10 3 10Q0.6 10 0 8',
  4: 'M4.6 10V0L0 7.2H6.2',
  5: 'M5.6 0H0.8L0.4 4.6Q1.5 3.7 3 3.7Q6 3.7 6 6.8Q6 10 3 10Q0.7 10 0 8.2',
  6: 'M5.5 1.2Q4.8 0 3.2 0Q0 0 0 5V7Q0 10 3 10Q6 10 6 7Q6 4 3 4Q0 4 0 7',
  7: 'M0 0H6L2 10',
  8: 'M3 4.7Q0.4 4.7 0.4 2.3Q0.4 0 3 0Q5.6 0 5.6 2.3Q5.6 4.7 3 4.7Q0 4.7 0 7.4Q0 10 3 10Q6 10 6 7.4Q6 4.7 3 4.7',
  9: 'M0.5 8.8Q1.2 10 2.8 10Q6 10 6 5V3Q6 0 3 0Q0 0 0 3Q0 6 3 6Q6 6 6 3',
  ' ': '',
};

const GRID_HEIGHT = 10;
const ADVANCE = 8.8;

/**
 * SVG markup for `text`, `height` pixels high and centred on (`x`, `y`). `strokeWidth` and
 * `dashArray` are in grid units.
 */
export const drawText = (text, options) => {
  const { x, y, height, colour = '#111', strokeWidth = 1.3, dashArray = 'none' } = options;
  const paths = [...text].map((character, index) => {
    const left = (index - (text.length - 1) / 2) * ADVANCE - 3;
    return `<path transform="translate(${left} ${-GRID_HEIGHT / 2})" d="${PATHS[character]}"/>`;
  });
  const scale = height / GRID_HEIGHT;
  return `<g transform="translate(${x} ${y}) scale(${scale * 0.85} ${scale})" fill="none"
    stroke="${colour}" stroke-width="${strokeWidth}" stroke-dasharray="${dashArray}"
    stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
};
