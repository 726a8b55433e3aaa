import { addDays } from 'date-fns/addDays';

import { getOriginalSetId } from '@/domain/tire/tireChanges';

import {
  createEvenMeasurement,
  createSettings,
  createVehicleDetails,
} from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { saveVehicle } from '../../garage/vehicles';
import { deleteVehicle } from '../../storage/deletion';
import { saveMeasurement } from '../../tires/measurements';
import { recordTireChange } from '../../tires/tireChanges';
import { updateNotifications } from '../notifications';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

function withSettings(overrides) {
  return { ...context, settings: createSettings(overrides) };
}

function addGaugeReport(depthMm, createdAt) {
  return addTireReport(context, { vehicleId, createdAt, gaugeDepthsMm: { FL: depthMm } });
}

function listAlerts() {
  return context.notificationScheduler
    .listNotifications()
    .filter(({ deliverAt }) => deliverAt === null);
}

function listReminders() {
  return context.notificationScheduler
    .listNotifications()
    .filter(({ deliverAt }) => deliverAt !== null);
}

function getMorningAfter(timestamp, dayCount) {
  return addDays(timestamp, dayCount).setHours(10, 0, 0, 0);
}

function swapTo(setId) {
  return recordTireChange(context, {
    vehicleId,
    action: { kind: 'swap', setId },
    odometer: 1,
    odoUnit: 'km',
  });
}

describe('tire alerts', () => {
  it.each([2.9, 1.5])('delivers an alert for %d mm that opens the report', async (depthMm) => {
    const reportId = await addGaugeReport(depthMm);
    await updateNotifications(context);
    expect(listAlerts()).toMatchObject([
      { target: { reportId }, deliverAt: null, body: expect.stringContaining(`${depthMm}`) },
    ]);
  });

  it('uses the language and the depth unit of the settings', async () => {
    await addGaugeReport(2.4);
    await updateNotifications(withSettings({ language: 'zh-Hans', depthUnit: '32nds' }));
    expect(listAlerts()[0].body).toMatch(/左前.*3\/32/);
  });

  it('delivers nothing for a fair tire', async () => {
    await addGaugeReport(3);
    await updateNotifications(context);
    expect(listAlerts()).toEqual([]);
  });

  it('delivers nothing when reminders are off', async () => {
    await addGaugeReport(1);
    await updateNotifications(withSettings({ remindersOn: false }));
    expect(listAlerts()).toEqual([]);
  });

  it.each([
    ['undetermined', 1],
    ['denied', 0],
  ])('with a permission that is %s delivers %d alerts', async (status, expectedCount) => {
    context.permissions.statuses.notifications = status;
    await addGaugeReport(1);
    await updateNotifications(context);
    expect(listAlerts()).toHaveLength(expectedCount);
  });

  it('does not repeat the alert when another tire of the report is edited', async () => {
    const reportId = await addGaugeReport(2);
    await updateNotifications(context);
    await context.notificationScheduler.cancelAll();
    await saveMeasurement(context, { reportId, measurement: createEvenMeasurement('RR', 5) });
    await updateNotifications(await createTestContext(context));
    expect(listAlerts()).toEqual([]);
  });

  it('alerts again when a correction makes the worn tire unsafe', async () => {
    const reportId = await addGaugeReport(2);
    await updateNotifications(context);
    await saveMeasurement(context, { reportId, measurement: createEvenMeasurement('FL', 1.2) });
    await updateNotifications(context);
    expect(listAlerts()).toMatchObject([{ title: '1 tire is unsafe' }]);
  });

  it('alerts and reminds when a stored set with an unsafe tire is fitted', async () => {
    await addGaugeReport(1.2);
    await swapTo('winter');
    await updateNotifications(context);
    await swapTo(getOriginalSetId(vehicleId));
    await updateNotifications(context);
    expect([listAlerts().length, listReminders().length]).toEqual([1, 1]);
  });

  it('withdraws the alert when a gauge shows that the tire is good', async () => {
    const reportId = await addGaugeReport(2);
    await updateNotifications(context);
    await saveMeasurement(context, { reportId, measurement: createEvenMeasurement('FL', 5) });
    await updateNotifications(context);
    expect(listAlerts()).toEqual([]);
  });
});

describe('reminders', () => {
  const now = Date.now();

  beforeEach(() => addGaugeReport(2, now));

  it('schedules a reminder 30 days after a result that needs attention', async () => {
    await updateNotifications(context);
    expect(listReminders()).toMatchObject([
      { target: { vehicleId }, deliverAt: getMorningAfter(now, 30) },
    ]);
  });

  it('moves the reminder to 90 days after a new ok result', async () => {
    await updateNotifications(context);
    await addGaugeReport(8, now + 1000);
    await updateNotifications(context);
    expect(listReminders()).toMatchObject([{ deliverAt: getMorningAfter(now + 1000, 90) }]);
  });

  it('reminds tomorrow of a date that has passed', async () => {
    await addPaintReport(context, { vehicleId, createdAt: addDays(now, -91).getTime() });
    await updateNotifications(context);
    expect(listReminders()).toMatchObject([
      { deliverAt: getMorningAfter(now, 1), body: 'The paint check is due.' },
    ]);
  });

  it('cancels the reminder of a vehicle that is no longer owned', async () => {
    await updateNotifications(context);
    await saveVehicle(context, {
      vehicleId,
      details: createVehicleDetails({ purpose: 'evaluating' }),
    });
    await updateNotifications(context);
    expect(listReminders()).toEqual([]);
  });

  it('leaves no reminder when reminders are turned off during an update', async () => {
    await Promise.all([
      updateNotifications(context),
      updateNotifications(withSettings({ remindersOn: false })),
    ]);
    expect(listReminders()).toEqual([]);
  });

  it('leaves no reminder for a vehicle that is deleted during an update', async () => {
    await Promise.all([updateNotifications(context), deleteVehicle(context, vehicleId)]);
    expect(listReminders()).toEqual([]);
  });
});
