import { createEvenMeasurement, createTirePhoto } from '../../../../testing/builders';
import { countDraftItems, createEmptyDraft, getNextPosition } from '../draft';

function createDraft(photoPositions, gaugePositions) {
  return {
    ...createEmptyDraft({ vehicleId: 'vehicle-1', type: 'tire', target: { kind: 'newReport' } }),
    photos: photoPositions.map((tirePosition) => createTirePhoto({ tirePosition })),
    measurements: gaugePositions.map((position) => createEvenMeasurement(position, 5)),
  };
}

describe('getNextPosition', () => {
  it('skips positions that have a photo or a gauge entry', () => {
    expect(getNextPosition(createDraft(['FR'], ['RL']), 'FL')).toBe('RR');
  });

  it('does not advance to the spare', () => {
    expect(getNextPosition(createDraft(['FL', 'FR', 'RL'], []), 'RR')).toBe('RR');
  });
});

describe('countDraftItems', () => {
  it('counts photos and gauge entries', () => {
    expect(countDraftItems(createDraft(['FL', 'FR'], ['RL']))).toBe(3);
  });
});
