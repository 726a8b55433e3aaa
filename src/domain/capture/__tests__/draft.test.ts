import { createGaugeEntry, createPhoto } from '../../../../testing/builders';
import { countDraftItems, createEmptyDraft, getNextPosition } from '../draft';

function createDraft(photoPositions, gaugePositions) {
  return {
    ...createEmptyDraft({ vehicleId: 'vehicle-1', type: 'tire' }),
    photos: photoPositions.map((tirePosition) => createPhoto({ tirePosition })),
    gaugeEntries: gaugePositions.map((position) => createGaugeEntry(position, 5)),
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
