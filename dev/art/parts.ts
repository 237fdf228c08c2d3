// Car parts, about 180 units across and centred on the origin.
import { drawWheel } from './car';
import { CREAM, GOLD, GREEN, INK, PEARL, RED, SILVER, SLATE, STEEL, WHITE } from './palette';
import { drawTireStack } from './props';
import {
  drawAt,
  drawCircle,
  drawRect,
  drawRing,
  drawRow,
  drawText,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

export function drawTires(color: string): string {
  return groupShapes(
    drawAt(66, 96, drawTireStack(4), { scale: 2.4 }),
    drawRect(72, -33, 30, 24, WHITE, 2),
    drawRect(72, -33, 30, 9, color, 2),
    drawAt(-38, 10, drawWheel(86)),
  );
}

export function drawBrake(color: string): string {
  return groupShapes(
    drawCircle(0, 0, 90, STEEL),
    drawCircle(0, 0, 86, SILVER),
    drawRing(2, fillPath('M0 0L-74-44A86 86 0 0 1-36-78z', '#FFF8')),
    drawRing(
      12,
      drawCircle(0, -76, 2.6, SLATE) +
        drawCircle(6, -65, 2.6, SLATE) +
        drawCircle(11, -54, 2.6, SLATE),
    ),
    drawCircle(0, 0, 44, STEEL),
    drawCircle(0, 0, 39, SLATE),
    drawRing(5, drawCircle(0, -26, 5, SILVER)),
    drawCircle(0, 0, 13, INK),
    strokePath('M52-58A78 78 0 0 1 74 24', color, 42),
    strokePath('M60-58A84 84 0 0 1 82 16', '#FFF5', 5),
    drawCircle(48, -58, 5, '#0005'),
    drawCircle(71, 27, 5, '#0005'),
  );
}

export function drawSuspension(color: string): string {
  const strut = groupShapes(
    drawRow(
      6,
      0,
      16,
      strokePath('M22-54L-22-46', color, 7) + strokePath('M22-54L-22-46', '#0005', 7),
    ),
    drawRect(-4, -94, 8, 90, PEARL, 2),
    drawRect(-12, -24, 24, 100, SLATE, 4),
    drawRect(-8, 48, 4, 24, '#FFF4', 2),
    drawRow(7, 0, 16, strokePath('M-22-62L22-54', color, 8)),
    drawRect(-31, -80, 62, 14, SLATE, 5),
    drawRect(-29, 40, 58, 9, STEEL, 3),
    drawCircle(0, 83, 14, SLATE),
    drawCircle(0, 83, 6, SILVER),
  );
  return drawRow(2, 92, 0, drawAt(-46, 0, strut, { rotation: 14 }));
}

function drawGear(toothCount: number, color: string): string {
  const radius = toothCount * 4.4;
  return groupShapes(
    drawRing(toothCount, fillPath(`M-9 ${3 - radius}l4-15h10l4 15z`, color)),
    drawCircle(0, 0, radius, color),
    drawCircle(0, 0, radius * 0.76, '#0002'),
    drawRing(5, drawCircle(0, radius * 0.52, radius * 0.13, '#0004')),
    drawCircle(0, 0, radius * 0.28, SILVER),
    drawCircle(0, 0, radius * 0.14, INK),
  );
}

export function drawGears(color: string): string {
  return groupShapes(
    drawAt(-50, 22, drawGear(14, '#687485')),
    drawAt(52, -42, drawGear(10, color), { rotation: 14 }),
    drawAt(80, 50, drawGear(8, STEEL), { rotation: 8 }),
  );
}

export function drawExhaust(color: string): string {
  const tip = groupShapes(
    drawRect(82, -24, 42, 22, PEARL, 4),
    drawRect(108, -24, 16, 22, color),
    `<ellipse cx="124" cy="-13" rx="6" ry="11" fill="${INK}"/>`,
  );
  const muffler = groupShapes(
    strokePath('M-120 44h16q12 0 14-22t24-22M50-13h36M50 15h36', '#687485', 15),
    drawRect(-130, 27, 8, 34, SLATE, 3),
    drawRow(2, 0, 28, tip),
    drawRow(2, 74, 0, strokePath('M-39-42v-16h12', SLATE, 5)),
    drawRect(-70, -44, 136, 88, '#AEB7C3', 26),
    fillPath('M-70 16H66q0 28-26 28h-84q-26 0-26-28z', '#0002'),
    drawRect(-54, -30, 104, 11, '#FFFA', 5.5),
    drawRow(2, 74, 0, drawRect(-43, -45, 8, 90, '#687485', 2)),
  );
  return drawAt(0, 12, muffler, { rotation: -10 });
}

export function drawEngine(color: string): string {
  const pulley =
    drawCircle(0, 0, 20, INK) +
    drawCircle(0, 0, 16, SILVER) +
    drawRing(4, drawCircle(0, 9, 2.6, STEEL)) +
    drawCircle(0, 0, 4, SLATE);
  return groupShapes(
    drawRect(-62, 66, 132, 29, SLATE, 8),
    drawRect(-90, -40, 180, 112, STEEL, 10),
    drawRect(-90, 52, 180, 20, '#0002', 8),
    drawRect(48, -88, 24, 14, INK, 3),
    drawRect(-84, -78, 168, 42, color, 14),
    drawRow(4, 36, 0, drawRect(-65, -67, 22, 15, '#0005', 4)),
    drawRect(-96, -42, 192, 9, SLATE, 4),
    strokePath(
      'M-6-20v30q0 26 30 26h80M20-20v30q0 26 26 26M46-20v30q0 26 26 26M72-20v30q0 26 26 26',
      '#C9A27A',
      13,
    ),
    drawRect(104, 22, 9, 28, SLATE, 3),
    strokePath('M-79-18L-115 30M-103 60l48 10M-44-10l12 60', INK, 4),
    drawAt(-62, -8, pulley),
    drawAt(-100, 42, pulley),
    drawAt(-50, 52, pulley),
  );
}

export function drawBattery(color: string): string {
  return groupShapes(
    strokePath('M-56-52q-6-50-60-34', RED, 7),
    strokePath('M56-52q6-50 60-34', INK, 7),
    drawRect(-68, -56, 24, 22, RED, 4),
    drawRect(44, -56, 24, 22, INK, 4),
    drawRect(-88, -24, 176, 120, PEARL, 8),
    drawRect(-88, 4, 176, 68, color),
    drawRect(62, -24, 26, 120, '#0001', 8),
    drawRect(-94, -38, 188, 26, SLATE, 6),
    drawRow(4, 18, 0, drawRect(-33, -43, 12, 6, STEEL, 2)),
    fillPath('M7 11L-17 43H-3l-4 22 24-32H3z', WHITE),
    strokePath('M-66 38h20M-56 28v20M46 38h20', WHITE, 5),
  );
}

export function drawCarFront(color: string): string {
  const half = groupShapes(
    drawRect(66, 56, 32, 40, INK, 7),
    drawRect(88, -34, 26, 15, color, 7),
    fillPath('M-1-82h48q16 0 22 12l20 46q15 10 15 32v56q0 14-14 14H-1z', color),
    fillPath('M-1-73h46q11 0 15 9l16 38H-1z', '#2A3C50'),
    fillPath('M-1-20h62L44 8H-1z', '#FFF2'),
    fillPath('M-1 16h38l-6 16H-1zM-1 48h50l10 22H-1z', INK),
    drawCircle(72, 14, 40, '#FFF6D640'),
    fillPath('M44 14L96-2q4 22-8 26l-40 5z', SLATE),
    drawCircle(72, 14, 24, '#FFF6D655'),
    drawCircle(83, 13, 9, WHITE),
    drawCircle(63, 18, 7, CREAM),
    drawRect(72, 52, 20, 7, GOLD, 3.5),
  );
  return groupShapes(
    half,
    drawAt(0, 0, half, { isMirrored: true }),
    fillPath('M-18-73H4l-30 47h-22z', '#FFF2'),
    drawRect(-20, 42, 40, 20, WHITE, 2),
    drawText(0, 56, '12-34', { size: 11, color: GREEN }),
  );
}
