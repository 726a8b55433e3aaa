import { createEngineFindings } from '../../../../testing/builders';
import { findRecordingError, getEngineStatus, getDetectedFaults, getSeverity } from '../engine';

describe('getSeverity', () => {
  it.each([
    [0, 'none'],
    [0.299, 'none'],
    [0.3, 'low'],
    [0.549, 'low'],
    [0.55, 'medium'],
    [0.799, 'medium'],
    [0.8, 'high'],
    [1, 'high'],
  ])('maps %d to %s', (probability, expected) => {
    expect(getSeverity(probability)).toBe(expected);
  });

  it.each([NaN, -0.1, 1.1])('rejects %d', (probability) => {
    expect(() => getSeverity(probability)).toThrow(RangeError);
  });
});

describe('getEngineStatus', () => {
  it.each([
    [{}, 'ok'],
    [{ belt: 0.3 }, 'attention'],
    [{ belt: 0.6 }, 'attention'],
    [{ belt: 0.4, misfire: 0.8 }, 'urgent'],
  ])('maps %j to %s', (probabilities, expected) => {
    expect(
      getEngineStatus({ findings: createEngineFindings(probabilities), clippingRatio: 0 }),
    ).toBe(expected);
  });

  it.each([
    [{}, 'uncertain'],
    [{ knock: 0.9 }, 'urgent'],
  ])('maps a clipped recording with %j to %s', (probabilities, expected) => {
    expect(
      getEngineStatus({ findings: createEngineFindings(probabilities), clippingRatio: 0.06 }),
    ).toBe(expected);
  });
});

describe('getDetectedFaults', () => {
  it('lists the findings above none, most probable first', () => {
    const faults = getDetectedFaults(createEngineFindings({ knock: 0.4, belt: 0.29, valve: 0.7 }));
    expect(faults.map(({ issue }) => issue)).toEqual(['valve', 'knock']);
  });
});

describe('findRecordingError', () => {
  it.each([
    [9.99, -20, 'RECORDING_TOO_SHORT'],
    [10, -20, null],
    [12, -50, null],
    [12, -50.1, 'RECORDING_SILENT'],
    [7, -90, 'RECORDING_TOO_SHORT'],
  ])('maps %d s at %d dBFS to %s', (durationS, rmsDbfs, expected) => {
    expect(findRecordingError({ durationS, rmsDbfs })).toBe(expected);
  });
});
