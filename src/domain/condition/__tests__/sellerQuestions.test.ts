import {
  createEngineFindings,
  createPaintFinding,
  createEngineReport,
  createPaintReport,
  createTireReport,
  createTireReading,
  TIMESTAMP,
} from '../../../../testing/builders';
import { createOverview } from '../../../../testing/histories';
import { getSellerQuestions } from '../sellerQuestions';

function getQuestions({ purpose = 'evaluating', probabilities, tires = [], damage = [] }) {
  return getSellerQuestions(
    createOverview(
      [
        createEngineReport({ engineFindings: createEngineFindings(probabilities) }),
        createPaintReport({ paintFindings: damage.map(createPaintFinding) }),
        createTireReport({ tireReadings: tires.map(createTireReading) }),
      ],
      { purpose },
    ),
  );
}

describe('getSellerQuestions', () => {
  it.each([
    [{ probabilities: { knock: 0.4 } }, 'knock'],
    [{ tires: [{ minMm: 2 }] }, 'wornTires'],
    [{ tires: [{ innerMm: 4 }] }, 'alignment'],
    [{ tires: [{ centerMm: 4 }] }, 'pressure'],
    [{ damage: [{ kind: 'dent' }] }, 'dent'],
    [{ damage: [{ kind: 'scratch', depthClass: 'primer/metal' }] }, 'deepScratch'],
  ])('maps %j to %s', (results, question) => {
    expect(getQuestions(results)).toEqual([question]);
  });

  it('asks each question once', () => {
    expect(getQuestions({ tires: [{ minMm: 2 }, { position: 'FR', minMm: 1 }] })).toEqual([
      'wornTires',
    ]);
  });

  it('ignores dismissed damage', () => {
    expect(getQuestions({ damage: [{ dismissedAt: TIMESTAMP }] })).toEqual([]);
  });

  it('has no questions about an owned vehicle', () => {
    expect(getQuestions({ purpose: 'owned', tires: [{ minMm: 2 }] })).toEqual([]);
  });
});
