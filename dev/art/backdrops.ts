import { CREAM, GLASS, type RoomColors, SLATE, WHITE } from './palette';
import {
  CENTER_X,
  drawAt,
  drawCircle,
  drawRect,
  drawRow,
  drawShadow,
  fillPath,
  groupShapes,
  strokePath,
} from './svg';

/** The y at which objects in the foreground stand. */
export const GROUND_Y = 246;
/** The y at which the back wall meets the floor. */
const WALL_Y = 222;

export function drawPendantLamp(): string {
  return groupShapes(
    fillPath(`M-13 44h26L84 ${WALL_Y}H-84z`, '#FFFFFF30'),
    strokePath('M0 0v32', SLATE, 1.5),
    drawCircle(0, 44, 5, CREAM),
    fillPath('M-15 44a15 14 0 0 1 30 0z', SLATE),
  );
}

export function drawWindow(width: number, height: number): string {
  return groupShapes(
    drawRect(-3, -3, width + 6, height + 6, WHITE, 2),
    drawRect(0, 0, width, height, GLASS),
    fillPath(
      `M${width * 0.5} 0h${width * 0.25}L${width * 0.35} ${height}H${width * 0.1}z`,
      '#FFF5',
    ),
    drawRect(width / 2 - 1.2, 0, 2.4, height, WHITE),
  );
}

export function drawRoom({ wall, floor }: RoomColors): string {
  return groupShapes(
    drawRect(0, 0, 450, 300, wall),
    drawRect(0, 168, 450, 54, '#0000000D'),
    drawRect(0, WALL_Y, 450, 78, floor),
    drawRect(0, WALL_Y, 450, 3, '#0001'),
  );
}

export function drawWorkshop(room: RoomColors): string {
  return groupShapes(
    drawRoom(room),
    drawAt(120, 0, drawRow(2, 210, 0, drawPendantLamp())),
    fillPath('M62 232h5L22 284H428L383 232h5l52 56H10z', '#FFF6'),
  );
}

export function drawDarkStudio(): string {
  return groupShapes(
    drawRect(0, 0, 450, 300, '#2B3850'),
    drawCircle(CENTER_X, 210, 175, '#FFFFFF0D'),
    drawCircle(CENTER_X, 210, 125, '#FFFFFF0D'),
    drawRect(0, WALL_Y, 450, 78, '#46556F'),
  );
}

/** A plain wall with a halo, for one large object. */
export function drawStage({ wall, floor }: RoomColors): string {
  return groupShapes(
    drawRect(0, 0, 450, 300, wall),
    drawCircle(CENTER_X, 150, 176, '#FFFFFF2B'),
    drawCircle(CENTER_X, 150, 124, '#FFFFFF47'),
    drawRect(0, 232, 450, 68, floor),
    drawAt(CENTER_X, GROUND_Y, drawShadow(112)),
  );
}
