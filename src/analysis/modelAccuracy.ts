import engine from '../../assets/models/engine.accuracy.json';
import paint from '../../assets/models/paint.accuracy.json';
import tire from '../../assets/models/tire.accuracy.json';

/** The figures on the About screen, from the files that `npm run evaluate` writes. */
export const MODEL_ACCURACY = {
  engine: [
    { name: 'faultRecall', metric: engine.metrics.fault_recall },
    { name: 'unseenSourceFaultRecall', metric: engine.metrics.loso_fault_recall },
    { name: 'healthySpecificity', metric: engine.metrics.healthy_specificity },
  ],
  paint: [
    { name: 'damageRecall', metric: paint.metrics.image_level_recall },
    { name: 'boxPrecision', metric: paint.metrics.box_precision },
    { name: 'cleanFalsePositiveRate', metric: paint.metrics.clean_false_positive_rate },
  ],
  tire: [
    { name: 'depthError', metric: tire.metrics.mae_mm },
    { name: 'unsafeRecall', metric: tire.metrics.unsafe_recall },
    { name: 'wornAsOkRate', metric: tire.metrics.worn_as_ok_rate },
  ],
} as const;
