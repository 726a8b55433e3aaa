import type { Size } from '@/domain/common/geometry';

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot create a ${width}×${height} canvas`);
  return context;
}
