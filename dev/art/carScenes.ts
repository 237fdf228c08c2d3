import {
  drawAeroScene,
  drawCoatingScene,
  drawDentScene,
  drawPaintScene,
  drawScratchScene,
} from './bodyworkScenes';
import { CAR_BODIES } from './carBodies';
import { CAR_COLORS, getCyclicItem, ROOMS } from './palette';
import {
  drawDiagnosisScene,
  drawInspectionScene,
  drawJackScene,
  drawLiftScene,
  drawLightsScene,
  drawOilScene,
} from './serviceScenes';
import type { Picture } from './svg';

const SCENES = {
  scratch: drawScratchScene,
  lift: drawLiftScene,
  oil: drawOilScene,
  dent: drawDentScene,
  lights: drawLightsScene,
  coating: drawCoatingScene,
  diagnosis: drawDiagnosisScene,
  aero: drawAeroScene,
  jack: drawJackScene,
  paint: drawPaintScene,
  inspection: drawInspectionScene,
};

/** Every scene with every body, each in its own pair of car and room colours. */
export const carScenes: Picture[] = Object.entries(SCENES).flatMap(
  ([sceneName, drawScene], sceneIndex) =>
    Object.entries(CAR_BODIES).map(([bodyName, body], bodyIndex) => {
      const color = getCyclicItem(CAR_COLORS, sceneIndex + bodyIndex);
      const room = getCyclicItem(Object.values(ROOMS), sceneIndex + bodyIndex);
      return { name: `car-${sceneName}-${bodyName}`, content: drawScene({ body, color }, room) };
    }),
);
