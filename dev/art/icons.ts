const WINE = '#921E3A';
const GOLD = '#F0C64E';
const PIN_PATH = 'M0 50C-9 39-36 12-36-14a36 36 0 0 1 72 0C36 12 9 39 0 50z';

export interface Icon {
  name: string;
  size: number;
  svg: string;
}

function drawWrench(color: string, backgroundColor: string): string {
  return `<g transform="translate(0 -13) rotate(-45)">
    <circle cy="-12" r="13.5" fill="${color}"/>
    <rect x="-5.5" y="-6" width="11" height="33" rx="5.5" fill="${color}"/>
    <path d="M-5.2-28v14L0-10.5l5.2-3.5v-14z" fill="${backgroundColor}"/>
    <circle cy="21.3" r="2.2" fill="${backgroundColor}"/>
  </g>`;
}

/** The mark, centred on the origin. `height` is a percentage of the icon's side. */
function drawMark(height: number, pinColor = WINE, wrenchColor = GOLD): string {
  return `<g transform="scale(${height / 100}) translate(0 2)">
    <path d="${PIN_PATH}" fill="${pinColor}"/>${drawWrench(wrenchColor, pinColor)}
  </g>`;
}

function drawTile(attributes = ''): string {
  return `<rect x="-50" y="-50" width="100" height="100" fill="#fff" ${attributes}/>`;
}

function createIcon(name: string, size: number, content: string): Icon {
  return { name, size, svg: `<svg viewBox="-50 -50 100 100">${content}</svg>` };
}

export const icons: Icon[] = [
  createIcon('icon', 1024, drawTile() + drawMark(72)),
  // Android's launcher masks keep only the central 61% of an adaptive icon.
  createIcon('adaptive-icon', 1024, drawMark(48)),
  createIcon('splash-icon', 1024, drawTile('rx="26"') + drawMark(72)),
  createIcon('favicon', 96, drawTile('rx="22"') + drawMark(84)),
  createIcon(
    'notification-icon',
    96,
    `<mask id="mark">${drawMark(88, '#fff', '#000')}</mask>${drawTile('mask="url(#mark)"')}`,
  ),
];
