import { measureSpeedAccuracy } from '../speedMetrics';

describe('measureSpeedAccuracy', () => {
  it.each([
    { rpm: 1250, correctRate: 1, wrongRate: 0 },
    { rpm: 1260, correctRate: 0, wrongRate: 1 },
    { rpm: null, correctRate: 0, wrongRate: 0 },
  ])('scores $rpm rpm against a nominal 1,000', ({ rpm, correctRate, wrongRate }) => {
    const metrics = measureSpeedAccuracy([{ source: 'hlcead', nominalRpm: 1000, rpm }]);

    expect(metrics).toMatchObject({
      rpm_correct_rate: { value: correctRate },
      rpm_wrong_rate: { value: wrongRate },
    });
  });
});
