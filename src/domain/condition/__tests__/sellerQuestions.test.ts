import {
  createEngineFindings,
  createOverview,
  createPaintFinding,
  createReport,
  createTireReading,
  createVehicle,
  TIMESTAMP,
} from '../../../../testing/builders';
import { getSellerQuestions } from '../sellerQuestions';

function getQuestions({ purpose = 'evaluating', probabilities, tires = [], damage = [] }) {
  return getSellerQuestions(
    createOverview({
      vehicle: createVehicle({ purpose }),
      engineReport: createReport({ engineFindings: createEngineFindings(probabilities) }),
      paintReport: createReport({ type: 'paint', paintFindings: damage.map(createPaintFinding) }),
      tireReadings: tires.map(createTireReading),
    }),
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
    expect(getQuestions({ tires: [{ minMm: 2 }, { minMm: 1 }] })).toEqual(['wornTires']);
  });

  it('ignores dismissed damage', () => {
    expect(getQuestions({ damage: [{ dismissedAt: TIMESTAMP }] })).toEqual([]);
  });

  it('has no questions about an owned vehicle', () => {
    expect(getQuestions({ purpose: 'owned', tires: [{ minMm: 2 }] })).toEqual([]);
  });
});
