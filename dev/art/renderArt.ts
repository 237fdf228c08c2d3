// Renders the demo pictures and the app icons. Text needs the fonts Inter and Noto Sans CJK JP.
import { rmSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';

import { findChromiumPath } from '../scripts/chromium';
import { adBanners } from './adBanners';
import { articleCovers } from './articleCovers';
import { carScenes } from './carScenes';
import { closeUps } from './closeUps';
import { icons, type Icon } from './icons';
import { interiors } from './interiors';
import { shopFronts } from './shopFronts';
import { SCENE_SIZE, type Picture } from './svg';

const PICTURE_DIRECTORY = 'server/dev/demo/art';
const ICON_DIRECTORY = 'assets';
const PIXELS_PER_UNIT = 2;
const JPEG_QUALITY = 70;

const pictures = [
  ...shopFronts,
  ...interiors,
  ...carScenes,
  ...closeUps,
  ...articleCovers,
  ...adBanners,
];

async function showSvg(page: Page, svg: string, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
}

async function renderPicture(
  page: Page,
  { name, content, size = SCENE_SIZE }: Picture,
): Promise<void> {
  const svg = `<svg viewBox="0 0 ${size.width} ${size.height}">${content}</svg>`;
  await showSvg(page, svg, size.width * PIXELS_PER_UNIT, size.height * PIXELS_PER_UNIT);
  await page.screenshot({ path: `${PICTURE_DIRECTORY}/${name}.jpg`, quality: JPEG_QUALITY });
}

async function renderIcon(page: Page, { name, svg, size }: Icon): Promise<void> {
  await showSvg(page, svg, size, size);
  await page.screenshot({ path: `${ICON_DIRECTORY}/${name}.png`, omitBackground: true });
}

async function renderArt(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    rmSync(PICTURE_DIRECTORY, { recursive: true, force: true });
    for (const picture of pictures) {
      await renderPicture(page, picture);
    }
    for (const icon of icons) {
      await renderIcon(page, icon);
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${pictures.length} pictures and ${icons.length} icons`);
}

void renderArt();
