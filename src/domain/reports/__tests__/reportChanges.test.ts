import {
  createEngineFindings,
  createEngineReport,
  createPaintFinding,
  createPaintPhoto,
  createPaintReport,
  createTireReading,
  TIMESTAMP,
} from '../../../../testing/builders';
import { createOverview } from '../../../../testing/histories';
import {
  summarizeEngineChanges,
  summarizePaintChanges,
  summarizeTreadChanges,
} from '../reportChanges';

function summarizeBeltChange(previousProbability, probability, clippingRatio = 0) {
  const createBeltReport = (belt) =>
    createEngineReport({ engineFindings: createEngineFindings({ belt }) });
  const { engine } = createOverview([createBeltReport(previousProbability)]).condition;
  return summarizeEngineChanges(engine, { ...createBeltReport(probability), clippingRatio });
}

function findFrontChanges(previousFindings, currentFindings) {
  const photos = [createPaintPhoto(), createPaintPhoto({ id: 'roof-photo', zone: 'roof' })];
  const createReport = (findings) =>
    createPaintReport({ photos, paintFindings: findings.map(createPaintFinding) });
  const { paint } = createOverview([createReport(previousFindings)]).condition;
  const earlier = { condition: paint, resolutions: [], dismissedSubjects: [] };
  return summarizePaintChanges(earlier, createReport(currentFindings)).changes;
}

describe('summarizeEngineChanges', () => {
  it.each([
    [0.1, 0.4, 'new'],
    [0.4, 0.9, 'worse'],
    [0.9, 0.6, 'better'],
    [0.4, 0.1, 'gone'],
  ])('reports %d to %d as %s', (previous, current, trend) => {
    expect(summarizeBeltChange(previous, current).changes).toEqual([
      { type: 'engine', issue: 'belt', trend },
    ]);
  });

  it('ignores a change within one severity', () => {
    expect(summarizeBeltChange(0.3, 0.54).changes).toEqual([]);
  });

  it('does not report a fault as gone from a clipped recording', () => {
    expect(summarizeBeltChange(0.9, 0.1, 0.2)).toBeNull();
  });
});

describe('summarizePaintChanges', () => {
  it('does not report more views of a known defect as new', () => {
    expect(findFrontChanges([{}], [{}, {}, {}])).toEqual([]);
  });

  it.each([
    ['scratch', { depthClass: 'clear-coat' }, { depthClass: 'base-coat' }],
    ['aging', { agingScore: 50 }, { agingScore: 70 }],
  ])('reports %s of a higher level as worse', (kind, previous, current) => {
    expect(findFrontChanges([{ kind, ...previous }], [{ kind, ...current }])).toMatchObject([
      { subject: { kind }, trend: 'worse' },
    ]);
  });

  it('reports the same kind in another zone as new', () => {
    expect(findFrontChanges([{}], [{ mediaId: 'roof-photo', zone: 'roof' }])).toMatchObject([
      { subject: { zone: 'roof' }, trend: 'new' },
    ]);
  });

  it('ignores a dismissed finding', () => {
    expect(findFrontChanges([], [{ dismissedAt: TIMESTAMP }])).toEqual([]);
  });

  it('does not report damage that the new photos lack as repaired', () => {
    expect(findFrontChanges([{}], [])).toEqual([]);
  });
});

describe('summarizeTreadChanges', () => {
  it.each([
    [4.9, [0.1]],
    [5, []],
    [5.9, []],
    [6, [-1]],
  ])('reports a change from 5 mm to %d mm as the losses %j', (minMm, expectedLossesMm) => {
    const { changes } = summarizeTreadChanges([
      { position: 'FL', minMm, previous: createTireReading({ minMm: 5 }) },
    ]);
    expect(changes.map(({ lostMm }) => lostMm)).toEqual(expectedLossesMm);
  });
});
