import sharp from 'sharp';
import { MODELS } from './vehicleDetails.js';

const PAINTS = {
  Black: '#232B38',
  Blue: '#2563EB',
  Green: '#047857',
  Grey: '#6B7280',
  Orange: '#EA7317',
  Red: '#B91C1C',
  Silver: '#A9B2BF',
  White: '#FAFBFC',
  Yellow: '#EAB308',
};
const GLASS = '#16233B';
const TRIM = '#111827';

/** Side profiles facing right, on a 400 by 300 canvas with the ground at y = 212. */
const PROFILES = {
  hatchback: {
    body: 'M70 194Q63 192 63 178L66 156Q78 130 92 117Q98 112 118 110Q165 105 204 111Q222 115 258 143Q306 148 326 159Q337 165 337 180Q337 193 329 194Z',
    windows: 'M96 142Q104 122 122 118Q166 113 201 118Q217 122 243 145Z',
    pillarXs: [124, 178],
    wheelXs: [114, 281],
    wheelRadius: 24,
    lampY: 157,
  },
  saloon: {
    body: 'M66 194Q58 192 58 178L61 155Q62 149 72 148L98 145Q126 119 148 115Q180 110 208 115Q226 120 256 146Q308 150 331 160Q342 166 342 180Q342 193 334 194Z',
    windows: 'M114 146Q134 125 151 122Q180 117 205 122Q220 126 242 148Z',
    pillarXs: [138, 184],
    wheelXs: [118, 289],
    wheelRadius: 24,
    lampY: 158,
  },
  estate: {
    body: 'M66 194Q58 192 58 178L61 153Q70 130 80 119Q85 114 100 113Q160 109 208 114Q226 118 258 145Q308 150 331 160Q342 166 342 180Q342 193 334 194Z',
    windows: 'M80 143Q88 122 103 120Q160 116 205 121Q220 125 243 147Z',
    pillarXs: [128, 184],
    wheelXs: [116, 287],
    wheelRadius: 24,
    lampY: 158,
  },
  suv: {
    body: 'M68 190Q60 188 60 174L63 143Q72 116 83 104Q88 99 104 98Q160 94 207 99Q224 103 256 132Q308 136 329 145Q340 150 340 172Q340 189 332 190Z',
    windows: 'M86 129Q94 108 108 106Q160 102 204 106Q218 110 241 134Z',
    pillarXs: [124, 180],
    wheelXs: [116, 283],
    wheelRadius: 28,
    lampY: 145,
  },
};

const drawWheel = (x, radius) => `
  <g transform="translate(${x} ${212 - radius}) scale(${radius / 24})">
    <path d="M-27.5 6A28 28 0 1 1 27.5 6Z" fill="#0B1220"/>
    <circle r="24" fill="#1F2937"/><circle r="16" fill="#D7DDE5"/>
    <circle r="9.5" fill="none" stroke="#475569" stroke-width="9" stroke-dasharray="7.5 4.44"/>
    <circle r="2" fill="#475569"/>
  </g>`;

const drawSide = (paint, { body, windows, pillarXs, wheelXs, wheelRadius, lampY }) => `
  <ellipse cx="200" cy="212" rx="146" ry="8" fill="#94A3B8"/>
  <clipPath id="body"><path d="${body}"/></clipPath>
  <path d="${body}" fill="${paint}"/>
  <g clip-path="url(#body)">
    <path d="${windows}" fill="${GLASS}" stroke="#94A3B8" stroke-width="0.8"/>
    ${pillarXs.map((x) => `<path d="M${x} 90V152" stroke="${paint}" stroke-width="5"/>`).join('')}
    <path d="M50 ${lampY - 3}L300 ${lampY + 1}V${lampY + 4}H50Z" fill="#FFF" opacity="0.14"/>
    <path d="M50 181H350V200H50Z" fill="${TRIM}" opacity="0.2"/>
    <g stroke="${TRIM}" stroke-linecap="round" opacity="0.3">
      <path d="M${pillarXs[1]} ${lampY - 10}V184M246 ${lampY - 8}V184" stroke-width="0.8"/>
      <path d="M138 ${lampY - 1}h10M191 ${lampY}h10" stroke-width="3"/>
    </g>
    <path d="M55 ${lampY - 4}h26l-5 8H55Z" fill="#F04444"/>
    <path d="M308 ${lampY}h36v9h-24Z" fill="#FEF3C7"/>
  </g>
  <rect x="229" y="${lampY - 19}" width="13" height="9" rx="4" fill="${TRIM}"/>
  ${wheelXs.map((x) => drawWheel(x, wheelRadius)).join('')}`;

const drawFront = (paint) => `
  <ellipse cx="200" cy="226" rx="112" ry="9" fill="#94A3B8"/>
  <path d="M127 190V214M273 190V214" stroke="${TRIM}" stroke-width="26" stroke-linecap="round"/>
  <path d="M103 136h14M283 136h14" stroke="${TRIM}" stroke-width="11" stroke-linecap="round"/>
  <path d="M120 210Q108 210 108 196V168Q108 150 124 141L142 99Q146 89 160 88Q200 85 240 88Q254 89 258 99L276 141Q292 150 292 168V196Q292 210 280 210Z" fill="${paint}"/>
  <path d="M134 138L150 101Q152 96 160 96Q200 93 240 96Q248 96 250 101L266 138Q200 133 134 138Z" fill="${GLASS}" stroke="#94A3B8" stroke-width="0.8"/>
  <path d="M126 147Q200 139 274 147L280 154H120Z" fill="#FFF" opacity="0.14"/>
  <path d="M116 159L152 164L156 175L118 172ZM284 159L248 164L244 175L282 172Z" fill="#FEF3C7" stroke="${TRIM}"/>
  <path d="M162 164H238L232 180H168ZM142 192H258L264 204H136Z" fill="${TRIM}"/>
  <rect x="174" y="185" width="52" height="12" rx="2" fill="#F8FAFC"/>`;

const VIEWS = {
  offside: drawSide,
  nearside: (paint, profile) =>
    `<g transform="translate(400 0) scale(-1 1)">${drawSide(paint, profile)}</g>`,
  front: drawFront,
  damage: (paint, profile) => `
    <g transform="scale(2.6) translate(-75 -106)">
      ${drawSide(paint, profile)}
      <path d="M150 168l22 3M153 171l15 3M156 166l11 1" stroke="#F1F5F9" stroke-width="0.7"/>
      <ellipse cx="161" cy="170" rx="17" ry="10" fill="none" stroke="#FACC15" stroke-width="1.5"/>
    </g>`,
};

const renderSvg = (width, height, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}"
        viewBox="0 0 ${width} ${height}">${content}</svg>`,
    ),
  );

/** An 800 by 600 JPEG of a car. `view` is offside, nearside, front or damage. */
export const drawCarPhoto = ({ model, colour }, view) => {
  const backdrop =
    '<path d="M0 0H400V300H0Z" fill="#E2E8F0"/><path d="M0 196H400V300H0Z" fill="#CBD5E1"/>';
  const car = VIEWS[view](PAINTS[colour], PROFILES[MODELS[model].bodyStyle]);
  return renderSvg(400, 300, backdrop + car)
    .jpeg({ quality: 90 })
    .toBuffer();
};

/** A PNG of the letter H on a roundel. It is drawn as paths, so it needs no installed font. */
export const drawLogo = () => {
  const roundel = `
    <path d="M0 0H128V128H0Z" fill="#12294B"/>
    <circle cx="64" cy="64" r="45" fill="none" stroke="#E8B84A" stroke-width="6"/>
    <path d="M48 40V88M80 40V88M48 64H80" stroke="#FFF" stroke-width="11"/>`;
  return renderSvg(128, 128, roundel).png().toBuffer();
};
