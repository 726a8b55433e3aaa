import path from 'node:path';
import sharp from 'sharp';

import { backgroundGradient } from '@/theme/tokens';

const IMAGE_DIRECTORY = path.join('assets', 'images');
const ICON_SIZE_PX = 1024;

const [START_COLOR, MIDDLE_COLOR, END_COLOR] = backgroundGradient.colors;
const GRADIENT_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">
    <linearGradient id="gradient" x1="0.35" y1="0" x2="0.65" y2="1">
      <stop offset="0.18" stop-color="${START_COLOR}"/>
      <stop offset="0.6" stop-color="${MIDDLE_COLOR}"/>
      <stop offset="1" stop-color="${END_COLOR}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)"/>
  </svg>`;

/** Renders the mark `markSizePx` wide, centered on a transparent square of `canvasSizePx`. */
function renderMark(markSizePx: number, canvasSizePx: number): Promise<Buffer> {
  const margin = (canvasSizePx - markSizePx) / 2;
  return sharp(path.join(IMAGE_DIRECTORY, 'mark.svg'))
    .resize(markSizePx)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' })
    .png()
    .toBuffer();
}

async function generateIcons(): Promise<void> {
  const gradient = Buffer.from(GRADIENT_SVG);
  const icon = await sharp(gradient)
    .composite([{ input: await renderMark(720, ICON_SIZE_PX) }])
    .toBuffer();

  const images = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': sharp(icon).removeAlpha(),
    'adaptive-icon-background.png': sharp(gradient),
    // Android launchers show only the central circle, 61% of the width.
    'adaptive-icon-foreground.png': sharp(await renderMark(460, ICON_SIZE_PX)),
    // Android draws a notification icon from its alpha channel alone.
    'notification-icon.png': sharp(await renderMark(88, 96)),
    // Android 12 masks the splash image with a circle.
    'splash.png': sharp(await renderMark(760, ICON_SIZE_PX)),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(IMAGE_DIRECTORY, fileName));
  }
}

void generateIcons();
