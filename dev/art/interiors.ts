import { drawPendantLamp, drawRoom, drawWindow, drawWorkshop, GROUND_Y } from './backdrops';
import { drawParkedCar, drawWheel } from './car';
import { CAR_BODIES } from './carBodies';
import { drawChecklist, drawOil } from './equipment';
import {
  BLUE,
  GOLD,
  NAVY,
  PEARL,
  RED,
  SILVER,
  SLATE,
  TEAL,
  WHITE,
  WINE,
  WOOD,
  ROOMS,
  type RoomColors,
} from './palette';
import { drawCarFront, drawEngine } from './parts';
import {
  drawLift,
  drawMechanic,
  drawOilDrum,
  drawPegboard,
  drawPlant,
  drawTireStack,
  drawToolChest,
  drawWrench,
} from './props';
import {
  CENTER_X,
  drawAt,
  drawRect,
  drawRow,
  drawShadow,
  fillPath,
  groupShapes,
  strokePath,
  type Picture,
} from './svg';

function drawServiceBay(room: RoomColors, liftedColor: string, parkedColor: string): string {
  return groupShapes(
    drawWorkshop(room),
    drawAt(350, 104, drawPegboard()),
    drawAt(210, 230, drawToolChest(room.accent), { scale: 0.7 }),
    drawAt(
      152,
      GROUND_Y,
      drawLift({ body: CAR_BODIES.suv, color: liftedColor }, room.accent, 122),
      { scale: 0.72 },
    ),
    drawAt(116, 252, drawMechanic(NAVY, 'raised', drawWrench(SLATE)), { scale: 0.76 }),
    drawAt(352, 252, drawShadow(62) + drawAt(0, -50, drawCarFront(parkedColor), { scale: 0.52 })),
  );
}

function drawLounge(room: RoomColors, sofaColor: string): string {
  const sofa = groupShapes(
    drawShadow(84),
    drawRow(2, 128, 0, drawRect(-67, -12, 6, 12, WOOD)),
    drawRect(-72, -70, 144, 56, sofaColor, 12),
    drawRow(2, 64, 0, drawRect(-63, -38, 62, 15, '#FFF4', 6)),
    drawRow(
      2,
      144,
      0,
      drawRect(-81, -48, 18, 38, sofaColor, 8) + drawRect(-81, -48, 18, 38, '#0002', 8),
    ),
    drawAt(-44, -50, drawRect(-13, -13, 26, 26, GOLD, 6), { rotation: -12 }),
  );
  const table = groupShapes(
    strokePath('M-14-34l-8 34M14-34l8 34', SLATE, 3),
    drawRect(-32, -39, 64, 6, WOOD, 3),
    drawRect(-8, -52, 14, 13, WHITE, 3),
    strokePath('M6-49q8 3 0 7M-2-57q-4-4 0-8', WHITE, 2),
  );
  return groupShapes(
    drawRoom(room),
    drawRect(116, 58, 218, 102, WHITE, 3),
    drawRect(121, 63, 208, 92, '#5B6778'),
    drawAt(CENTER_X, 152, drawParkedCar({ body: CAR_BODIES.hatchback, color: PEARL }), {
      scale: 0.66,
    }),
    fillPath('M230 63h40l-60 92h-40z', '#FFF2'),
    drawAt(66, 0, drawRow(2, 318, 0, drawPendantLamp())),
    drawAt(384, 112, drawChecklist(WOOD), { scale: 0.28 }),
    drawAt(186, 250, sofa),
    drawAt(322, 252, table),
    drawAt(58, 244, drawPlant(), { scale: 1.5 }),
  );
}

function drawWorkbench(room: RoomColors): string {
  return groupShapes(
    drawRoom(room),
    drawAt(240, 88, drawPegboard(), { scale: 1.45 }),
    drawAt(30, 62, drawWindow(84, 66)),
    drawRect(334, 112, 96, 5, WOOD, 1),
    drawRow(2, 44, 0, drawAt(360, 95, drawOil(room.accent), { scale: 0.18 })),
    drawRow(2, 204, 0, drawRect(136, 184, 8, 62, SLATE)),
    drawAt(298, GROUND_Y, drawToolChest(room.accent), { scale: 0.8 }),
    drawRect(128, 178, 228, 10, WOOD, 2),
    drawAt(192, 152, drawEngine(RED), { scale: 0.28 }),
    drawAt(402, 242, drawOilDrum(GOLD), { scale: 1.15 }),
    drawAt(106, 258, drawMechanic(NAVY, 'forward', drawAt(0, 0, drawWrench(), { rotation: 50 })), {
      scale: 1.35,
    }),
  );
}

function drawTireRack(room: RoomColors): string {
  const shelves = [SILVER, GOLD, PEARL].map((rimColor, index) =>
    drawAt(
      0,
      index * 60,
      drawAt(121, 78, drawRow(5, 52, 0, drawWheel(24, rimColor))) +
        drawRect(88, 102, 274, 6, room.accent),
    ),
  );
  return groupShapes(
    drawRoom(room),
    ...shelves,
    drawRow(2, 274, 0, drawRect(84, 46, 8, 194, SLATE, 2)),
    drawAt(42, 250, drawTireStack(5), { scale: 1.1 }),
    drawAt(400, 260, drawMechanic(NAVY, 'forward'), { isMirrored: true, scale: 1.2 }),
  );
}

export const interiors: Picture[] = [
  { name: 'interior-bay-1', content: drawServiceBay(ROOMS.sky, RED, GOLD) },
  { name: 'interior-bay-2', content: drawServiceBay(ROOMS.sand, TEAL, BLUE) },
  { name: 'interior-lounge-1', content: drawLounge(ROOMS.sand, TEAL) },
  { name: 'interior-lounge-2', content: drawLounge(ROOMS.sage, WINE) },
  { name: 'interior-tools-1', content: drawWorkbench(ROOMS.mint) },
  { name: 'interior-tools-2', content: drawWorkbench(ROOMS.lilac) },
  { name: 'interior-tires-1', content: drawTireRack(ROOMS.mint) },
];
