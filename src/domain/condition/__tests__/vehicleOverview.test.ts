import { addDays } from 'date-fns/addDays';

import {
  createCleanPaintReport,
  createEngineFindings,
  createOverview,
  createReport,
  createTireReading,
  createVehicle,
  TIMESTAMP,
} from '../../../../testing/builders';
import { ROAD_POSITIONS } from '../../tire/tire';
import { getRecheckAt, getVehicleStatus } from '../vehicleOverview';

function createOkOverview(overrides = {}) {
  return createOverview({
    engineReport: createReport({ engineFindings: createEngineFindings() }),
    paintReport: createCleanPaintReport(),
    tireReadings: ROAD_POSITIONS.map((position) => createTireReading({ position })),
    ...overrides,
  });
}

describe('getVehicleStatus', () => {
  it('returns unchecked without any result', () => {
    expect(getVehicleStatus(createOverview())).toBe('unchecked');
  });

  it('returns ok when every check is ok', () => {
    expect(getVehicleStatus(createOkOverview())).toBe('ok');
  });

  it('returns partial when a check has not run', () => {
    expect(getVehicleStatus(createOkOverview({ engineReport: null }))).toBe('partial');
  });

  it('returns partial when a road tire is unchecked', () => {
    const tireReadings = ['FL', 'FR', 'RL', 'spare'].map((position) =>
      createTireReading({ position }),
    );
    expect(getVehicleStatus(createOkOverview({ tireReadings }))).toBe('partial');
  });

  it('returns partial when a body zone is unchecked', () => {
    const paintReport = createCleanPaintReport(['left']);
    expect(getVehicleStatus(createOkOverview({ paintReport }))).toBe('partial');
  });

  it('requires no engine check of an electric vehicle', () => {
    const vehicle = createVehicle({ powertrain: 'electric' });
    expect(getVehicleStatus(createOkOverview({ vehicle, engineReport: null }))).toBe('ok');
  });

  it('returns the worst result even when checks are missing', () => {
    expect(
      getVehicleStatus(createOkOverview({ tireReadings: [createTireReading({ minMm: 1 })] })),
    ).toBe('urgent');
  });
});

describe('getRecheckAt', () => {
  it.each([
    [6, 90],
    [2, 30],
    [1, 30],
  ])('follows a depth of %d mm by %d days', (minMm, dayCount) => {
    const overview = createOverview({ tireReadings: [createTireReading({ minMm })] });
    expect(getRecheckAt(overview)).toBe(addDays(TIMESTAMP, dayCount).getTime());
  });

  it('keeps the short interval when a later ok check is of another type', () => {
    const tireReadings = [createTireReading({ minMm: 2, measuredAt: TIMESTAMP - 1000 })];
    expect(getRecheckAt(createOkOverview({ tireReadings }))).toBe(addDays(TIMESTAMP, 30).getTime());
  });

  it('returns null for a vehicle under evaluation', () => {
    expect(
      getRecheckAt(createOkOverview({ vehicle: createVehicle({ purpose: 'evaluating' }) })),
    ).toBeNull();
  });

  it('returns null without any result', () => {
    expect(getRecheckAt(createOverview())).toBeNull();
  });
});
