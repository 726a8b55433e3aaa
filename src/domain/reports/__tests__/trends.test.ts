import { getPeriodStart, hasTrend } from '../trends';

describe('getPeriodStart', () => {
  it.each([
    ['halfYear', new Date(2026, 1, 28)],
    ['year', new Date(2025, 7, 31)],
    ['all', new Date(0)],
  ])('counts %s back from 31 August', (period, expected) => {
    expect(getPeriodStart(period, new Date(2026, 7, 31).getTime())).toBe(expected.getTime());
  });
});

describe('hasTrend', () => {
  it.each([
    [[], false],
    [['a', 'a'], false],
    [['a', 'b'], true],
  ])('maps the points of reports %j to %s', (reportIds, expected) => {
    expect(hasTrend(reportIds.map((reportId) => ({ reportId })))).toBe(expected);
  });
});
