import { ENGINE_MODEL_VERSION } from '@/analysis/engine/analyzeEngine';
import type { ModelName } from '@/analysis/modelNames';
import { PAINT_MODEL_VERSION } from '@/analysis/paint/analyzePaintPhoto';
import { TIRE_MODEL_VERSION } from '@/analysis/tire/analyzeTirePhoto';

export const MODEL_VERSIONS: Record<ModelName, string> = {
  engine: ENGINE_MODEL_VERSION,
  paint: PAINT_MODEL_VERSION,
  tire: TIRE_MODEL_VERSION,
};
