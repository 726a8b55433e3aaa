import type { StoredImage } from '@/domain/capture/photo';
import {
  fitInside,
  getSquareCrop,
  toPixelRectangle,
  type Box,
  type Size,
} from '@/domain/common/geometry';
import type { DamageKind } from '@/domain/paint/paint';
import type { PaintPhoto } from '@/domain/reports/report';
import { describeArea } from '@/i18n/areaText';
import { layOutBadges } from '@/theme/badgeLayout';
import { DAMAGE_COLORS } from '@/theme/tones';

import type { DocumentContext } from './documentParts';
import { markup, type Markup } from './markup';

const BADGE_DIAMETER = 18;
const PHOTO_BOUNDS = { width: 330, height: 250 };

export interface PrintedBox {
  box: Box;
  kind: DamageKind;
  number?: number;
  isDashed?: boolean;
}

function renderImage({ photoUris }: DocumentContext, { id }: StoredImage, { width, height }: Size) {
  const dataUri = photoUris.get(id);
  return (
    dataUri &&
    markup`<image href="${dataUri}" width="${width}" height="${height}" preserveAspectRatio="none" />`
  );
}

/** `photo` must be embedded whole. */
export function renderMarkedPhoto(
  context: DocumentContext,
  photo: StoredImage,
  boxes: readonly PrintedBox[],
): Markup {
  const size = fitInside(photo, PHOTO_BOUNDS);
  const badgeCenters = layOutBadges(
    boxes.map(({ box }) => box),
    size,
    BADGE_DIAMETER,
  );
  const outlines = boxes.map(({ box, kind, isDashed }) => {
    const { left, top, width, height } = toPixelRectangle(box, size);
    return markup`
      <rect x="${left}" y="${top}" width="${width}" height="${height}" rx="3" fill="none" stroke-width="2"
        stroke="${isDashed ? 'white' : DAMAGE_COLORS[kind]}" stroke-dasharray="${isDashed ? '6 4' : 'none'}" />`;
  });
  const badges = boxes.map(({ kind, number }, index) => {
    const { x, y } = badgeCenters[index];
    return (
      number !== undefined &&
      markup`
        <circle cx="${x}" cy="${y}" r="${BADGE_DIAMETER / 2}" fill="${DAMAGE_COLORS[kind]}" />
        <text x="${x}" y="${y + 4}" text-anchor="middle" font-size="11" font-weight="700">${number}</text>`
    );
  });
  return markup`
    <svg class="photo" width="${size.width}" height="${size.height}">
      ${renderImage(context, photo, size)}${outlines}${badges}
    </svg>`;
}

/** Shows the surroundings of `box`. `photo` must be embedded whole. */
export function renderCrop(context: DocumentContext, photo: StoredImage, box: Box): Markup {
  const { left, top, width, height } = toPixelRectangle(getSquareCrop(box, photo), photo);
  return markup`<svg class="photo crop" viewBox="${left} ${top} ${width} ${height}">${renderImage(context, photo, photo)}</svg>`;
}

export function renderThumbnail(
  { photoUris }: DocumentContext,
  photo: StoredImage | null,
  className = 'crop',
): Markup {
  const dataUri = photo && photoUris.get(photo.id);
  return dataUri
    ? markup`<img class="${className}" src="${dataUri}" alt="" />`
    : markup`<div class="photo ${className}"></div>`;
}

/** Lists photos without damage in a grid, each with the name of its area. */
export function renderThumbnailGrid(
  context: DocumentContext,
  photos: readonly PaintPhoto[],
): Markup | null {
  const { localizer } = context;
  if (photos.length === 0) return null;
  const figures = photos.map(
    (photo) => markup`
      <figure>${renderThumbnail(context, photo, 'tile')}<figcaption class="muted">${describeArea(localizer, photo)}</figcaption></figure>`,
  );
  return markup`
    <section class="unbroken">
      <h2 class="section">${localizer.t('conditionReport.cleanPhotos')}</h2>
      <div class="tiles">${figures}</div>
    </section>`;
}
