import type { ModelName } from '@/analysis/modelNames';

import engine from '../../../assets/models/engine.tflite';
import paint from '../../../assets/models/paint.tflite';
import tire from '../../../assets/models/tire.tflite';

export const MODEL_ASSETS: Record<ModelName, number> = { engine, paint, tire };
