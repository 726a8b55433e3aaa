import { ENGINE_MODEL_VERSION } from '@/analysis/engine/analyzeEngine';
import { PAINT_MODEL_VERSION } from '@/analysis/paint/analyzePaintPhoto';
import { TIRE_MODEL_VERSION } from '@/analysis/tire/analyzeTirePhoto';
import type { CheckType } from '@/domain/check';

export const MODEL_VERSIONS: Record<CheckType, string> = {
  engine: ENGINE_MODEL_VERSION,
  paint: PAINT_MODEL_VERSION,
  tire: TIRE_MODEL_VERSION,
};
