// Work on a car's paint and panels.
import { drawDarkStudio, drawRoom, drawWindow, GROUND_Y } from './backdrops';
import { drawCar, drawParkedCar, type Car } from './car';
import { drawSprayGun } from './equipment';
import { drawCountryRoad } from './outdoors';
import { GOLD, INK, PEARL, RED, SLATE, WHITE, type RoomColors } from './palette';
import { drawMechanic, drawPegboard, drawPlant, drawSparkle, drawToolChest } from './props';
import {
  CENTER_X,
  clipShapes,
  drawAt,
  drawCircle,
  drawRect,
  drawRow,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

/** An enlarged circle of the car's paint, with `detail` on it. */
function drawPaintSample(color: string, detail: string): string {
  return groupShapes(
    drawCircle(0, 2, 38, '#0002'),
    drawCircle(0, 0, 37, WHITE),
    drawCircle(0, 0, 33, color),
    fillPath('M-32 8Q0 16 33 2A33 33 0 0 1-32 8z', '#0002'),
    detail,
  );
}

/** Shows `damage` beside the repaired paint, with a leader line to `damageX` on the car. */
function drawBeforeAndAfter(car: Car, damage: string, damageX: number): string {
  const sparkleColor = car.color === PEARL ? GOLD : WHITE;
  return groupShapes(
    drawAt(CENTER_X, GROUND_Y, drawParkedCar(car)),
    strokePath(`M168 100L${damageX} 204`, WHITE, 2),
    drawCircle(damageX, 204, 10, '#FFF6'),
    drawCircle(damageX, 204, 4.5, WHITE),
    drawAt(170, 82, drawPaintSample(car.color, damage)),
    strokePath('M216 82h17m-6-7l7 7-7 7', SLATE, 3),
    drawAt(
      280,
      82,
      drawPaintSample(
        car.color,
        drawSparkle(-6, -4, 1.7, sparkleColor) + drawSparkle(14, 12, 0.8, sparkleColor),
      ),
    ),
  );
}

export function drawScratchScene(car: Car, room: RoomColors): string {
  const scratches = 'M-21 2l17-9 5 2 18-9M-17 11l20-9 18-5M-6 17l20-9';
  return groupShapes(
    drawRoom(room),
    fillPath('M150 0h150l90 222H60z', '#FFF4'),
    drawAt(410, 234, drawToolChest(room.accent)),
    drawAt(36, 232, drawPlant()),
    drawBeforeAndAfter(
      car,
      strokePath(scratches, '#0006', 3.4) + strokePath(scratches, WHITE, 1.4),
      CENTER_X - car.body.halfLength + 12,
    ),
  );
}

export function drawDentScene(car: Car, room: RoomColors): string {
  const impact =
    'M-23-3l11-4-4-12 12 6 6-11 4 12 14-4-7 11 11 7-13 3 3 14-11-8-8 11-2-13-13 2 7-8z';
  const dent =
    fillPath(impact, '#0005') +
    drawAt(0, -1, fillPath(impact, '#0004'), { scale: 0.5 }) +
    strokePath(impact, '#FFFA', 1.2);
  return groupShapes(
    drawRoom(room),
    drawAt(22, 76, drawWindow(72, 60)),
    drawAt(392, 106, drawPegboard(), { scale: 0.85 }),
    drawAt(36, 234, drawToolChest(room.accent)),
    drawBeforeAndAfter(car, dent, CENTER_X - 34),
  );
}

export function drawPaintScene(car: Car, room: RoomColors): string {
  const sprayGun = drawAt(1, 0, drawSprayGun(car.color), { scale: 0.36, rotation: 24 });
  const primedCar = drawCar({ ...car, color: '#C4C9D0' }, { isMasked: true });
  const halfPaintedCar =
    drawParkedCar(car, { isMasked: true }) +
    clipShapes('M-160-130H-16Q-6-60-36 0H-160z', primedCar);
  return groupShapes(
    drawRoom(room),
    drawRect(0, 0, 450, 48, '#0001'),
    drawRow(
      5,
      88,
      0,
      drawRect(25, 62, 48, 92, '#FFF6', 5) + drawRow(2, 18, 0, drawRect(36, 70, 8, 76, WHITE, 4)),
    ),
    drawRow(3, 0, 8, drawRect(40, 268, 370, 3, '#0002')),
    drawAt(CENTER_X + 12, GROUND_Y - 4, halfPaintedCar, { scale: 0.94 }),
    strokePath('M120 198q-4 60-50 60T0 240', SLATE, 2),
    drawAt(92, 260, drawMechanic(SLATE, 'forward', sprayGun)),
  );
}

export function drawCoatingScene(car: Car): string {
  const { halfLength, height, beltY } = car.body;
  const hexagon = 'M0-13l26 6v14L0 13-26 7V-7z';
  const lamp = strokePath(hexagon, '#FFF2', 7) + strokePath(hexagon, WHITE, 2);
  const shine = groupShapes(
    clipShapes(car.body.outline, fillPath('M10-130h30L-30 0h-30zM50-130h9L-11 0h-9z', '#FFF4')),
    drawSparkle(halfLength - 38, beltY - 4, 1.9),
    drawSparkle(-60, -height + 2, 1.5),
    drawSparkle(20, -42, 1),
    drawSparkle(halfLength - 18, beltY - 30, 0.8),
  );
  return groupShapes(
    drawDarkStudio(),
    drawAt(121, 58, drawRow(5, 52, 0, lamp)),
    drawAt(147, 78, drawRow(4, 52, 0, lamp)),
    `<g opacity=".16" transform="translate(${CENTER_X} ${GROUND_Y - 6}) scale(1 -1)">${drawParkedCar(car)}</g>`,
    drawAt(CENTER_X, GROUND_Y - 6, drawParkedCar(car) + shine),
  );
}

export function drawAeroScene(car: Car): string {
  const { halfLength, axleX, wheelRadius, spoilerMount } = car.body;
  const skirtX = axleX - wheelRadius - 4;
  const lipX = axleX + wheelRadius + 3;
  const bodyKit = groupShapes(
    drawAt(spoilerMount.x, spoilerMount.y, fillPath('M16 1L6-7l-20-7-2 5L0-3l2 5z', INK)),
    fillPath(`M${-skirtX}-22H${skirtX}v13H${-skirtX}zM${lipX}-22H${halfLength}l6 13H${lipX}z`, INK),
    strokePath(`M${-skirtX}-10H${skirtX}M${lipX}-10H${halfLength + 5}`, RED, 2),
  );
  return drawCountryRoad() + drawAt(CENTER_X, GROUND_Y, drawParkedCar(car) + bodyKit);
}
