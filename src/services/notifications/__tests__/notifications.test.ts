import { addDays } from 'date-fns/addDays';

import {
  createGaugeEntry,
  createSettings,
  createVehicleDetails,
} from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { saveVehicle } from '../../garage/vehicles';
import { saveGaugeReading } from '../../reports/reportEdits';
import { deleteVehicle } from '../../storage/deletion';
import { updateReminders, updateTireAlert } from '../notifications';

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

function listNotifications() {
  return context.notificationScheduler.listNotifications();
}

describe('updateTireAlert', () => {
  it.each([2.9, 1.5])('delivers an alert for %d mm that opens the report', async (depthMm) => {
    const reportId = await addGaugeReport(depthMm);
    await updateTireAlert(context, reportId);
    expect(listNotifications()).toMatchObject([
      { target: { reportId }, deliverAt: null, body: expect.stringContaining(`${depthMm}`) },
    ]);
  });

  it('uses the language and the depth unit of the settings', async () => {
    await updateTireAlert(
      withSettings({ language: 'zh-Hans', depthUnit: '32nds' }),
      await addGaugeReport(2.4),
    );
    expect(listNotifications()[0].body).toMatch(/左前.*3\/32/);
  });

  it('delivers nothing for a fair tire', async () => {
    await updateTireAlert(context, await addGaugeReport(3));
    expect(listNotifications()).toEqual([]);
  });

  it('delivers nothing when reminders are off', async () => {
    await updateTireAlert(withSettings({ remindersOn: false }), await addGaugeReport(1));
    expect(listNotifications()).toEqual([]);
  });

  it.each([
    ['undetermined', 1],
    ['denied', 0],
  ])('with a permission that is %s delivers %d alerts', async (status, expectedCount) => {
    context.permissions.statuses.notifications = status;
    await updateTireAlert(context, await addGaugeReport(1));
    expect(listNotifications()).toHaveLength(expectedCount);
  });

  it('withdraws the alert when a gauge shows that the tire is good', async () => {
    const reportId = await addGaugeReport(2);
    await updateTireAlert(context, reportId);
    await saveGaugeReading(context, { reportId, entry: createGaugeEntry('FL', 5) });
    await updateTireAlert(context, reportId);
    expect(listNotifications()).toEqual([]);
  });
});

describe('updateReminders', () => {
  const now = Date.now();

  beforeEach(() => addGaugeReport(2, now));

  it('schedules a reminder 30 days after a result that needs attention', async () => {
    await updateReminders(context);
    expect(listNotifications()).toMatchObject([
      { target: { vehicleId }, deliverAt: addDays(now, 30).getTime() },
    ]);
  });

  it('moves the reminder to 90 days after a new ok result', async () => {
    await updateReminders(context);
    await addGaugeReport(8, now + 1000);
    await updateReminders(context);
    expect(listNotifications()).toMatchObject([{ deliverAt: addDays(now + 1000, 90).getTime() }]);
  });

  it('schedules nothing for a date that has passed', async () => {
    await addTireReport(context, {
      vehicleId: await addVehicle(context),
      createdAt: addDays(now, -31).getTime(),
      gaugeDepthsMm: { FL: 2 },
    });
    await updateReminders(context);
    expect(listNotifications()).toMatchObject([{ target: { vehicleId } }]);
  });

  it('cancels the reminder of a vehicle that is no longer owned', async () => {
    await updateReminders(context);
    await saveVehicle(context, {
      vehicleId,
      details: createVehicleDetails({ purpose: 'evaluating' }),
    });
    await updateReminders(context);
    expect(listNotifications()).toEqual([]);
  });

  it('leaves no reminder when reminders are turned off during an update', async () => {
    await Promise.all([
      updateReminders(context),
      updateReminders(withSettings({ remindersOn: false })),
    ]);
    expect(listNotifications()).toEqual([]);
  });

  it('leaves no reminder for a vehicle that is deleted during an update', async () => {
    await Promise.all([updateReminders(context), deleteVehicle(context, vehicleId)]);
    expect(listNotifications()).toEqual([]);
  });
});
