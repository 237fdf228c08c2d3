import { CREAM, PEARL, SILVER, WHITE } from './palette';
import { drawAt, drawCircle, drawRect, drawRow, fillPath, groupShapes } from './svg';

export const SKIES = {
  clear: '#C6E2F5',
  morning: '#FBE6CB',
  haze: '#DDE2F4',
  spring: '#D3EEEA',
  sunset: '#F8CDB9',
  night: '#34436B',
};

export function drawSky(color: string): string {
  const cloud = fillPath(
    'M0 0a7 7 0 0 1 0-14h12a11 11 0 0 1 20-5 9 9 0 0 1 14 5h12A7 7 0 0 1 58 0z',
    '#FFFC',
  );
  const details =
    color === SKIES.night
      ? groupShapes(
          drawCircle(352, 30, 12, CREAM),
          drawCircle(358, 26, 11, color),
          drawRow(4, 84, 5, drawCircle(40, 16, 1.2, CREAM)),
        )
      : drawAt(96, 40, cloud, { scale: 0.9 }) + drawAt(300, 30, cloud, { scale: 0.65 });
  return drawRect(0, 0, 450, 300, color) + details;
}

export function drawTree(color = '#5F9A68'): string {
  return groupShapes(
    drawRect(-3, -44, 6, 44, '#6D5440'),
    drawCircle(0, -66, 24, color),
    drawCircle(13, -50, 17, color),
    drawCircle(-14, -49, 16, color),
    drawCircle(-14, -49, 16, '#FFF3'),
  );
}

export function drawSkyline(): string {
  const windows = drawRow(6, 0, 16, drawRow(2, 13, 0, drawRect(0, 0, 7, 8, '#FFF6')));
  return groupShapes(
    fillPath('M0 120h30V96h44v40h290V84h34v36h52v120H0z', '#5A6C8524'),
    fillPath('M0 70h38v170H0zM408 52h42v188h-42z', '#5A6C8544'),
    drawAt(9, 80, windows),
    drawAt(419, 62, windows),
  );
}

export function drawHills(): string {
  return (
    fillPath('M0 130q50-50 120-10t190-10 140 6V240H0z', '#6E9A9450') +
    fillPath('M0 176q70-36 190 0t260-14V240H0z', '#8DB88B')
  );
}

export function drawCountryRoad(): string {
  return groupShapes(
    drawSky(SKIES.clear),
    fillPath('M90 190Q200 130 246 58h34Q326 130 440 190z', '#8CA3C4'),
    fillPath('M246 58h34q11 18 27 35l-20-7-10 12-14-12-15 12-8-12-21 7q16-17 27-35z', WHITE),
    fillPath('M0 166q80-30 190 6t260-12V230H0z', '#8DB88B'),
    drawRow(8, 60, 0, drawRect(14, 200, 4, 24, SILVER)),
    drawRect(0, 198, 450, 9, PEARL),
    drawRect(0, 222, 450, 78, '#7A828F'),
    drawRow(5, 100, 0, drawRect(0, 272, 56, 4, '#FFFB')),
  );
}

export function drawNightRoad(): string {
  const tower =
    drawRect(0, 0, 44, 150, '#26324F') +
    drawRow(5, 0, 20, drawRow(2, 16, 0, drawRect(10, 12, 8, 8, '#FFE9A866')));
  return groupShapes(
    drawSky(SKIES.night),
    ...[110, 84, 118, 72, 104, 88, 122].map((roofY, index) => drawAt(8 + index * 64, roofY, tower)),
    drawRect(0, 222, 450, 78, '#46556F'),
    drawRow(5, 100, 0, drawRect(0, 272, 56, 4, '#FFF5')),
  );
}
