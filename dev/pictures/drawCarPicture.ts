import { drawFront, drawRear } from './endViews';
import { drawInterior } from './interiorView';
import { drawDamage, drawSide } from './sideViews';

export const CAR_VIEWS = ['front', 'rear', 'left', 'right', 'interior', 'damage'] as const;
export type CarView = (typeof CAR_VIEWS)[number];

/** Highlight, base and shadow of each paint. */
const PAINTS = {
  blue: ['#7aa7e0', '#27548f', '#122a4d'],
  red: ['#f2837b', '#b5222b', '#5c0f16'],
  white: ['#ffffff', '#e2e6ea', '#9aa3ad'],
  silver: ['#e9edf1', '#a4adb8', '#59626d'],
  black: ['#6b7480', '#262b33', '#0c0e12'],
  green: ['#8fbba3', '#3a6b55', '#1a3529'],
} as const;
export type Paint = keyof typeof PAINTS;

export interface CarPicture {
  view: CarView;
  paint: Paint;
  regNo?: string;
  orientation?: 'landscape' | 'portrait';
}

// Every view is drawn around an 800 × 600 frame, with a background that also fills the tall one.
const FRAMES = {
  landscape: 'width="1600" height="1200" viewBox="0 0 800 600"',
  portrait: 'width="900" height="1600" viewBox="0 -380 800 1422"',
};

function drawGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function drawDefinitions(paint: Paint): string {
  const [highlight, base, shadow] = PAINTS[paint];

  return `<defs>
    ${drawGradient('paint', [base, highlight, base, base, shadow])}
    ${drawGradient('panel', [highlight, base, shadow])}
    ${drawGradient('glass', ['#51677c', '#1d2935', '#111820'])}
    ${drawGradient('metal', ['#f4f6f8', '#8b95a1'])}
    ${drawGradient('wall', ['#aeb9c5', '#e3e8ed', '#cbd3db'])}
    ${drawGradient('floor', ['#8d97a2', '#59626c', '#3d444c'])}
    ${drawGradient('trim', ['#454b55', '#1c1f25'])}
    <radialGradient id="shadow">
      <stop offset=".55" stop-opacity=".75"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
  </defs>`;
}

const WORKSHOP = `
  <rect y="-400" width="800" height="780" fill="url(#wall)"/>
  <path d="M100 -400V380M300 -400V380M500 -400V380M700 -400V380" stroke="#9aa6b3" opacity=".45"/>
  <path d="M130 44h140M330 44h140M530 44h140" stroke="#fff" stroke-width="12" stroke-linecap="round"/>
  <rect y="338" width="800" height="42" fill="#66717e"/>
  <rect y="380" width="800" height="680" fill="url(#floor)"/>
  <path d="M70 380L-260 800M730 380L1060 800" stroke="#e7c04a" stroke-width="7" opacity=".8"/>`;

function drawView(view: CarView, regNo: string): string {
  switch (view) {
    case 'front':
      return WORKSHOP + drawFront(regNo);
    case 'rear':
      return WORKSHOP + drawRear(regNo);
    case 'left':
      return WORKSHOP + drawSide();
    case 'right':
      return `${WORKSHOP}<g transform="matrix(-1 0 0 1 800 0)">${drawSide()}</g>`;
    case 'interior':
      return WORKSHOP + drawInterior();
    case 'damage':
      return WORKSHOP + drawDamage();
  }
}

/** Returns an SVG document that stands in for a photo of a car in a workshop. */
export function drawCarPicture(picture: CarPicture): string {
  const { view, paint, regNo = '', orientation = 'landscape' } = picture;

  return `<svg xmlns="http://www.w3.org/2000/svg" ${FRAMES[orientation]}>
    ${drawDefinitions(paint)}${drawView(view, regNo)}
  </svg>`;
}
