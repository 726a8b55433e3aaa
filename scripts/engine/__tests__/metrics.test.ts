import { measureAccuracy } from '../metrics';

function createPrediction(label: string, groupId: string, knockProbability: number | null) {
  const probabilities = knockProbability === null ? null : [knockProbability, 0, 0, 0, 0];
  return { label, groupId, probabilities };
}

describe('measureAccuracy', () => {
  it('counts a tie as half in the AUROC', () => {
    const metrics = measureAccuracy([
      createPrediction('knock', 'a', 0.5),
      createPrediction('healthy', 'b', 0.5),
      createPrediction('healthy', 'c', 0.1),
    ]);

    expect(metrics.auroc_knock.value).toBe(0.75);
  });

  it('does not count other_fault as a negative', () => {
    const metrics = measureAccuracy([
      createPrediction('knock', 'a', 0.5),
      createPrediction('healthy', 'b', 0.1),
      createPrediction('other_fault', 'c', 0.9),
    ]);

    expect(metrics.auroc_knock.value).toBe(1);
  });

  it('scores a group by the mean of its clips', () => {
    const metrics = measureAccuracy([
      createPrediction('healthy', 'a', 0.4),
      createPrediction('healthy', 'a', 0.1),
    ]);

    expect(metrics.healthy_specificity).toMatchObject({ value: 1, sampleCount: 1 });
  });

  it('scores a rejected engine clip as 0', () => {
    const metrics = measureAccuracy([
      createPrediction('knock', 'a', 0.5),
      createPrediction('knock', 'a', null),
    ]);

    expect(metrics.fault_recall.value).toBe(0);
  });

  it('counts misfire recall per clip', () => {
    const metrics = measureAccuracy([
      { label: 'misfire', groupId: 'a', probabilities: [0, 0, 0, 0, 0.9] },
      { label: 'misfire', groupId: 'a', probabilities: [0.9, 0, 0, 0, 0.29] },
    ]);

    expect(metrics.misfire_recall).toMatchObject({ value: 0.5, sampleCount: 2 });
  });

  it('counts rejections per clip', () => {
    const metrics = measureAccuracy([
      createPrediction('other_fault', 'a', 0),
      createPrediction('other_fault', 'a', null),
      createPrediction('not_engine', 'b', null),
    ]);

    expect(metrics).toMatchObject({
      engine_rejection_rate: { value: 0.5 },
      non_engine_rejection_rate: { value: 1 },
    });
  });
});
