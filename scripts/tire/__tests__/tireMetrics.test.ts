import { assessTread, createTreadProfile } from '@/domain/tire/tire';

import type { Prediction } from '../predictDataset';
import { computeTireMetrics } from '../tireMetrics';

function createResult(depthMm: number) {
  const profile = createTreadProfile({ innerMm: depthMm, centerMm: depthMm, outerMm: depthMm });
  const bounds = { lowerBoundMm: depthMm - 1, upperBoundMm: depthMm + 1 };
  const { safety, status } = assessTread({ ...profile, ...bounds }, 3);
  return { overall: status, reading: { ...profile, safety, ...bounds } };
}

/** A null `estimatedMm` stands for a rejected photo. */
function createPrediction(measuredMm: number, estimatedMm: number | null): Prediction {
  return {
    groupId: 'group',
    isTread: true,
    isNormalized: true,
    isFromWeb: false,
    wearClass: '',
    measurement: { meanMm: measuredMm, minMm: measuredMm },
    result: estimatedMm === null ? null : createResult(estimatedMm),
  };
}

describe('computeTireMetrics', () => {
  it('counts a rejected photo as an estimate of 3.4 mm in mae_mm', () => {
    expect(computeTireMetrics([createPrediction(5.4, null)]).mae_mm.value).toBeCloseTo(2);
  });

  it('counts a rejected unsafe tire as missed in unsafe_recall', () => {
    const metrics = computeTireMetrics([createPrediction(1, 2.9), createPrediction(1, null)]);

    expect(metrics.unsafe_recall.value).toBe(0.5);
  });

  it('limits worn_as_good_rate to tires below 3 mm', () => {
    const metrics = computeTireMetrics([createPrediction(2.9, 4), createPrediction(3, 4)]);

    expect(metrics.worn_as_good_rate).toMatchObject({ value: 1, sampleCount: 1 });
  });

  it('lets opposite errors cancel in absolute_bias_mm', () => {
    const metrics = computeTireMetrics([createPrediction(4, 3), createPrediction(4, 4.6)]);

    expect(metrics.absolute_bias_mm.value).toBeCloseTo(0.2);
  });

  it('does not count a request to measure in worn_as_ok_rate', () => {
    const metrics = computeTireMetrics([createPrediction(2.9, 3.9), createPrediction(2.9, 4)]);

    expect(metrics.worn_as_ok_rate.value).toBe(0.5);
  });

  it('scores a bald web photo in web_bald_recall and not in raw_bald_recall', () => {
    const rawPhoto = { ...createPrediction(1, 1), isNormalized: false, wearClass: 'bald' };

    expect(computeTireMetrics([{ ...rawPhoto, isFromWeb: true }])).toMatchObject({
      web_bald_recall: { sampleCount: 1 },
      raw_bald_recall: { sampleCount: 0 },
    });
  });

  it('returns the fraction of measurements inside their interval as interval_coverage', () => {
    const metrics = computeTireMetrics([createPrediction(4, 4.5), createPrediction(4, 6)]);

    expect(metrics.interval_coverage.value).toBe(0.5);
  });

  it('returns the worse of the raw and normalized rates as tread_rejection_rate', () => {
    const rejectedRawPhoto = { ...createPrediction(4, null), isNormalized: false };

    const metrics = computeTireMetrics([createPrediction(4, 4), rejectedRawPhoto]);

    expect(metrics.tread_rejection_rate.value).toBe(1);
  });
});
