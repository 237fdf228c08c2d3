import {
  drawGabledWorkshop,
  drawGarage,
  drawShowroom,
  drawTownhouse,
  drawTwinBay,
  STREET_Y,
  type Facade,
} from './buildings';
import { CAR_BODIES } from './carBodies';
import { drawHills, drawSky, drawSkyline, drawTree, SKIES } from './outdoors';
import { BLUE, GOLD, NAVY, ORANGE, PEARL, RED, SLATE, TEAL, WINE, getCyclicItem } from './palette';
import { drawCone, drawTireStack } from './props';
import { CENTER_X, drawAt, drawRect, groupShapes, strokePath, type Picture } from './svg';

const FOREST = '#2C6B4C';
const BROWN = '#6B4632';
const PURPLE = '#54449B';
const RUST = '#C8561E';

type Front = [
  name: string,
  sign: string,
  drawBuilding: (facade: Facade) => string,
  color: string,
  carColor: string,
  sky: string,
];

// The `front` values of the demo data's tokyo_shops.json.
const NAMED_FRONTS: Front[] = [
  ['kanda', '神田モータース', drawGarage, NAVY, PEARL, SKIES.clear],
  ['kudan', '九段オートサービス', drawGabledWorkshop, FOREST, RED, SKIES.morning],
  ['hongo', 'GARAGE HONGO', drawShowroom, SLATE, BLUE, SKIES.haze],
  ['kagurazaka', '神楽坂タイヤ', drawTwinBay, RUST, TEAL, SKIES.spring],
  ['akiba', 'AKIBA CAR ELECTRIC', drawGarage, PURPLE, GOLD, SKIES.sunset],
  ['nihonbashi', '日本橋自動車整備', drawTownhouse, NAVY, BLUE, SKIES.clear],
  ['koishikawa', '小石川カークリニック', drawGarage, TEAL, ORANGE, SKIES.morning],
  ['yotsuya', '四谷車検センター', drawTwinBay, BLUE, RED, SKIES.haze],
  ['ueno', '上野モーター商会', drawTownhouse, WINE, PEARL, SKIES.sunset],
  ['tsukiji', 'TSUKIJI BODY WORKS', drawGabledWorkshop, WINE, GOLD, SKIES.spring],
  ['akasaka', 'AKASAKA AUTO LOUNGE', drawShowroom, BROWN, RED, SKIES.clear],
  ['shimbashi', '新橋クイックピット', drawTwinBay, RED, GOLD, SKIES.night],
];

// Shared by the shops of a profile in profiles.json.
const GENERIC_FRONTS: Front[] = [
  ['general-1', '車検・整備・修理', drawGarage, WINE, BLUE, SKIES.clear],
  ['general-2', 'AUTO SERVICE', drawGabledWorkshop, NAVY, ORANGE, SKIES.morning],
  ['general-3', 'CAR CARE', drawTwinBay, TEAL, RED, SKIES.haze],
  ['general-4', 'MOTORS', drawGarage, FOREST, GOLD, SKIES.sunset],
  ['service-1', '自動車整備', drawTownhouse, FOREST, RED, SKIES.spring],
  ['service-2', '整備工場', drawGabledWorkshop, BLUE, PEARL, SKIES.clear],
  ['inspection-1', '車検・オイル交換', drawTwinBay, FOREST, GOLD, SKIES.morning],
  ['inspection-2', '車検センター', drawGarage, RED, TEAL, SKIES.haze],
  ['body-1', '鈑金・塗装', drawGabledWorkshop, RUST, TEAL, SKIES.haze],
  ['body-2', 'BODY & PAINT', drawShowroom, NAVY, RED, SKIES.sunset],
  ['tires-1', 'TIRE & WHEEL', drawShowroom, FOREST, ORANGE, SKIES.clear],
  ['custom-1', 'CUSTOM GARAGE', drawShowroom, WINE, TEAL, SKIES.night],
  ['electrical-1', 'カー電装', drawTownhouse, PURPLE, GOLD, SKIES.haze],
];

function drawStreet(index: number): string {
  const furniture = groupShapes(
    drawAt(198, 0, drawTree(index % 3 === 2 ? '#F0AFC0' : undefined)),
    drawAt(-196, 2, drawTireStack(3 + (index % 2)), { scale: 0.75 }),
    drawAt(-164, 12, drawCone(), { scale: 0.85 }),
  );
  return groupShapes(
    strokePath('M84 262l-18 38M225 266v34M366 262l18 38', '#FFF9', 3),
    drawAt(CENTER_X, STREET_Y + 2, furniture, { isMirrored: index % 2 === 1 }),
  );
}

function createFront(front: Front, index: number, horizon: string): Picture {
  const [name, sign, drawBuilding, color, carColor, sky] = front;
  const car = { body: getCyclicItem(Object.values(CAR_BODIES), index * 3), color: carColor };
  return {
    name: `front-${name}`,
    content: groupShapes(
      drawSky(sky),
      horizon,
      drawRect(0, STREET_Y, 450, 60, '#7F8794'),
      drawRect(0, STREET_Y, 450, 6, '#AAB1BB'),
      drawBuilding({ sign, color, car }),
      drawStreet(index),
    ),
  };
}

export const shopFronts: Picture[] = [
  ...NAMED_FRONTS.map((front, index) => createFront(front, index, drawSkyline())),
  ...GENERIC_FRONTS.map((front, index) => createFront(front, index, drawHills())),
];
