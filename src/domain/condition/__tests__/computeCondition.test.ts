import { addYears } from 'date-fns/addYears';

import { ROAD_POSITIONS } from '@/domain/tire/tire';
import { getMountPeriods } from '@/domain/tire/tireChanges';

import {
  createCleanPaintReport,
  createEngineFindings,
  createEngineReport,
  createPaintFinding,
  createPaintPhoto,
  createPaintReport,
  createSettings,
  createTireReading,
  createTireReport,
  TIMESTAMP,
} from '../../../../testing/builders';
import { createHistory, createOverview } from '../../../../testing/histories';
import { computeCondition, getIncompleteChecks } from '../computeCondition';

function createFourTireReport(minMm = 6) {
  return createTireReport({
    tireReadings: ROAD_POSITIONS.map((position) => createTireReading({ position, minMm })),
  });
}

const CLEAN_REPORTS = [createEngineReport(), createCleanPaintReport(), createFourTireReport()];

function computeWith(overrides, reports = CLEAN_REPORTS, now = TIMESTAMP) {
  return computeCondition(createHistory(reports, overrides), createSettings(), now);
}

describe("a vehicle's status", () => {
  it.each([
    ['no check', [], 'unchecked'],
    ['one clean check', CLEAN_REPORTS.slice(0, 1), 'partial'],
    ['every check clean', CLEAN_REPORTS, 'ok'],
  ])('with %s is %s', (_description, reports, expected) => {
    expect(createOverview(reports).condition.status).toBe(expected);
  });

  it('ignores the engine of an electric vehicle', () => {
    const knockReport = createEngineReport({
      engineFindings: createEngineFindings({ knock: 0.9 }),
    });
    expect(
      createOverview([knockReport, ...CLEAN_REPORTS.slice(1)], { powertrain: 'electric' }).condition
        .status,
    ).toBe('ok');
  });

  it('ignores a good spare that was measured long ago', () => {
    const spare = createTireReading({ position: 'spare', measuredAt: 0 });
    expect(
      createOverview([...CLEAN_REPORTS, createTireReport({ tireReadings: [spare] })]).condition
        .status,
    ).toBe('ok');
  });
});

describe("a panel's status", () => {
  function getFrontStatus(overrides) {
    return createOverview([createPaintReport(overrides)]).condition.paint.panels[0].status;
  }

  it.each([
    [{ depthClass: 'primer/metal' }, 'attention'],
    [{ dismissedAt: TIMESTAMP }, 'ok'],
    [{ isSuggestion: true }, 'uncertain'],
    [{ isSuggestion: true, confirmedAt: TIMESTAMP }, 'attention'],
    [{ isSuggestion: true, dismissedAt: TIMESTAMP }, 'ok'],
  ])('with a finding of %j is %s', (finding, expected) => {
    expect(getFrontStatus({ paintFindings: [createPaintFinding(finding)] })).toBe(expected);
  });

  it.each([
    [{ qualityIssue: 'dark' }, 'uncertain'],
    [{ agingScore: null }, 'unchecked'],
  ])('with only a photo of %j is %s', (photo, expected) => {
    expect(getFrontStatus({ photos: [createPaintPhoto(photo)] })).toBe(expected);
  });
});

describe('tire sets', () => {
  const periods = getMountPeriods('car', []);

  it('apply a 4.0 mm threshold to winter tires', () => {
    const tireHistory = { periods, sets: [{ id: 'car-original', season: 'winter' }], tires: [] };
    expect(computeWith({ tireHistory }, [createFourTireReport(3.9)]).tire.status).toBe('attention');
  });

  function listAgeAdvice(manufactureYear, resolutions = []) {
    const tires = [{ id: 'car-original-FL', manufactureYear, manufactureWeek: 1 }];
    return computeWith({ tireHistory: { periods, sets: [], tires }, resolutions }).defects.map(
      ({ advice }) => advice,
    );
  }

  it.each([
    [2021, []],
    [2020, ['inspect']],
    [2016, ['replace']],
  ])('give a tire of %d the advice %j in 2026', (manufactureYear, expected) => {
    expect(listAgeAdvice(manufactureYear)).toEqual(expected);
  });

  it.each([
    [2018, []],
    [2016, ['replace']],
  ])(
    'give a tire of %d that was inspected a year ago the advice %j',
    (manufactureYear, expected) => {
      const subject = { type: 'tire', tireId: 'car-original-FL', cause: 'age' };
      const resolvedAt = addYears(TIMESTAMP, -1).getTime();
      expect(
        listAgeAdvice(manufactureYear, [{ subject, resolvedAt, sequence: resolvedAt }]),
      ).toEqual(expected);
    },
  );
});

describe('the checklist', () => {
  it.each([
    [['problem'], 'attention'],
    [['problem', 'fine'], 'ok'],
    [['fine', 'problem'], 'attention'],
  ])('with the answers %j leaves a clean vehicle at %s', (outcomes, expected) => {
    const checklistAnswers = outcomes.map((outcome, sequence) => ({
      item: 'leaks',
      outcome,
      sequence,
    }));
    expect(computeWith({ checklistAnswers }).status).toBe(expected);
  });
});

describe('getIncompleteChecks', () => {
  it('includes a check that has a defect and an unchecked part', () => {
    const damagedFront = createPaintReport({ paintFindings: [createPaintFinding()] });
    expect(
      getIncompleteChecks(
        computeWith({}, [createEngineReport(), damagedFront, createFourTireReport()]),
      ),
    ).toEqual(['paint']);
  });
});
