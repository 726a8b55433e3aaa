import { getChecklistItems } from '../checklist';

describe('getChecklistItems', () => {
  it.each([
    ['evaluating', 'petrol', 12],
    ['evaluating', null, 12],
    ['evaluating', 'hybrid', 13],
    ['evaluating', 'electric', 10],
    ['owned', 'diesel', 6],
    ['owned', 'electric', 7],
  ])('gives a vehicle that is %s and %s %d items', (purpose, powertrain, expected) => {
    expect(getChecklistItems({ purpose, powertrain })).toHaveLength(expected);
  });

  it('does not ask about the engine oil of an electric vehicle', () => {
    const items = getChecklistItems({ purpose: 'evaluating', powertrain: 'electric' });
    expect(items).not.toContain('oil');
  });

  it("keeps the buyer's list once the vehicle is bought", () => {
    const items = getChecklistItems({ purpose: 'owned', powertrain: 'petrol' }, [{ item: 'rust' }]);
    expect(items).toEqual(getChecklistItems({ purpose: 'evaluating', powertrain: 'petrol' }));
  });

  it('keeps an answered item when the powertrain changes', () => {
    const vehicle = { purpose: 'evaluating', powertrain: 'electric' };
    expect(getChecklistItems(vehicle, [{ item: 'oil' }])).toContain('oil');
  });
});
