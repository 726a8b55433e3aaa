import { group } from 'd3-array';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Box } from '@/domain/common/geometry';
import type { DamageKind, DepthClass } from '@/domain/paint/paint';

const MIN_VISIBLE_SIDE_PX = 24;
const NON_CAR_SOURCE = 'non_car';

/** `other_damage` marks a region that is neither a positive nor a negative. */
type LabelKind = DamageKind | 'other_damage';

interface CocoDataset {
  categories: { id: number; name: LabelKind }[];
  images: {
    id: number;
    file_name: string;
    width: number;
    height: number;
    source: string;
    split: string;
    close_up_crop?: boolean;
  }[];
  annotations: {
    image_id: number;
    category_id: number;
    bbox: [number, number, number, number];
    depth_class?: DepthClass | null;
  }[];
}

export interface Label {
  kind: LabelKind;
  box: Box;
  isVisible: boolean;
  /** Known only for simulated scratches. */
  depthClass: DepthClass | null;
}

export interface LabelledPhoto {
  filePath: string;
  source: string;
  isCar: boolean;
  isCloseUpCrop: boolean;
  labels: Label[];
}

/** Reads the photos of `split` from the COCO file `annotations.json` in `datasetDirectory`. */
export function readLabelledPhotos(datasetDirectory: string, split: string): LabelledPhoto[] {
  const annotationsPath = path.join(datasetDirectory, 'annotations.json');
  const dataset = JSON.parse(readFileSync(annotationsPath, 'utf8')) as CocoDataset;
  const kindById = Object.fromEntries(dataset.categories.map(({ id, name }) => [id, name]));
  const annotationsByImageId = group(dataset.annotations, (annotation) => annotation.image_id);
  const images = dataset.images.filter((image) => image.split === split);
  if (images.length === 0) throw new Error(`${annotationsPath} has no split "${split}"`);

  return images.map((image) => ({
    filePath: path.join(datasetDirectory, image.file_name),
    source: image.source,
    isCar: image.source !== NON_CAR_SOURCE,
    isCloseUpCrop: image.close_up_crop ?? false,
    labels: (annotationsByImageId.get(image.id) ?? []).map((annotation) => {
      const [x, y, w, h] = annotation.bbox;
      return {
        kind: kindById[annotation.category_id],
        box: { x: x / image.width, y: y / image.height, w: w / image.width, h: h / image.height },
        isVisible: Math.max(w, h) >= MIN_VISIBLE_SIDE_PX,
        depthClass: annotation.depth_class ?? null,
      };
    }),
  }));
}
