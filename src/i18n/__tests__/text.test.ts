import { ROAD_POSITIONS } from '@/domain/tire/tire';

import {
  createCleanPaintReport,
  createEngineFindings,
  createTireReport,
  createTireReading,
} from '../../../testing/builders';
import { createOverview } from '../../../testing/histories';
import { describeCheckResult, describeCheckStatus } from '../conditionText';
import { describeEngineVerdict } from '../engineText';
import { createLocalizer } from '../localizer';
import { describeReportStatus } from '../reportText';
import {
  describeRemainingDistance,
  describeSafety,
  describeTireVerdict,
  listTireAdvice,
} from '../tireText';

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
    const readings = [createTireReading({ minMm: 4.2, lowerBoundMm: 2.9 })];

    expect(describeTireVerdict(localizer, readings)).toBe('Measure 1 tire to be sure');
  });
});

describe('describeSafety', () => {
  it('calls an uncertain tire neither good nor fair', () => {
    const reading = createTireReading({ minMm: 4.2, lowerBoundMm: 2.9 });

    expect(describeSafety(localizer, reading)).toEqual({ text: 'Measure', tone: 'uncertain' });
  });
});

describe('listTireAdvice', () => {
  it('names an unsafe tire first, then the worn and the doubtful ones', () => {
    const readings = [
      createTireReading({ position: 'FL', minMm: 4, lowerBoundMm: 2.5 }),
      createTireReading({ position: 'FR', minMm: 2.4 }),
      createTireReading({ position: 'RL', minMm: 2.2 }),
      createTireReading({ position: 'RR', minMm: 1.2 }),
    ];

    expect(listTireAdvice(localizer, readings)).toEqual([
      expect.stringMatching(/^Rear right: below the 1.6.mm limit/),
      expect.stringMatching(/^Front right, Rear left: plan new tires/),
      expect.stringMatching(/^Front left: .*Measure/),
    ]);
  });
});

describe('describeReportStatus', () => {
  it.each([
    ['uncertain', 'Measure'],
    ['partial', '1 of 4'],
    ['outdated', 'Outdated'],
  ])('describes a tire report that is %s as "%s"', (overall, expected) => {
    const report = { ...createTireReport({ tireReadings: [createTireReading()] }), overall };

    expect(describeReportStatus(localizer, report).text).toBe(expected);
  });
});

describe('describeCheckStatus', () => {
  it.each([
    [undefined, 'OK'],
    [['left', 'hood'], '2 of 6'],
  ])('describes the clean zones %j as "%s"', (zones, expected) => {
    const { paint } = createOverview([createCleanPaintReport(zones)]).condition;

    expect(describeCheckStatus(localizer, 'paint', paint).text).toBe(expected);
  });
});

describe('describeRemainingDistance', () => {
  it.each([
    [null, 'km', 'Not enough history'],
    [0, 'km', 'Replace now'],
    [30, 'km', 'About 100\u00a0km'],
    [80_001, 'km', 'More than 80,000\u00a0km'],
    [12_667, 'km', 'About 12,700\u00a0km'],
    [19_000, 'mi', 'About 11,800\u00a0mi'],
  ])('describes %s km in %s as "%s"', (estReplaceKm, unit, expected) => {
    expect(describeRemainingDistance(localizer, estReplaceKm, unit)).toBe(expected);
  });
});

describe('describeCheckResult', () => {
  function describeTires(readingOptions) {
    const tireReadings = readingOptions.map((options, index) =>
      createTireReading({ position: ROAD_POSITIONS[index], ...options }),
    );
    return describeCheckResult(
      localizer,
      createOverview([createTireReport({ tireReadings })]).condition,
      'tire',
    );
  }

  it('reads "Measure" while one of four good tires is uncertain', () => {
    expect(describeTires([{ lowerBoundMm: 2.9 }, {}, {}, {}])).toEqual({
      text: 'Measure',
      tone: 'uncertain',
    });
  });

  it('gives the coverage when only one good tire was checked', () => {
    expect(describeTires([{}])).toEqual({ text: '1 of 4 tires', tone: 'partial' });
  });

  it('gives the lowest depth of four good tires', () => {
    expect(describeTires([{}, { minMm: 4.6 }, {}, {}])).toEqual({
      text: '4.6\u00a0mm',
      tone: 'ok',
    });
  });
});
