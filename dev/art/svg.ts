/** A scene is drawn on 450 × 300 units. Crops keep x 75 to 375 and y 38 to 262. */
export const SCENE_SIZE = { width: 450, height: 300 };
export const CENTER_X = SCENE_SIZE.width / 2;

export interface Picture {
  name: string;
  content: string;
  size?: { width: number; height: number };
}

interface Transform {
  scale?: number;
  rotation?: number;
  isMirrored?: boolean;
}

interface TextStyle {
  size: number;
  color: string;
  weight?: number;
  anchor?: 'start' | 'middle';
}

/** Moves the origin of `content` to (x, y). */
export function drawAt(x: number, y: number, content: string, transform: Transform = {}): string {
  const { scale = 1, rotation = 0, isMirrored = false } = transform;
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})">${content}</g>`;
}

/** Draws `count` copies of `content`, each offset from the previous one by (stepX, stepY). */
export function drawRow(count: number, stepX: number, stepY: number, content: string): string {
  return Array.from({ length: count }, (_, index) =>
    drawAt(index * stepX, index * stepY, content),
  ).join('');
}

/** Draws `count` copies of `content`, rotated evenly around the origin. */
export function drawRing(count: number, content: string): string {
  return Array.from({ length: count }, (_, index) =>
    drawAt(0, 0, content, { rotation: (index * 360) / count }),
  ).join('');
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function fillPath(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function strokePath(path: string, color: string, width = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(x: number, y: number, text: string, style: TextStyle): string {
  const { size, color, weight = 800, anchor = 'middle' } = style;
  return `<text x="${x}" y="${y}" font-family="Inter, 'Noto Sans CJK JP', sans-serif" font-size="${size}" font-weight="${weight}" text-anchor="${anchor}" fill="${color}">${text.replaceAll('&', '&amp;')}</text>`;
}

/** Joins shapes, back to front. */
export function groupShapes(...shapes: string[]): string {
  return shapes.join('');
}

export function clipShapes(path: string, ...shapes: string[]): string {
  return `<g style="clip-path: path('${path}') view-box">${shapes.join('')}</g>`;
}

export function drawShadow(radius: number): string {
  return `<ellipse rx="${radius}" ry="5" fill="#0003"/>`;
}
