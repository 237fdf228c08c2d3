export const INK = '#1F232B';
export const SLATE = '#3A424F';
export const STEEL = '#8F99A7';
export const SILVER = '#D5DAE1';
export const WHITE = '#FFFFFF';
export const CREAM = '#FFF6D6';
export const GLASS = '#A9CFE6';
export const RED = '#D0343F';
export const WINE = '#921E3A';
export const ORANGE = '#E8792E';
export const GOLD = '#E9B93A';
export const GREEN = '#2F8F5B';
export const TEAL = '#23949B';
export const BLUE = '#3578C8';
export const NAVY = '#24466B';
export const PEARL = '#F3F4F6';
export const WOOD = '#B98552';

export const CAR_COLORS = [BLUE, PEARL, RED, GOLD, TEAL, ORANGE, '#5F8F63'];
export const ACCENT_COLORS = [RED, BLUE, GOLD, TEAL, ORANGE];

export interface RoomColors {
  wall: string;
  floor: string;
  accent: string;
}

export const ROOMS = {
  sand: { wall: '#F0E0C8', floor: '#CDB89C', accent: RED },
  sky: { wall: '#C9DDEE', floor: '#9FB5CA', accent: NAVY },
  sage: { wall: '#D5E4D1', floor: '#A7BBA6', accent: GREEN },
  lilac: { wall: '#DDDBEF', floor: '#B0AECB', accent: BLUE },
  rose: { wall: '#F3D9D5', floor: '#CFADA9', accent: WINE },
  mint: { wall: '#CBE7E4', floor: '#9BBFBC', accent: ORANGE },
} satisfies Record<string, RoomColors>;

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
