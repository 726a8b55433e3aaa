import { ROAD_POSITIONS } from '@/domain/tire/tire';

import {
  createCleanPaintReport,
  createEngineFindings,
  createEngineReport,
  createPaintFinding,
  createTireReading,
  createTireReport,
} from '../../../../testing/builders';
import { createOverview } from '../../../../testing/histories';
import { computeCost } from '../../price/cost';
import { compareVehicles, findBestInRow } from '../comparison';

function createCandidate({
  probabilities = {},
  damageKinds = [],
  depthsMm = [6, 6, 6, 6],
  quotes = [],
  answeredItems = [],
  ...details
} = {}) {
  const paintFindings = damageKinds.map((kind) =>
    createPaintFinding({ id: kind, kind, zone: 'front', mediaId: 'front' }),
  );
  const tireReadings = depthsMm.map((minMm, index) =>
    createTireReading({ position: ROAD_POSITIONS[index], minMm }),
  );
  const overview = createOverview(
    [
      createEngineReport({ engineFindings: createEngineFindings(probabilities) }),
      { ...createCleanPaintReport(), paintFindings },
      createTireReport({ tireReadings }),
    ],
    { purpose: 'evaluating', currency: 'USD', ...details },
  );
  overview.condition.checklist.answers = answeredItems.map((item) => ({ item, outcome: 'fine' }));
  const notes = quotes.map((repairQuote, index) => ({
    subject: overview.condition.defects[index].subject,
    repairQuote,
    sellerAnswer: null,
  }));
  return { ...overview, notes };
}

describe('compareVehicles', () => {
  it.each([
    ['fewer defects', {}, { damageKinds: ['dent'] }],
    ['no urgent defect', { damageKinds: ['dent', 'chip'] }, { depthsMm: [1, 6, 6, 6] }],
    ['cosmetic instead of mechanical work', { damageKinds: ['dent'] }, { depthsMm: [2, 6, 6, 6] }],
    ['less work than a partly checked one already has', {}, { depthsMm: [2] }],
  ])('names the vehicle that has %s', (_description, better, worse) => {
    const leader = createCandidate(better);
    expect(compareVehicles([createCandidate(worse), leader])).toEqual({
      kind: 'leastWork',
      leader,
    });
  });

  it.each([
    ['equal defects', {}, {}],
    [
      'more cosmetic against more mechanical work',
      { damageKinds: ['dent', 'chip'] },
      { depthsMm: [2, 6, 6, 6] },
    ],
  ])('names no vehicle for %s', (_description, first, second) => {
    expect(compareVehicles([first, second].map(createCandidate))).toEqual({ kind: 'close' });
  });

  it.each([
    ['an unchecked tire', { depthsMm: [6, 6, 6] }, { damageKinds: ['dent'] }],
    ['less of its checklist answered', {}, { damageKinds: ['dent'], answeredItems: ['rust'] }],
  ])('does not name a vehicle that has %s', (_description, first, second) => {
    expect(compareVehicles([first, second].map(createCandidate))).toEqual({ kind: 'incomplete' });
  });
});

describe('findBestInRow', () => {
  it.each([
    ['price', { askingPrice: 100 }, { askingPrice: 90, damageKinds: ['dent'], quotes: [20] }],
    ['odometer', { odometer: 70_000, odoUnit: 'km' }, { odometer: 50_000, odoUnit: 'mi' }],
    ['engine', {}, { probabilities: { belt: 0.9 } }],
    ['paint', { damageKinds: ['dent'] }, { damageKinds: ['dent', 'chip'] }],
    ['tire', {}, { depthsMm: [8, 8, 8, 5.5] }],
    ['wornTires', {}, { depthsMm: [2, 6, 6, 6] }],
  ])('finds the best %s', (row, better, worse) => {
    const best = createCandidate(better);
    expect(findBestInRow(row, [createCandidate(worse), best])).toEqual([best]);
  });

  it.each([
    [
      'price',
      'a quote is missing',
      { askingPrice: 90, damageKinds: ['dent'] },
      { askingPrice: 100 },
    ],
    ['price', 'currencies differ', { askingPrice: 90, currency: 'GBP' }, { askingPrice: 100 }],
    ['price', 'only one is known', { askingPrice: 90 }, {}],
    ['tire', 'a tire is unchecked', { depthsMm: [8, 8, 8] }, {}],
    ['tire', 'all are equal', {}, {}],
  ])('finds no best %s when %s', (row, _description, first, second) => {
    expect(findBestInRow(row, [first, second].map(createCandidate))).toEqual([]);
  });
});

describe('computeCost', () => {
  it('adds the quotes and counts the defects without one', () => {
    const candidate = createCandidate({
      askingPrice: 100,
      damageKinds: ['dent', 'chip', 'scratch'],
      quotes: [20, 0],
    });
    expect(computeCost(candidate, candidate.notes)).toEqual({
      total: 120,
      quoteTotal: 20,
      quotedCount: 2,
      unquotedCount: 1,
    });
  });

  it('ignores the quote of a closed defect', () => {
    const { notes } = createCandidate({ damageKinds: ['dent'], quotes: [20] });
    expect(computeCost(createCandidate({ askingPrice: 100 }), notes).total).toBe(100);
  });
});
