// Workshop furnishings. The origin of a standing object is the middle of its base.
import { drawCar, type Car } from './car';
import { GREEN, INK, ORANGE, PEARL, RED, SILVER, SLATE, STEEL, WHITE } from './palette';
import {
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

const SKIN = '#EDBE9A';
const ARM_POSES = {
  raised: { path: 'M3-78l14-10 5-15', handX: 23, handY: -107 },
  forward: { path: 'M2-78l9 14 15-4', handX: 30, handY: -69 },
};

/** A mechanic who faces right. `tool` is drawn with its origin in the hand. */
export function drawMechanic(color: string, pose: keyof typeof ARM_POSES, tool = ''): string {
  const arm = ARM_POSES[pose];
  return groupShapes(
    drawShadow(20),
    strokePath('M-4-48l-4 42M5-48l3 22-1 20', color, 10),
    strokePath('M-4-48l-4 42', '#0002', 10),
    fillPath('M-14 0v-6h10l6 6zM2 0v-6h10l7 6z', INK),
    drawRect(-3, -91, 7, 10, SKIN),
    drawRect(-11, -85, 22, 42, color, 8),
    drawRect(-11, -54, 22, 3, '#0004'),
    drawCircle(0, -96, 8.5, '#3B2D29'),
    drawCircle(2.5, -95, 7.5, SKIN),
    fillPath('M-9-98a9 9 0 0 1 18-2l8 2v1z', color),
    strokePath(arm.path, color, 8),
    strokePath(arm.path, '#FFF3', 8),
    drawAt(arm.handX, arm.handY, tool + drawCircle(0, 0, 4, WHITE)),
  );
}

export function drawWrench(color = STEEL): string {
  return strokePath('M0 8v-20', color, 4) + fillPath('M-2.5-22v6h5v-6a6.5 6.5 0 1 1-5 0z', color);
}

export function drawToolChest(color: string): string {
  return groupShapes(
    drawShadow(30),
    drawRow(2, 36, 0, drawCircle(-18, -4, 4, INK)),
    drawRect(-26, -66, 52, 60, color, 3),
    drawRect(-28, -69, 56, 5, SLATE, 2),
    drawRow(
      4,
      0,
      13,
      drawRect(-22, -60, 44, 11, '#0002', 1.5) + drawRect(-13, -57, 26, 2, '#FFFC', 1),
    ),
  );
}

export function drawPegboard(): string {
  const screwdriver = strokePath('M0 0v16', SILVER, 2) + drawRect(-3, -14, 6, 16, RED, 3);
  return groupShapes(
    drawRect(-48, -28, 96, 56, SLATE, 4),
    ...[0.8, 0.95, 1.1, 1.25].map((scale, index) =>
      drawAt(-37 + index * 15, 3 + index * 2, drawWrench(SILVER), { scale }),
    ),
    drawAt(26, -3, drawRow(2, 12, 0, screwdriver)),
  );
}

export function drawTireStack(count: number): string {
  const tire =
    drawRect(-23, -14, 46, 13.5, '#272B33', 5) +
    drawRow(6, 6.4, 0, strokePath('M-17-11l2 4-2 4', '#4A515D', 1.2));
  return drawRow(count, 0, -14, tire);
}

export function drawOilDrum(color: string): string {
  return groupShapes(
    drawShadow(24),
    drawRect(-19, -56, 38, 56, color, 2),
    drawRect(-19, -38, 38, 20, PEARL),
    drawRect(9, -56, 10, 56, '#0002'),
    drawRow(4, 0, 18.3, drawRect(-20.5, -57, 41, 2.6, SLATE, 1.3)),
    drawText(0, -24, 'OIL', { size: 11, color: SLATE }),
  );
}

export function drawPlant(): string {
  const leaf = 'M0 0q-11-22 0-44 11 22 0 44z';
  return groupShapes(
    ...[-38, 38, -16, 18, 0].map((rotation, index) =>
      drawAt(0, -18, fillPath(leaf, index % 4 < 2 ? '#4F8B5F' : '#6FA977'), { rotation }),
    ),
    fillPath('M-12-22h24l-3 22H-9z', '#C7764E'),
  );
}

export function drawCone(): string {
  return (
    fillPath('M-2-26h4L9-2H-9z', ORANGE) +
    fillPath('M-4.5-17h9l2 7h-13z', WHITE) +
    drawRect(-12, -3, 24, 3, SLATE, 1)
  );
}

export function drawSparkle(x: number, y: number, scale = 1, color = WHITE): string {
  return drawAt(x, y, fillPath('M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10z', color), { scale });
}

export function drawCheckBadge(): string {
  return drawCircle(0, 0, 20, GREEN) + strokePath('M-9 0l6 7L9-7', WHITE, 4.5);
}

/** A two-post lift that holds `car` at `elevation` above the floor. */
export function drawLift(car: Car, color: string, elevation: number): string {
  const postHeight = elevation + 100;
  const post = groupShapes(
    drawRect(-7, -postHeight, 14, postHeight, color, 2),
    drawRect(-1.5, 8 - postHeight, 3, postHeight - 16, '#0003'),
    drawRect(-10, -elevation - 12, 20, 28, SLATE, 2),
    drawRect(-15, -5, 30, 5, SLATE, 1),
  );
  return groupShapes(
    drawShadow(140),
    drawRect(-158, -elevation, 316, 8, color),
    drawRect(-158, 5 - elevation, 316, 3, '#0003'),
    drawAt(-158, 0, drawRow(2, 316, 0, post)),
    drawAt(0, -elevation, drawCar(car)),
  );
}
