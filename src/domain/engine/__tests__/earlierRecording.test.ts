import { createEngineFindings } from '../../../../testing/builders';
import { findBaseline } from '../earlierRecording';

function createCandidate({ probabilities = {}, clippingRatio = 0, rpm = 750 } = {}) {
  return { findings: createEngineFindings(probabilities), recording: { clippingRatio, rpm } };
}

describe('findBaseline', () => {
  const faulty = createCandidate({ probabilities: { belt: 0.9 } });
  const clipped = createCandidate({ clippingRatio: 0.2 });

  it.each([
    ['has a fault', faulty],
    ['is clipped', clipped],
    ['is above idle', createCandidate({ rpm: 2000 })],
  ])('skips a newer recording that %s', (_, newer) => {
    const older = createCandidate();

    expect(findBaseline([newer, older, createCandidate()])).toBe(older);
  });

  it('prefers a recording with a fault to a clipped one', () => {
    expect(findBaseline([clipped, faulty])).toBe(faulty);
  });

  it('returns the only recording even if it is clipped', () => {
    expect(findBaseline([clipped])).toBe(clipped);
  });
});
