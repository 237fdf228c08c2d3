// Shop buildings. Each stands on STREET_Y and keeps its sign inside the square crop.
import { drawWindow } from './backdrops';
import { drawParkedCar, drawWheel, type Car } from './car';
import {
  BLUE,
  CREAM,
  GLASS,
  GOLD,
  GREEN,
  INK,
  PEARL,
  RED,
  SILVER,
  SLATE,
  STEEL,
  WHITE,
  WOOD,
} from './palette';
import { drawCarFront } from './parts';
import { drawLift, drawMechanic, drawPegboard, drawPlant, drawToolChest } from './props';
import {
  CENTER_X,
  drawAt,
  drawCircle,
  drawRect,
  drawRow,
  drawText,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

export const STREET_Y = 240;
const SIGN_TEXT_WIDTH = 250;

export interface Facade {
  sign: string;
  color: string;
  car: Car;
}

function drawSignText(sign: string, centerY: number, color = WHITE): string {
  // A Latin capital is about two thirds as wide as a Japanese character.
  const widthInEm = [...sign].reduce((sum, character) => sum + (character <= 'z' ? 0.68 : 1), 0);
  const size = Math.min(26, SIGN_TEXT_WIDTH / widthInEm);
  return drawText(CENTER_X, centerY + size * 0.37, sign, { size, color });
}

function drawOpenBay(x: number, y: number, width: number): string {
  const height = STREET_Y - y;
  const bay = groupShapes(
    drawRect(0, 0, width, height, '#4A5463'),
    fillPath(`M${width * 0.3} 16h${width * 0.4}L${width} ${height}H0z`, '#FFF3C426'),
    drawRect(width * 0.3, 14, width * 0.4, 3, CREAM),
    drawRect(0, 0, width, 12, '#BCC4CE'),
    drawRow(2, 0, 4, drawRect(0, 4, width, 1, STEEL)),
  );
  return drawAt(x, y, bay);
}

export function drawGarage({ sign, color, car }: Facade): string {
  return groupShapes(
    drawRect(58, 80, 334, 160, '#F6F1E8'),
    drawRect(58, 114, 334, 6, '#0002'),
    drawRect(50, 66, 350, 46, color, 3),
    drawRect(50, 109, 350, 5, GOLD),
    drawSignText(sign, 88),
    drawOpenBay(76, 126, 218),
    drawAt(185, STREET_Y, drawLift(car, GOLD, 34), { scale: 0.61 }),
    drawAt(310, 150, drawWindow(66, 88)),
    fillPath('M304 128h78l6 20h-90z', WHITE),
    drawRow(4, 22, 0, fillPath('M304 128h11l1 20h-14z', color)),
    drawAt(326, 250, drawMechanic(color, 'raised'), { scale: 0.64 }),
  );
}

export function drawGabledWorkshop({ sign, color, car }: Facade): string {
  return groupShapes(
    fillPath('M62 240V88L225 44 388 88V240z', '#E4E7EA'),
    drawRow(23, 14, 0, drawRect(70, 90, 1.5, 150, '#0001')),
    strokePath('M52 90L225 43 398 90', color, 9),
    drawCircle(CENTER_X, 66, 8, STEEL),
    drawRect(62, 212, 326, 28, '#0002'),
    drawRect(88, 86, 274, 42, color, 4),
    drawSignText(sign, 107),
    drawOpenBay(138, 138, 232),
    drawAt(330, 180, drawPegboard(), { scale: 0.55 }),
    drawAt(348, STREET_Y, drawToolChest(RED), { scale: 0.55 }),
    drawAt(82, 158, drawWindow(40, 80)),
    drawRect(74, 146, 56, 7, color, 2),
    drawAt(236, 252, drawParkedCar(car), { scale: 0.7 }),
  );
}

export function drawTwinBay({ sign, color, car }: Facade): string {
  return groupShapes(
    drawRect(54, 70, 342, 170, color),
    drawRect(48, 62, 354, 10, SLATE, 2),
    drawRect(54, 220, 342, 20, '#0003'),
    drawRect(86, 80, 278, 42, WHITE, 21),
    drawSignText(sign, 101, color),
    drawOpenBay(82, 132, 134),
    drawOpenBay(234, 132, 134),
    drawAt(149, 203, drawCarFront(car.color), { scale: 0.44 }),
    drawRow(2, 50, 0, drawRect(272, 220, 8, 20, STEEL)),
    drawRect(254, 218, 94, 5, GOLD),
    drawAt(301, 184, drawCarFront(SILVER), { scale: 0.36 }),
    drawAt(222, 254, drawMechanic(GLASS, 'raised'), { scale: 0.66 }),
  );
}

export function drawShowroom({ sign, color, car }: Facade): string {
  return groupShapes(
    drawRect(56, 68, 338, 172, color),
    drawRect(48, 62, 354, 8, PEARL, 1),
    drawSignText(sign, 95, CREAM),
    drawRect(72, 120, 244, 120, '#FBEBC8'),
    drawRow(
      3,
      80,
      0,
      fillPath('M106 120h12l30 120H76z', '#FFF8') + drawRect(104, 120, 16, 4, SLATE),
    ),
    drawAt(114, 146, drawRow(5, 40, 0, drawWheel(12))),
    drawAt(194, 238, drawParkedCar(car), { scale: 0.66 }),
    fillPath('M230 120h40l-70 120h-40z', '#FFF3'),
    drawRect(326, 120, 56, 120, WOOD),
    drawRow(6, 9, 0, drawRect(331, 120, 2, 120, '#0002')),
    drawAt(352, 246, drawPlant(), { scale: 0.9 }),
  );
}

export function drawTownhouse({ sign, color, car }: Facade): string {
  return groupShapes(
    drawRect(70, 44, 310, 196, '#EBD9BD'),
    fillPath('M78 22H372l22 26H56z', '#566072'),
    drawRow(21, 15, 0, drawRect(74, 27, 2, 21, '#0002')),
    drawAt(100, 58, drawRow(3, 94, 0, drawWindow(62, 24))),
    drawRect(70, 196, 310, 44, '#9C6F4A'),
    drawRect(82, 92, 286, 42, color, 3),
    drawRect(86, 96, 278, 34, '#FFFBF0', 2),
    drawSignText(sign, 113, color),
    drawOpenBay(88, 142, 218),
    drawAt(197, 244, drawParkedCar(car), { scale: 0.68 }),
    drawAt(322, 170, drawVendingMachine()),
  );
}

function drawVendingMachine(): string {
  return groupShapes(
    drawRect(0, 0, 42, 74, RED, 3),
    drawRect(4, 5, 34, 36, PEARL, 2),
    ...[BLUE, GOLD, GREEN].map((color, index) =>
      drawRow(4, 8, 0, drawRect(7, 8 + index * 11, 4.5, 8, color, 1)),
    ),
    drawRect(7, 57, 28, 8, INK, 2),
  );
}
