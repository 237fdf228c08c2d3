import { drawStage, GROUND_Y } from './backdrops';
import { drawParkedCar, drawWheel } from './car';
import { CAR_BODIES } from './carBodies';
import { drawOil } from './equipment';
import {
  BLUE,
  GOLD,
  INK,
  NAVY,
  PEARL,
  RED,
  SILVER,
  SLATE,
  STEEL,
  WHITE,
  WINE,
  ROOMS,
} from './palette';
import { drawSuspension } from './parts';
import { drawCheckBadge, drawSparkle } from './props';
import {
  CENTER_X,
  drawAt,
  drawCircle,
  drawRect,
  drawRing,
  drawRow,
  drawText,
  fillPath,
  groupShapes,
  strokePath,
  type Picture,
} from './svg';

function drawInspectionCover(): string {
  return groupShapes(
    drawStage(ROOMS.sage),
    drawRect(190, 56, 160, 150, WHITE, 10),
    fillPath('M190 90V66q0-10 10-10H340q10 0 10 10v24z', WINE),
    drawRow(2, 92, 0, drawRect(220, 46, 8, 22, SLATE, 4)),
    drawRow(4, 0, 25, drawRow(5, 28, 0, drawRect(205, 102, 18, 15, '#E4E7EA', 3))),
    drawAt(326, 135, drawCheckBadge()),
    drawAt(196, GROUND_Y, drawParkedCar({ body: CAR_BODIES.liftback, color: BLUE }), {
      scale: 0.82,
    }),
  );
}

function drawEstimateCover(): string {
  const sheet = groupShapes(
    drawRect(-72, -94, 144, 188, WHITE, 6),
    drawRect(-54, -74, 62, 10, WINE, 5),
    drawRow(
      4,
      0,
      22,
      drawRect(-54, -44, 66, 7, SILVER, 3.5) + drawRect(28, -44, 26, 7, STEEL, 3.5),
    ),
    drawRect(-54, 42, 108, 2, SLATE),
    drawText(-4, 73, '¥24,200', { size: 23, color: WINE }),
  );
  return groupShapes(
    drawStage(ROOMS.rose),
    drawAt(186, 148, sheet, { rotation: -5 }),
    drawRect(260, 118, 92, 128, SLATE, 10),
    drawRect(270, 129, 72, 26, '#CFE5D2', 4),
    drawRow(3, 0, 25, drawRow(3, 26, 0, drawRect(270, 166, 20, 19, PEARL, 5))),
    drawRect(322, 216, 20, 19, GOLD, 5),
  );
}

function drawWinterCover(): string {
  const fir =
    fillPath('M0-96l24 40h-11l21 34H4V0h-8v-22h-30l21-34h-11z', '#3F7468') +
    fillPath('M0-96l15 25-10-3-5 7-6-7-9 3z', WHITE);
  const snowflake = drawRing(6, strokePath('M0 0v-26M-7-22l7 7 7-7', WHITE, 3));
  return groupShapes(
    drawRect(0, 0, 450, 300, '#A9C8E6'),
    fillPath('M0 170L96 84l70 66 60-36 50 30 70-66 104 96v60H0z', '#D6E5F4'),
    drawAt(44, 226, drawRow(2, 364, 0, fir)),
    fillPath('M0 220q120-14 230 0t220-4v84H0z', '#F7FAFD'),
    drawAt(CENTER_X, 74, snowflake),
    drawRow(2, 34, 34, drawRow(6, 78, 3, drawCircle(16, 22, 2.6, WHITE))),
    drawAt(CENTER_X, GROUND_Y, drawParkedCar({ body: CAR_BODIES.suv, color: RED }), {
      scale: 0.92,
    }),
  );
}

function drawPartsCover(): string {
  return groupShapes(
    drawStage(ROOMS.lilac),
    drawAt(184, 126, drawWheel(60)),
    drawAt(282, 122, drawSuspension(RED), { scale: 0.62 }),
    drawRect(126, 152, 198, 94, '#D3A26B', 3),
    fillPath('M126 152H324l18 32H108z', '#E5BA87'),
    drawRect(256, 202, 54, 30, WHITE, 2),
    drawRow(2, 0, 9, drawRect(263, 210, 38, 4, STEEL, 2)),
    drawRow(2, 16, 0, strokePath('M148 230v-20m-5 6l5-6 5 6', '#7A5630', 2.5)),
    drawSparkle(104, 88, 1.4),
  );
}

function drawWarningLightsCover(): string {
  const gauge = groupShapes(
    drawCircle(0, 0, 66, STEEL),
    drawCircle(0, 0, 63, '#14202E'),
    drawRing(12, strokePath('M0-56v8', WHITE, 2.5)),
    fillPath('M0 0l40 46a61 61 0 0 1-80 0z', '#14202E'),
    strokePath('M0 0l-34-30', RED, 4),
    drawCircle(0, 0, 8, STEEL),
  );
  return groupShapes(
    drawRect(0, 0, 450, 300, '#46556F'),
    fillPath('M18 170Q18 52 140 52H310q122 0 122 118 0 76-60 76H78q-60 0-60-76z', INK),
    drawAt(104, 156, drawRow(2, 242, 0, gauge)),
    drawCircle(CENTER_X, 122, 44, '#E9B93A22'),
    strokePath('M225 94l28 48h-56zM225 112v13m0 9v.1', GOLD, 5.5),
    strokePath('M203 186h44v28h-44zM210 181h6M234 181h6M210 200h8M232 200h8m-4-4v8', '#FF5D68', 3),
  );
}

export const articleCovers: Picture[] = [
  { name: 'cover-inspection', content: drawInspectionCover() },
  { name: 'cover-winter-tires', content: drawWinterCover() },
  { name: 'cover-estimates', content: drawEstimateCover() },
  {
    name: 'cover-engine-oil',
    content: drawStage(ROOMS.mint) + drawAt(CENTER_X, 150, drawOil(NAVY)),
  },
  { name: 'cover-warning-lights', content: drawWarningLightsCover() },
  { name: 'cover-own-parts', content: drawPartsCover() },
];
