import { createPaintFinding } from '../../../../testing/builders';
import { countMarks, getAgingLevel } from '../paint';

describe('getAgingLevel', () => {
  it.each([
    [0, 'slight'],
    [39, 'slight'],
    [40, 'moderate'],
    [69, 'moderate'],
    [70, 'severe'],
  ])('maps %d to %s', (agingScore, expected) => {
    expect(getAgingLevel(agingScore)).toBe(expected);
  });
});

describe('countMarks', () => {
  it.each([
    ['two chips on one photo', 2, [{ mediaId: 'a' }, { mediaId: 'a' }]],
    ['a chip on two photos of one panel', 1, [{ mediaId: 'a' }, { mediaId: 'b' }]],
    ['a chip on each of two panels', 2, [{ mediaId: 'a' }, { mediaId: 'b', zone: 'roof' }]],
    ['a dismissed chip', 0, [{ mediaId: 'a', dismissedAt: 1 }]],
  ])('counts %s as %d', (_description, expected, overrides) => {
    const findings = overrides.map((override) => createPaintFinding({ ...override, kind: 'chip' }));

    expect(countMarks(findings, 'chip')).toBe(expected);
  });
});
