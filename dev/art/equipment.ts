// Tools, supplies and electronics, about 180 units across and centred on the origin.
import { CREAM, GLASS, INK, PEARL, RED, SILVER, SLATE, STEEL, WHITE, WINE } from './palette';
import { drawCheckBadge, drawSparkle } from './props';
import {
  clipShapes,
  drawAt,
  drawCircle,
  drawRect,
  drawRow,
  drawText,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

const AMBER = '#E9A21F';

export function drawOilDrop(): string {
  return (
    fillPath('M0-30C8-16 20-6 20 8a20 20 0 0 1-40 0C-20-6-8-16 0-30z', AMBER) +
    strokePath('M-12 8q0 10 9 12', '#FFFA', 3)
  );
}

export function drawOil(color: string): string {
  const bottle = groupShapes(
    drawRect(-50, -92, 36, 20, SLATE, 4),
    `<path fill-rule="evenodd" fill="${color}" d="M-52-74h56q14 0 26 12l24 26q8 8 8 22v98q0 12-12 12H-54q-12 0-12-12V-44zM2-56q-8 0-4 8l28 28q14 6 14-8L16-52q-5-4-14-4z"/>`,
    drawRect(-59, -38, 6, 120, '#FFF4', 3),
    drawRect(-44, -4, 88, 82, WHITE, 8),
    drawAt(0, 24, drawOilDrop(), { scale: 0.65 }),
    drawText(0, 66, '0W-20', { size: 20, color: SLATE }),
  );
  return groupShapes(
    drawAt(-38, 0, bottle),
    drawRect(42, 26, 62, 66, SLATE, 12),
    drawRow(5, 11, 0, drawRect(49, 32, 4, 16, '#FFF3', 2)),
    drawRect(42, 56, 62, 18, color),
    drawRect(39, 86, 68, 10, SILVER, 3),
    drawAt(74, -30, drawOilDrop(), { scale: 1.15 }),
  );
}

export function drawChecklist(color: string): string {
  const row =
    drawAt(-38, -40, drawCheckBadge(), { scale: 0.48 }) +
    drawRect(-20, -47, 66, 6, STEEL, 3) +
    drawRect(-20, -37, 42, 5, SILVER, 2.5);
  return groupShapes(
    drawRect(-70, -84, 140, 180, color, 10),
    drawRect(-60, -72, 120, 158, WHITE, 4),
    drawRect(-28, -92, 56, 26, SLATE, 7),
    drawCircle(0, -82, 4, SILVER),
    drawRow(4, 0, 33, row),
  );
}

/** The origin is the grip, and the spray points right. */
export function drawSprayGun(color: string): string {
  return groupShapes(
    fillPath('M62-36L170-78q16 42 0 84z', `${color}38`),
    fillPath('M62-36L150-56q7 20 0 40z', `${color}66`),
    strokePath('M22-28q2 22-6 34', SLATE, 5),
    strokePath('M0-30L-10 26', STEEL, 19),
    strokePath('M20-44l-4-16', SLATE, 8),
    drawAt(
      15,
      -58,
      fillPath('M-20-46h40l-4 36L4 0h-8l-12-10z', color) + drawRect(-23, -52, 46, 9, SLATE, 3),
      { rotation: -14 },
    ),
    drawRect(-26, -42, 14, 12, SLATE, 3),
    drawRect(-16, -48, 66, 24, STEEL, 8),
    drawRect(-8, -44, 48, 4, '#FFF7', 2),
    drawRect(46, -50, 15, 28, SLATE, 4),
  );
}

export function drawPaintKit(color: string): string {
  const can =
    drawRect(0, 50, 44, 46, PEARL, 3) +
    drawRect(0, 62, 44, 24, color) +
    drawRect(-2, 47, 48, 6, STEEL, 2);
  return groupShapes(
    strokePath('M-74 44q-10 50 30 48t50 0', SLATE, 6),
    drawAt(-62, 18, drawSprayGun(color)),
    drawAt(6, 0, drawRow(2, 52, 0, can)),
  );
}

export function drawPolisher(color: string): string {
  return groupShapes(
    fillPath('M-225 70Q-40 6 225 52V150H-225z', color),
    fillPath('M-225 118Q-40 56 225 100V150H-225z', '#0002'),
    strokePath('M-170 72Q-20 36 170 60', '#FFF6', 6),
    strokePath('M112-30q60 0 114-70', INK, 5),
    drawRect(-96, 20, 116, 22, CREAM, 10),
    drawRect(-88, 11, 100, 11, INK, 4),
    drawRect(-50, -12, 24, 24, STEEL),
    strokePath('M-56-40q-22-44 14-44t20 40', INK, 9),
    drawRect(-68, -54, 64, 48, STEEL, 16),
    drawRect(-22, -56, 92, 48, SLATE, 14),
    drawRect(58, -45, 58, 28, INK, 12),
    drawRow(4, 11, 0, drawRect(-4, -44, 5, 24, color, 2.5)),
    drawSparkle(-116, -8, 1.8),
    drawSparkle(66, 22, 1.5),
    drawSparkle(102, 70, 1.1),
  );
}

export function drawNavigation(color: string): string {
  const map = clipShapes(
    'M-100-74h200V42H-100z',
    drawRect(-100, -74, 200, 116, '#E9EDE4'),
    fillPath('M-96-70h50v34h-50zM26 4h40v34H26z', '#BEDDB4'),
    strokePath('M70-80q-6 60 40 96', GLASS, 20),
    strokePath('M-100-28H100M-100 16H14M-38-74V42M14-74V42M-38-54H100', WHITE, 8),
    strokePath('M-38 26v-54h52v-26h34', color, 6),
    drawCircle(-38, 22, 12, WHITE),
    fillPath('M-38 13l7 16-7-4-7 4z', color),
    drawCircle(48, -54, 8, WINE),
    drawCircle(48, -54, 3, WHITE),
  );
  return groupShapes(
    fillPath('M-225-6Q0-44 225-6V150H-225z', '#4B5463'),
    drawRect(-225, 62, 450, 88, SLATE),
    drawRect(-225, 58, 450, 4, STEEL),
    drawRect(-110, -84, 220, 136, INK, 12),
    map,
    drawRow(
      2,
      120,
      0,
      drawRect(-100, 74, 80, 28, INK, 7) + drawRow(3, 0, 7, drawRect(-94, 80, 68, 2, STEEL)),
    ),
    strokePath('M0 81l8 14H-8z', RED, 2.5),
    `<circle cx="222" cy="46" r="76" fill="none" stroke="${INK}" stroke-width="17"/>`,
    strokePath('M152 50h74', INK, 24),
  );
}

export function drawTollUnit(color: string): string {
  const card = groupShapes(
    drawRect(-68, -44, 136, 88, color, 9),
    drawRect(-52, -18, 24, 19, CREAM, 4),
    drawText(20, 2, 'ETC', { size: 30, color: WHITE }),
  );
  return groupShapes(
    drawAt(-8, -6, card, { rotation: -9 }),
    drawRect(-104, 30, 208, 66, SLATE, 12),
    drawRect(-84, 44, 168, 7, INK, 3.5),
    drawCircle(-76, 73, 6, '#5EDB94'),
    drawRow(3, 28, 0, drawRect(8, 68, 20, 11, STEEL, 4)),
    strokePath('M76-54q14 2 16 16M78-70q28 3 30 30M80-86q42 4 44 44', SLATE, 6),
  );
}
