import {
  createCleanPaintReport,
  createEngineFindings,
  createOverview,
  createReport,
  createTireReading,
} from '../../../testing/builders';
import { describeEngineVerdict } from '../engineText';
import { createLocalizer } from '../localizer';
import { describeReportStatus } from '../reportText';
import {
  describeRemainingDistance,
  describeSafety,
  describeTireVerdict,
  describeUncertainTires,
} from '../tireText';
import { describeCheckResult, describeCheckStatus } from '../vehicleText';

const localizer = createLocalizer({ language: 'en', depthUnit: 'mm' });

describe('createLocalizer', () => {
  it.each([
    ['en', '9 Jan 2027'],
    ['zh-Hans', '2027年1月9日'],
  ])('formats a date in %s', (language, expected) => {
    const { formatDate } = createLocalizer({ language, depthUnit: 'mm' });

    expect(formatDate(new Date(2027, 0, 9).getTime())).toBe(expected);
  });

  it.each([
    [0.004, '<1%'],
    [1, '99%'],
    [0.299, '29%'],
    [0.29, '29%'],
    [0.3, '30%'],
    [0.58, '58%'],
  ])('formats probability %d as %s', (probability, expected) => {
    expect(localizer.formatPercent(probability)).toBe(expected);
  });

  it('leaves translation syntax in a nickname unchanged', () => {
    const nickname = '{{count}} $t(common.save) $&';

    expect(localizer.t('vehicle.deleteTitle', { nickname })).toBe(`Delete ${nickname}?`);
  });
});

describe('describeEngineVerdict', () => {
  it('names the most probable fault', () => {
    const findings = createEngineFindings({ belt: 0.71, bearing: 0.34 });

    expect(describeEngineVerdict(localizer, findings)).toBe('Belt noise likely');
  });
});

describe('describeTireVerdict', () => {
  it.each([
    [[6, 6, 6, 6], 'Tread looks good'],
    [[6, 6], '2 tires look good'],
    [[3.5, 6, 6, 6], 'Keep an eye on 1 tire'],
    [[2.4, 2, 6, 6], 'Replace 2 tires soon'],
    [[1.5, 2, 6, 6], '1 tire is unsafe'],
  ])('describes depths %j as "%s"', (depthsMm, expected) => {
    const readings = depthsMm.map((minMm) => createTireReading({ minMm }));

    expect(describeTireVerdict(localizer, readings)).toBe(expected);
  });

  it('asks for a measurement instead of calling an uncertain tire good', () => {
    const readings = [createTireReading({ minMm: 4.2, isGaugeCheckNeeded: true })];

    expect(describeTireVerdict(localizer, readings)).toBe('Measure 1 tire to be sure');
  });
});

describe('describeSafety', () => {
  it('does not use the ok tone for a good tire that is uncertain', () => {
    const reading = createTireReading({ minMm: 4.2, isGaugeCheckNeeded: true });

    expect(describeSafety(localizer, reading)).toEqual({ text: 'Good', tone: 'fair' });
  });
});

describe('describeUncertainTires', () => {
  it('names only the uncertain positions', () => {
    const readings = [
      createTireReading({ position: 'FL' }),
      createTireReading({ position: 'RR', isGaugeCheckNeeded: true }),
    ];

    expect(describeUncertainTires(localizer, readings)).toMatch(/^Rear right: /);
  });
});

describe('describeReportStatus', () => {
  it.each([
    [4.2, 'Measure'],
    [2.4, 'Attention'],
  ])('describes an uncertain depth of %d mm as "%s"', (minMm, expected) => {
    const tireReadings = [createTireReading({ minMm, isGaugeCheckNeeded: true })];
    const report = createReport({ type: 'tire', tireReadings });

    expect(describeReportStatus(localizer, report).text).toBe(expected);
  });
});

describe('describeCheckStatus', () => {
  it('reads OK when every body zone is without findings', () => {
    const overview = createOverview({ paintReport: createCleanPaintReport() });

    expect(describeCheckStatus(localizer, overview, 'paint').text).toBe('OK');
  });

  it('counts the zones of a partial paint check', () => {
    const overview = createOverview({ paintReport: createCleanPaintReport(['left', 'hood']) });

    expect(describeCheckStatus(localizer, overview, 'paint').text).toBe('2 of 6 OK');
  });

  it('does not read OK while one of four good tires is uncertain', () => {
    const tireReadings = [true, false, false, false].map((isGaugeCheckNeeded) =>
      createTireReading({ isGaugeCheckNeeded }),
    );

    expect(describeCheckStatus(localizer, createOverview({ tireReadings }), 'tire').text).toBe(
      'Measure',
    );
  });
});

describe('describeRemainingDistance', () => {
  it.each([
    [null, 'km', 'Not enough history'],
    [0, 'km', 'Replace now'],
    [12_667, 'km', 'About 12,700\u00a0km'],
    [19_000, 'mi', 'About 11,800\u00a0mi'],
  ])('describes %s km in %s as "%s"', (estReplaceKm, unit, expected) => {
    expect(describeRemainingDistance(localizer, estReplaceKm, unit)).toBe(expected);
  });
});

describe('describeCheckResult', () => {
  it('does not use the ok tone while one of four good tires is uncertain', () => {
    const tireReadings = [true, false, false, false].map((isGaugeCheckNeeded) =>
      createTireReading({ isGaugeCheckNeeded }),
    );

    expect(describeCheckResult(localizer, createOverview({ tireReadings }), 'tire').tone).toBe(
      'fair',
    );
  });

  it('does not use the ok tone when only one good tire was checked', () => {
    const overview = createOverview({ tireReadings: [createTireReading({ minMm: 7 })] });

    expect(describeCheckResult(localizer, overview, 'tire').tone).toBe('fair');
  });
});
