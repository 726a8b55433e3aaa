import type { CarBody } from './carBodies';

export const SCENE_SIZE = { width: 1500, height: 1000 };
const WHEEL_CENTER_Y = 222;
const SPOKE_COUNT = 5;

export interface CarScene {
  body: CarBody;
  paint: { light: string; base: string; dark: string };
  sky: { top: string; horizon: string };
  /** From the farthest ridge to the nearest. */
  hillColors: [string, string, string];
  sunX: number;
}

function renderGradient(id: string, stops: [offset: number, color: string][]): string {
  const elements = stops.map(
    ([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${elements.join('')}</linearGradient>`;
}

function renderRidge(color: string, index: number, phase: number): string {
  const points = Array.from({ length: SCENE_SIZE.width / 10 + 1 }, (_, step) => {
    const angle = step / (22 - 4 * index) + phase + 2.1 * index;
    const relief = Math.sin(angle) + 0.45 * Math.sin(2.3 * angle) + 0.12 * Math.sin(6.1 * angle);
    return `${step * 10},${(330 + 80 * index + relief * (52 - 15 * index)).toFixed(1)}`;
  });
  return `<polygon fill="${color}" points="0,600 ${points.join(' ')} ${SCENE_SIZE.width},600"/>`;
}

function renderWheel(centerX: number): string {
  const spokes = Array.from(
    { length: SPOKE_COUNT },
    (_, index) => `<path transform="rotate(${(360 * index) / SPOKE_COUNT + centerX})"
      d="M-8 -8L-17 -53L-10 -55L0 -22L10 -55L17 -53L8 -8Z"/>`,
  );
  return `<g transform="translate(${centerX} ${WHEEL_CENTER_Y})">
    <circle r="78" fill="#15171c"/>
    <circle r="68" fill="none" stroke="#272a32" stroke-width="9"/>
    <circle r="56" fill="#0b0c10"/>
    <circle r="38" fill="#3d424c"/>
    <circle r="56" fill="none" stroke="url(#metal)" stroke-width="5"/>
    <g fill="#d5dae2">${spokes.join('')}</g>
    <circle r="14" fill="url(#metal)"/>
    <circle r="6" fill="#2b2f38"/>
  </g>`;
}

function renderCar({ body, paint }: CarScene): string {
  const arches = body.wheelCentersX.map(
    (x) => `<circle cx="${x}" cy="${WHEEL_CENTER_Y}" r="102" fill="none" stroke="${paint.light}"
        stroke-width="7" opacity="0.55" filter="url(#soft)"/>
      <circle cx="${x}" cy="${WHEEL_CENTER_Y}" r="89" fill="#07080b"/>`,
  );
  return `
    <ellipse cx="500" cy="298" rx="530" ry="26" opacity="0.65" filter="url(#shadow)"/>
    <rect x="170" y="240" width="660" height="60" rx="24" opacity="0.8" filter="url(#soft)"/>
    <path d="${body.outline}" fill="url(#paint)"/>
    <g clip-path="url(#outline)">
      <path d="${body.outline}" fill="none" stroke="#fff" stroke-width="7" opacity="0.35" filter="url(#soft)"/>
      <path d="M300 214C440 216 580 204 700 184L700 226H310Z" fill="${paint.light}" opacity="0.4" filter="url(#soft)"/>
      <path d="${body.shoulderLine}" fill="none" stroke="${paint.dark}" stroke-width="14" opacity="0.5"
        transform="translate(0 10)" filter="url(#soft)"/>
      <path d="${body.shoulderLine}" fill="none" stroke="#fff" stroke-width="2.5" opacity="0.6"/>
      <path d="${body.seams}" fill="none" stroke="${paint.dark}" stroke-width="2"/>
      <path d="M0 250H1000V262H0Z${body.trim}" fill="#14161b"/>
      <path d="${body.headlight}" fill="#eaf4ff" stroke="#1c212b" stroke-width="4"/>
      <path d="${body.taillight}" fill="#d21f2c" stroke="#4b0a10" stroke-width="3"/>
      ${arches.join('')}
    </g>
    <path d="${body.glass}" fill="url(#glass)"/>
    <g clip-path="url(#windows)">
      <path d="M340 -10H400L340 100H280ZM520 -10H548L500 100H472Z" fill="#fff" opacity="0.13"/>
      <path d="${body.pillars}" fill="#0b0d12"/>
    </g>
    <path d="${body.glass}" fill="none" stroke="#c9d0da" stroke-width="3" stroke-linejoin="round"/>
    <g fill="none" stroke-linecap="round" stroke-width="9">
      <path d="${body.handles}" stroke="${paint.dark}" transform="translate(0 4)"/>
      <path d="${body.handles}" stroke="${paint.light}"/>
    </g>
    <path d="${body.mirror}" fill="url(#paint)" stroke="${paint.dark}" stroke-width="2"/>
    ${body.wheelCentersX.map(renderWheel).join('')}`;
}

/** Returns the SVG of a car parked on a road in front of hills. */
export function renderCarScene(scene: CarScene): string {
  const { body, paint, sky, hillColors, sunX } = scene;
  const { width, height } = SCENE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${renderGradient('sky', [
      [0, sky.top],
      [0.75, sky.horizon],
    ])}
    ${renderGradient('road', [
      [0, '#7b8090'],
      [1, '#343846'],
    ])}
    ${renderGradient('paint', [
      [0, paint.light],
      [0.3, paint.base],
      [0.44, paint.light],
      [0.54, paint.base],
      [1, paint.dark],
    ])}
    ${renderGradient('glass', [
      [0, '#4a6178'],
      [0.55, '#1b2733'],
      [1, '#10161e'],
    ])}
    ${renderGradient('metal', [
      [0, '#f4f6fa'],
      [1, '#858c99'],
    ])}
    <filter id="soft" x="-20%" y="-100%" width="140%" height="300%"><feGaussianBlur stdDeviation="4"/></filter>
    <filter id="shadow" x="-50%" y="-200%" width="200%" height="500%"><feGaussianBlur stdDeviation="18"/></filter>
    <clipPath id="outline"><path d="${body.outline}"/></clipPath>
    <clipPath id="windows"><path d="${body.glass}"/></clipPath>
    <rect width="${width}" height="600" fill="url(#sky)"/>
    <g fill="#fff" filter="url(#shadow)">
      <circle cx="${sunX}" cy="230" r="64" opacity="0.9"/>
      <ellipse cx="${width - sunX}" cy="150" rx="220" ry="22" opacity="0.55"/>
      <ellipse cx="${width / 2}" cy="200" rx="160" ry="14" opacity="0.45"/>
    </g>
    ${hillColors.map((color, index) => renderRidge(color, index, sunX)).join('')}
    <rect y="560" width="${width}" height="440" fill="url(#road)"/>
    <rect y="552" width="${width}" height="14" fill="#c3c6cf"/>
    <path d="M0 860H${width}" stroke="#e8e9ee" stroke-width="12" stroke-dasharray="210 150" opacity="0.55"/>
    <g transform="translate(160 340) scale(1.18)">${renderCar(scene)}</g>
  </svg>`;
}
