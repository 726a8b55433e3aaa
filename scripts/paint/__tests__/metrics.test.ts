import type { PaintDetection } from '@/domain/paint/paint';

import type { Label } from '../dataset';
import { measureRealMetrics, type PhotoResult } from '../metrics';

const BOX = { x: 0.1, y: 0.1, w: 0.2, h: 0.2 };
const DISTANT_BOX = { ...BOX, x: 0.7 };
const LABEL: Label = { kind: 'dent', box: BOX, isVisible: true, depthClass: null };
const FINDING: PaintDetection = {
  kind: 'dent',
  box: BOX,
  confidence: 0.9,
  depthClass: null,
  agingScore: null,
};

function measurePhoto(overrides: Partial<PhotoResult>) {
  const result: PhotoResult = {
    filePath: 'photo.jpg',
    source: 'example',
    isCar: true,
    isCloseUpCrop: false,
    isRejected: false,
    labels: [LABEL],
    findings: [FINDING],
    suggestions: [],
    ...overrides,
  };
  return measureRealMetrics([result], { closeUps: [], sideways: [], screenshots: [] });
}

describe('measureRealMetrics', () => {
  it('counts a match of another kind toward image_level_recall', () => {
    const metrics = measurePhoto({ findings: [{ ...FINDING, kind: 'scratch' }] });
    expect(metrics.image_level_recall.value).toBe(1);
  });

  it('does not count a match of another kind toward recall_dent', () => {
    const metrics = measurePhoto({ findings: [{ ...FINDING, kind: 'scratch' }] });
    expect(metrics.recall_dent.value).toBe(0);
  });

  it('counts the damage of a rejected photo as missed', () => {
    expect(measurePhoto({ isRejected: true, findings: [] }).image_level_recall.value).toBe(0);
  });

  it('leaves a label that is not visible out of recall', () => {
    const labels = [LABEL, { ...LABEL, box: DISTANT_BOX, isVisible: false }];
    expect(measurePhoto({ labels }).recall_dent.sampleCount).toBe(1);
  });

  it('counts a finding that matches no label against box_precision', () => {
    const findings = [FINDING, { ...FINDING, box: DISTANT_BOX }];
    expect(measurePhoto({ findings }).box_precision.value).toBe(0.5);
  });

  it('leaves a finding that matches only other_damage out of box_precision', () => {
    const metrics = measurePhoto({
      labels: [LABEL, { ...LABEL, kind: 'other_damage', box: DISTANT_BOX }],
      findings: [FINDING, { ...FINDING, box: DISTANT_BOX }],
    });
    expect(metrics.box_precision.sampleCount).toBe(1);
  });

  it('counts a suggestion on a small part of the damage toward flagged_recall', () => {
    const suggestions = [{ ...FINDING, box: { ...BOX, w: 0.02 } }];
    expect(measurePhoto({ findings: [], suggestions }).flagged_recall.value).toBe(1);
  });

  it('does not count a suggestion toward image_level_recall', () => {
    expect(measurePhoto({ findings: [], suggestions: [FINDING] }).image_level_recall.value).toBe(0);
  });

  it('counts a suggestion on an undamaged car toward clean_flagged_rate', () => {
    const metrics = measurePhoto({ labels: [], findings: [], suggestions: [FINDING] });
    expect(metrics.clean_flagged_rate.value).toBe(1);
  });

  it('counts a finding on an undamaged car as a false positive', () => {
    expect(measurePhoto({ labels: [] }).clean_false_positive_rate.value).toBe(1);
  });
});
