// Draws the cover photos of the sample garage: npx tsx scripts/samples/generateCarPictures.ts
import path from 'node:path';
import sharp from 'sharp';

import { HATCHBACK, SEDAN } from './carBodies';
import { renderCarScene, type CarScene } from './carScene';

const OUTPUT_DIRECTORY = path.join('dev', 'samples', 'cars');

const SCENES: Record<string, CarScene> = {
  blue: {
    body: HATCHBACK,
    paint: { light: '#6fb1f5', base: '#1f63c4', dark: '#0b2758' },
    sky: { top: '#6f8fdc', horizon: '#ffd9b3' },
    hillColors: ['#b9a9c9', '#8189b0', '#4c6a7c'],
    sunX: 1180,
  },
  silver: {
    body: HATCHBACK,
    paint: { light: '#ffffff', base: '#c3cad4', dark: '#59616e' },
    sky: { top: '#3f8fdc', horizon: '#d6edfb' },
    hillColors: ['#9cc0d4', '#6aa08f', '#3c7557'],
    sunX: 260,
  },
  red: {
    body: SEDAN,
    paint: { light: '#ff6a63', base: '#c3141f', dark: '#4f060c' },
    sky: { top: '#58a5cf', horizon: '#fbeed2' },
    hillColors: ['#d8c6b4', '#bfa27c', '#7d7d52'],
    sunX: 1101,
  },
};

async function generateCarPictures(): Promise<void> {
  for (const [name, scene] of Object.entries(SCENES)) {
    await sharp(Buffer.from(renderCarScene(scene)))
      .jpeg({ quality: 86, mozjpeg: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
  }
}

void generateCarPictures();
