import { drawParkedCar } from './car';
import { CAR_BODIES } from './carBodies';
import { drawOil } from './equipment';
import { BLUE, GOLD, GREEN, NAVY, ORANGE, RED, WHITE } from './palette';
import { drawBattery, drawTires } from './parts';
import { drawAt, drawCircle, drawRect, drawText, groupShapes, type Picture } from './svg';

interface Banner {
  name: string;
  brand: string;
  headline: [string, string];
  color: string;
  product: string;
}

// The brands are fictional.
const BANNERS: Banner[] = [
  {
    name: 'tires',
    brand: 'YUKIMICHI TIRES',
    headline: ['Sure grip on', 'cold mornings'],
    color: NAVY,
    product: drawTires(BLUE),
  },
  {
    name: 'roadside',
    brand: 'SOBANI ROAD ASSIST',
    headline: ['Help on the road,', 'day and night'],
    color: '#17656B',
    product: drawAt(0, 62, drawParkedCar({ body: CAR_BODIES.kei, color: ORANGE }), { scale: 1.15 }),
  },
  {
    name: 'oil',
    brand: 'KOHAKU SYNTHETIC',
    headline: ['The oil made', 'for short trips'],
    color: '#3B3230',
    product: drawOil(RED),
  },
  {
    name: 'battery',
    brand: 'MEZAME BATTERY',
    headline: ['Starts first time,', 'every season'],
    color: '#443A86',
    product: drawBattery(GREEN),
  },
];

export const adBanners: Picture[] = BANNERS.map(({ name, brand, headline, color, product }) => ({
  name: `ad-${name}`,
  size: { width: 480, height: 150 },
  content: groupShapes(
    drawRect(0, 0, 480, 150, color),
    drawCircle(392, 75, 128, '#FFF2'),
    drawCircle(392, 75, 106, '#F6EFE0'),
    drawAt(386, 74, product, { scale: 0.58 }),
    drawText(26, 56, brand, { size: 14, color: GOLD, weight: 700, anchor: 'start' }),
    ...headline.map((line, index) =>
      drawText(26, 88 + index * 30, line, { size: 26, color: WHITE, anchor: 'start' }),
    ),
  ),
}));
