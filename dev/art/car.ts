import type { CarBody } from './carBodies';
import { CREAM, INK, SLATE, STEEL } from './palette';
import {
  clipShapes,
  drawAt,
  drawCircle,
  drawRect,
  drawRing,
  drawRow,
  drawShadow,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

export interface Car {
  body: CarBody;
  color: string;
}

interface CarState {
  isHoodOpen?: boolean;
  isMasked?: boolean;
  /** Drawn on the front axle instead of the wheel. */
  frontHub?: string;
}

export function drawWheel(radius: number, rimColor = '#E4E8EE'): string {
  const wheel = groupShapes(
    drawCircle(0, 0, 20, INK),
    drawCircle(0, 0, 17.8, '#2F343D'),
    drawCircle(0, 0, 17.1, INK),
    drawCircle(0, 0, 13.8, rimColor),
    drawCircle(0, 0, 12.4, '#2B3039'),
    drawCircle(0, 0, 8.6, '#565E6B'),
    drawRing(5, fillPath('M-1.8 0l-1.7-12.6h2L0-5.5l1.5-7.1h2L1.8 0z', rimColor)),
    drawCircle(0, 0, 3.6, rimColor),
    drawRing(5, drawCircle(0, 2.4, 0.45, SLATE)),
    drawCircle(0, 0, 1.2, STEEL),
  );
  return drawAt(0, 0, wheel, { scale: radius / 20 });
}

function drawWindows({ windows, pillars }: CarBody, isMasked: boolean): string {
  if (isMasked) {
    return fillPath(windows, '#EBDDBB') + strokePath(windows, '#F5C945', 2.5);
  }
  return clipShapes(
    windows,
    fillPath(windows, '#2A3C50'),
    fillPath('M-28-120h16l-38 64h-16zM-6-120h5l-38 64h-5zM36-120h14L12-56H-2z', '#FFFFFF24'),
    strokePath(pillars, '#161C25', 5),
  );
}

function drawPanels({ body, color }: Car): string {
  const { beltY, axleX, wheelRadius, halfLength } = body;
  const wheelArch =
    drawCircle(0, 0, wheelRadius + 7, '#0002') + drawCircle(0, 0, wheelRadius + 3.5, '#111318');
  return clipShapes(
    body.outline,
    fillPath(body.outline, color),
    fillPath(`M-150-125H150V${beltY + 14}L-150 ${beltY + 2}z`, '#FFFFFF26'),
    fillPath('M-150-42Q0-24 150-38V0H-150z', '#0000001F'),
    drawRect(-150, 19 - wheelRadius * 1.75, 300, 30, '#20242C99'),
    strokePath(body.doorSeams, '#0004', 0.9),
    ...body.handleXs.map((x) => drawRect(x, beltY + 10, 12, 3, '#0005', 1.5)),
    fillPath(body.headlight, CREAM),
    strokePath(body.headlight, '#0004', 0.8),
    fillPath(body.taillight, '#B3202E'),
    drawRect(halfLength - 9, -37, 14, 10, INK, 3),
    drawAt(-axleX, -wheelRadius, drawRow(2, axleX * 2, 0, wheelArch)),
  );
}

function drawOpenHood({ body, color }: Car): string {
  const length = body.halfLength - body.cowlX;
  const hood =
    fillPath(`M0 2q${length / 2}-12 ${length + 4} 0z`, color) +
    strokePath(`M2 2h${length}`, SLATE, 2);
  const engineBay = groupShapes(
    strokePath(`M${length * 0.8} 10L${length * 0.5} ${-length * 0.66}`, STEEL, 1.5),
    drawRect(length * 0.25, -5, length * 0.36, 12, STEEL, 2),
    fillPath(`M0-2L${length - 10} 6v8L2 4z`, INK),
    drawAt(0, -2, hood, { rotation: -52 }),
  );
  return drawAt(body.cowlX, body.beltY, engineBay);
}

export function drawCar(car: Car, state: CarState = {}): string {
  const { axleX, wheelRadius, cowlX, beltY } = car.body;
  const mirror = 'M0 0q-1-8 5-8 8 1 9 8z';
  return groupShapes(
    drawPanels(car),
    drawWindows(car.body, state.isMasked ?? false),
    drawAt(cowlX - 32, beltY + 1, fillPath(mirror, car.color) + strokePath(mirror, '#0003', 0.8)),
    state.isHoodOpen ? drawOpenHood(car) : '',
    drawAt(-axleX, -wheelRadius, drawWheel(wheelRadius)),
    drawAt(axleX, -wheelRadius, state.frontHub ?? drawWheel(wheelRadius)),
  );
}

export function drawParkedCar(car: Car, state: CarState = {}): string {
  return drawShadow(car.body.halfLength + 4) + drawCar(car, state);
}
