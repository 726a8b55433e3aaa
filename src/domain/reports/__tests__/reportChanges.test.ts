import {
  createEngineFindings,
  createPaintFinding,
  createPhoto,
  createReport,
  createTireReading,
  TIMESTAMP,
} from '../../../../testing/builders';
import { findEngineChanges, findPaintChanges, findTreadChanges } from '../reportChanges';

function createBeltReport(probability) {
  return createReport({ engineFindings: createEngineFindings({ belt: probability }) });
}

function createHoodReport(findings) {
  const photos = [createPhoto({ zone: 'hood' }), createPhoto({ id: 'roof-photo', zone: 'roof' })];
  return createReport({ type: 'paint', photos, paintFindings: findings.map(createPaintFinding) });
}

function findHoodChanges(previousFindings, currentFindings) {
  return findPaintChanges(
    createHoodReport(previousFindings),
    createHoodReport(currentFindings),
    'hood',
  );
}

describe('findEngineChanges', () => {
  it.each([
    [0.1, 0.4, 'new'],
    [0.4, 0.9, 'worse'],
    [0.9, 0.6, 'better'],
    [0.4, 0.1, 'gone'],
  ])('reports %d to %d as %s', (previous, current, trend) => {
    expect(findEngineChanges(createBeltReport(previous), createBeltReport(current))).toEqual([
      { type: 'engine', issue: 'belt', trend },
    ]);
  });

  it('ignores a change within one severity', () => {
    expect(findEngineChanges(createBeltReport(0.3), createBeltReport(0.54))).toEqual([]);
  });
});

describe('findPaintChanges', () => {
  it('counts the additional findings of a kind as new', () => {
    const dent = { kind: 'dent' };
    expect(findHoodChanges([dent], [dent, dent, dent])).toEqual([
      { type: 'paint', zone: 'hood', kind: 'dent', trend: 'new', count: 2 },
    ]);
  });

  it.each([
    ['scratch', { depthClass: 'clear-coat' }, { depthClass: 'base-coat' }],
    ['aging', { agingScore: 50 }, { agingScore: 70 }],
  ])('reports %s of a higher level as worse', (kind, previous, current) => {
    expect(findHoodChanges([{ kind, ...previous }], [{ kind, ...current }])).toMatchObject([
      { kind, trend: 'worse', count: 1 },
    ]);
  });

  it('ignores a finding in another zone', () => {
    expect(findHoodChanges([], [{ mediaId: 'roof-photo' }])).toEqual([]);
  });

  it('ignores a dismissed finding', () => {
    expect(findHoodChanges([], [{ dismissedAt: TIMESTAMP }])).toEqual([]);
  });

  it('does not report damage that the new photos lack as repaired', () => {
    expect(findHoodChanges([{ kind: 'dent' }], [])).toEqual([]);
  });
});

describe('findTreadChanges', () => {
  it.each([
    [4.9, [0.1]],
    [5, []],
    [5.9, []],
    [6, [-1]],
  ])('reports a change from 5 mm to %d mm as the losses %j', (minMm, expectedLossesMm) => {
    const changes = findTreadChanges(createTireReading({ minMm: 5 }), createTireReading({ minMm }));

    expect(changes.map(({ lostMm }) => lostMm)).toEqual(expectedLossesMm);
  });
});
