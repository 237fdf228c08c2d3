// Mechanical work on a whole car.
import { drawRoom, drawWindow, drawWorkshop, GROUND_Y } from './backdrops';
import { drawCar, drawParkedCar, drawWheel, type Car } from './car';
import { drawChecklist, drawOil, drawOilDrop } from './equipment';
import { drawNightRoad } from './outdoors';
import {
  BLUE,
  GLASS,
  GOLD,
  GREEN,
  INK,
  NAVY,
  RED,
  SLATE,
  STEEL,
  WHITE,
  WOOD,
  type RoomColors,
} from './palette';
import { drawBrake } from './parts';
import {
  drawCheckBadge,
  drawCone,
  drawLift,
  drawMechanic,
  drawOilDrum,
  drawPegboard,
  drawSparkle,
  drawTireStack,
  drawToolChest,
  drawWrench,
} from './props';
import {
  CENTER_X,
  drawAt,
  drawCircle,
  drawRect,
  drawRow,
  drawShadow,
  drawText,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

export function drawInspectionScene(car: Car, room: RoomColors): string {
  const clipboard = drawAt(4, -8, drawChecklist(WOOD), { scale: 0.14, rotation: 12 });
  return groupShapes(
    drawRoom(room),
    drawRow(2, 332, 0, drawRect(54, 70, 10, 158, STEEL)),
    drawRect(54, 70, 342, 10, STEEL),
    drawRect(130, 50, 190, 52, SLATE, 7),
    drawText(172, 86, '車検', { size: 27, color: WHITE }),
    drawRow(3, 34, 0, drawAt(226, 76, drawCheckBadge(), { scale: 0.68 })),
    drawRect(60, GROUND_Y, 330, 9, GOLD),
    drawRow(16, 20, 0, fillPath(`M72 ${GROUND_Y}h10l-6 9H66z`, INK)),
    drawAt(212, GROUND_Y, drawCar(car), { scale: 0.92 }),
    drawAt(356, 262, drawMechanic(NAVY, 'forward', clipboard), { isMirrored: true }),
    drawAt(34, 256, drawCone()),
  );
}

export function drawLiftScene(car: Car, room: RoomColors): string {
  return groupShapes(
    drawRoom(room),
    fillPath('M170 0h110l110 222H60z', '#FFF4'),
    drawAt(304, 232, drawToolChest(room.accent), { scale: 0.8 }),
    drawAt(40, 236, drawTireStack(4)),
    drawAt(412, 236, drawOilDrum(room.accent)),
    drawAt(CENTER_X, 252, drawLift(car, GOLD, 122), { scale: 0.86 }),
    drawAt(186, 256, drawMechanic(NAVY, 'raised', drawWrench(SLATE)), { scale: 0.88 }),
  );
}

export function drawOilScene(car: Car, room: RoomColors): string {
  const jug = groupShapes(
    strokePath('M22 4q8 6 8 30', GOLD, 3),
    drawAt(8, -2, drawRect(-12, -9, 22, 18, RED, 4) + drawRect(8, -4, 8, 6, RED), { rotation: 28 }),
  );
  return groupShapes(
    drawWorkshop(room),
    drawRect(96, 108, 132, 5, WOOD, 1),
    ...[RED, BLUE, GREEN].map((color, index) =>
      drawAt(120 + index * 42, 91, drawOil(color), { scale: 0.18 }),
    ),
    drawCircle(272, 84, 28, WHITE),
    drawAt(272, 85, drawOilDrop(), { scale: 0.66 }),
    drawAt(36, 236, drawOilDrum(room.accent)),
    drawAt(414, 236, drawOilDrum(GOLD)),
    drawAt(336 - car.body.halfLength * 0.9, GROUND_Y, drawParkedCar(car, { isHoodOpen: true }), {
      scale: 0.9,
    }),
    drawAt(358, 256, drawMechanic(NAVY, 'raised', jug), { isMirrored: true, scale: 0.96 }),
  );
}

export function drawDiagnosisScene(car: Car, room: RoomColors): string {
  const engineX = CENTER_X + car.body.cowlX + 20;
  return groupShapes(
    drawWorkshop(room),
    strokePath(`M250 84Q${engineX + 60} 70 ${engineX} ${GROUND_Y + car.body.beltY}`, RED, 2.5),
    drawRect(156, 50, 104, 64, SLATE, 6),
    drawRect(161, 55, 94, 54, '#14202E', 3),
    strokePath('M168 80h16l6-16 10 30 8-22 5 8h35', '#5EDB94', 2.5),
    drawRow(3, 28, 0, drawRect(168, 100, 22, 3, GLASS, 1.5)),
    drawAt(410, 234, drawToolChest(room.accent)),
    drawAt(18, 84, drawWindow(72, 54)),
    drawAt(CENTER_X, GROUND_Y, drawParkedCar(car, { isHoodOpen: true })),
  );
}

export function drawJackScene(car: Car, room: RoomColors): string {
  const frontHub = drawAt(0, 0, drawBrake(RED), { scale: 0.17 });
  const jack = groupShapes(
    strokePath('M-22-8L-62-34', SLATE, 3),
    strokePath('M-8-8L14-28', RED, 7),
    drawRect(6, -34, 18, 5, SLATE, 2),
    drawRect(-26, -13, 52, 9, RED, 3),
    drawRow(2, 38, 0, drawCircle(-19, -4, 4.5, INK)),
  );
  return groupShapes(
    drawWorkshop(room),
    drawAt(CENTER_X, 80, drawPegboard()),
    drawAt(38, 236, drawTireStack(5)),
    drawAt(412, 236, drawTireStack(3)),
    drawAt(CENTER_X, GROUND_Y - 4, drawShadow(car.body.halfLength)),
    drawAt(CENTER_X, GROUND_Y - 10, drawCar(car, { frontHub }), { rotation: -4 }),
    drawAt(244, 250, jack),
    drawAt(346, 260, drawShadow(24) + drawAt(0, -23, drawWheel(23))),
  );
}

export function drawLightsScene(car: Car): string {
  const { halfLength, beltY } = car.body;
  const beam = groupShapes(
    fillPath('M0-5L180-62V58L0 5z', '#FFF0B030'),
    fillPath('M0-4L180-26V32L0 4z', '#FFF0B055'),
    drawCircle(0, 0, 22, '#FFF6D640'),
    drawSparkle(0, 0, 2.2),
  );
  const litCar = groupShapes(
    drawParkedCar(car),
    drawCircle(4 - halfLength, beltY + 6, 15, '#FF4D5A44'),
    drawAt(halfLength - 12, beltY + 14, beam),
  );
  return drawNightRoad() + drawAt(216, GROUND_Y, litCar, { scale: 0.94 });
}
