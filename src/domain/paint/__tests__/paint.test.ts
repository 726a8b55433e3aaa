import { getAgingLevel } from '../paint';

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
