import { assessObservations, type Observation } from '../liveAssessment';

function observeSpeeds(rpms: (number | null)[], engineProbability = 1): Observation[] {
  return rpms.map((rpm) => ({
    engineProbability,
    engineSpeed: { rpm: rpm ?? 600, isReliable: rpm !== null },
  }));
}

function observeProbabilities(probabilities: (number | null)[]): Observation[] {
  return probabilities.map((engineProbability) => ({ engineProbability, engineSpeed: null }));
}

describe('assessObservations', () => {
  it.each([
    { rpms: [750], expected: null },
    { rpms: [750, 760], expected: 760 },
    { rpms: [750, null, 760], expected: null },
    { rpms: [750, 760, 1520], expected: 760 },
    { rpms: [750, 760, null, null, null], expected: 760 },
    { rpms: [750, 760, null, null, null, null], expected: null },
    { rpms: [2000, 2000, 800, 790], expected: 790 },
  ])('gives $expected rpm after $rpms', ({ rpms, expected }) => {
    expect(assessObservations(observeSpeeds(rpms)).rpm).toBe(expected);
  });

  it.each([
    { probabilities: [0.1], expected: null },
    { probabilities: [0.1, 0.1], expected: 'engineAbsent' },
    { probabilities: [0.9, 0.9, 0.1], expected: null },
    { probabilities: [0.1, 0.1, 0.1, 0.9, 0.9], expected: null },
    { probabilities: [null, null, null], expected: null },
  ])('gives the problem $expected after $probabilities', ({ probabilities, expected }) => {
    expect(assessObservations(observeProbabilities(probabilities)).problem).toBe(expected);
  });

  it.each([
    { rpm: 1300, expected: null },
    { rpm: 1301, expected: 'aboveIdle' },
  ])('gives the problem $expected at $rpm rpm', ({ rpm, expected }) => {
    expect(assessObservations(observeSpeeds([rpm, rpm])).problem).toBe(expected);
  });

  it('gives no speed for a rhythmic sound that is not an engine', () => {
    expect(assessObservations(observeSpeeds([1500, 1500], 0.1)).rpm).toBeNull();
  });
});
