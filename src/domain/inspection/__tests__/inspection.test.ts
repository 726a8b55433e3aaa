import { createEngineReport, createInspection } from '../../../../testing/builders';
import { createOverview } from '../../../../testing/histories';
import { getInspectionSteps } from '../inspection';

function createDetail({ reports = [], skippedChecks = [], powertrain = 'petrol' }) {
  return {
    inspection: createInspection({ skippedChecks }),
    ...createOverview([], { powertrain }),
    reports,
  };
}

describe('getInspectionSteps', () => {
  it('has no engine step for an electric vehicle', () => {
    const steps = getInspectionSteps(createDetail({ powertrain: 'electric' }));
    expect(steps.map(({ type }) => type)).toEqual(['paint', 'tire']);
  });

  it.each([
    ['complete', 'done'],
    ['failed', 'pending'],
    ['analysing', 'pending'],
  ])('maps a report that is %s to %s', (status, state) => {
    const report = createEngineReport({ status });
    expect(getInspectionSteps(createDetail({ reports: [report] }))[0]).toEqual({
      type: 'engine',
      state,
      report,
    });
  });

  it('marks only the skipped check as skipped', () => {
    const steps = getInspectionSteps(createDetail({ skippedChecks: ['paint'] }));
    expect(steps.map(({ state }) => state)).toEqual(['pending', 'skipped', 'pending']);
  });

  it('marks a skipped check as done once it has a result', () => {
    const detail = createDetail({ skippedChecks: ['engine'], reports: [createEngineReport()] });
    expect(getInspectionSteps(detail)[0].state).toBe('done');
  });

  it('prefers a complete report to a later failed attempt', () => {
    const reports = [createEngineReport({ status: 'failed' }), createEngineReport()];
    expect(getInspectionSteps(createDetail({ reports }))[0].report).toBe(reports[1]);
  });
});
