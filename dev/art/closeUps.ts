import { drawStage } from './backdrops';
import {
  drawChecklist,
  drawNavigation,
  drawOil,
  drawPaintKit,
  drawPolisher,
  drawTollUnit,
} from './equipment';
import { ACCENT_COLORS, getCyclicItem, ROOMS } from './palette';
import {
  drawBattery,
  drawBrake,
  drawCarFront,
  drawEngine,
  drawExhaust,
  drawGears,
  drawSuspension,
  drawTires,
} from './parts';
import { CENTER_X, drawAt, type Picture } from './svg';

// The subjects of frequent jobs have more colour variants.
const SUBJECTS = [
  { name: 'oil', draw: drawOil, variantCount: 4 },
  { name: 'tires', draw: drawTires, variantCount: 3 },
  { name: 'checklist', draw: drawChecklist, variantCount: 3 },
  { name: 'brakes', draw: drawBrake, variantCount: 2 },
  { name: 'suspension', draw: drawSuspension, variantCount: 2 },
  { name: 'navigation', draw: drawNavigation, variantCount: 3 },
  { name: 'paint', draw: drawPaintKit, variantCount: 2 },
  { name: 'gears', draw: drawGears, variantCount: 2 },
  { name: 'battery', draw: drawBattery, variantCount: 2 },
  { name: 'exhaust', draw: drawExhaust, variantCount: 2 },
  { name: 'engine', draw: drawEngine, variantCount: 2 },
  { name: 'polisher', draw: drawPolisher, variantCount: 2 },
  { name: 'headlights', draw: drawCarFront, variantCount: 2 },
  { name: 'toll', draw: drawTollUnit, variantCount: 2 },
];

export const closeUps: Picture[] = SUBJECTS.flatMap(({ name, draw, variantCount }, subjectIndex) =>
  Array.from({ length: variantCount }, (_, variantIndex) => {
    const room = getCyclicItem(Object.values(ROOMS), subjectIndex + variantIndex);
    const color = getCyclicItem(ACCENT_COLORS, subjectIndex + variantIndex * 2);
    return {
      name: `part-${name}-${variantIndex + 1}`,
      content: drawStage(room) + drawAt(CENTER_X, 150, draw(color)),
    };
  }),
);
