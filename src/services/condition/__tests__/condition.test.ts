import { addDays } from 'date-fns/addDays';

import { FULL_BOX } from '@/domain/common/geometry';
import { getSellerQuestions } from '@/domain/condition/sellerQuestions';
import { BODY_ZONES } from '@/domain/paint/bodyAreas';

import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import {
  addEngineReport,
  addPaintReport,
  addTireReport,
  addVehicle,
} from '../../../../testing/seed';
import { addUserFinding, setFindingDismissed } from '../../paint/findings';
import { getReportDetail } from '../../reports/reportDetail';
import { recordTireChange } from '../../tires/tireChanges';
import { getDefectDetail } from '../defectDetail';
import { getVehicleOverview } from '../overviews';
import { resolveDefect, undoResolution } from '../resolutions';

const START = new Date(2026, 2, 10, 12).getTime();
const LEFT_SCRATCH = { zone: 'left', findings: [{ kind: 'scratch' }] };
const SCRATCH_SUBJECT = { type: 'paint', zone: 'left', panel: null, kind: 'scratch' };
const CLEAN_BODY = BODY_ZONES.map((zone) => ({ zone }));

let context, vehicleId;

function setDay(dayIndex) {
  jest.spyOn(Date, 'now').mockReturnValue(addDays(START, dayIndex).getTime());
}

beforeEach(async () => {
  setDay(0);
  context = await createTestContext();
  vehicleId = await addVehicle(context, { purpose: 'evaluating' });
});

afterEach(() => jest.restoreAllMocks());

const checkPaint = (...photos) => addPaintReport(context, { vehicleId, photos });
const checkEngine = (probabilities, options) =>
  addEngineReport(context, { vehicleId, probabilities, ...options });
const measureTires = (gaugeDepthsMm, options) =>
  addTireReport(context, { vehicleId, gaugeDepthsMm, ...options });
const resolve = (subject, outcome = 'repaired') =>
  resolveDefect(context, { vehicleId, subject, outcome, note: null });

async function getCondition() {
  return (await getVehicleOverview(context, vehicleId)).condition;
}

async function listChanges(reportId) {
  return (await getReportDetail(context, reportId)).changeSummary.changes;
}

describe('paint', () => {
  describe('after damage in two zones and then a clean third one', () => {
    beforeEach(async () => {
      await checkPaint(LEFT_SCRATCH, { zone: 'hood', findings: [{ kind: 'chip' }] });
      await checkPaint({ zone: 'front' });
    });

    it('needs attention, with both defects and three zones covered', async () => {
      expect((await getCondition()).paint).toMatchObject({
        status: 'attention',
        defects: [{ subject: { kind: 'chip' } }, { subject: { kind: 'scratch' } }],
        coverage: { unit: 'zone', checkedCount: 3, totalCount: 6 },
      });
    });

    it('keeps the questions for the seller', async () => {
      expect(getSellerQuestions(await getVehicleOverview(context, vehicleId))).toHaveLength(2);
    });
  });

  it('reports damage in a zone that was never checked as a first finding', async () => {
    await checkPaint({ zone: 'front' });
    expect(await listChanges(await checkPaint({ zone: 'front' }, LEFT_SCRATCH))).toMatchObject([
      { subject: SCRATCH_SUBJECT, trend: 'first' },
    ]);
  });

  it('keeps a dent that the user marked after a clean recheck', async () => {
    const [{ id: mediaId }] = (await loadReport(context, await checkPaint({}))).photos;
    await addUserFinding(context, { mediaId, kind: 'dent', box: FULL_BOX, depthClass: null });
    await checkPaint({});
    expect((await getCondition()).defects).toMatchObject([{ subject: { kind: 'dent' } }]);
  });

  it('says that a finding was dismissed before', async () => {
    const [{ id: findingId }] = (await loadReport(context, await checkPaint(LEFT_SCRATCH)))
      .paintFindings;
    await setFindingDismissed(context, { findingId, isDismissed: true });
    expect(await listChanges(await checkPaint(LEFT_SCRATCH))).toMatchObject([
      { trend: 'dismissedBefore' },
    ]);
  });

  it('says that a defect was dismissed before', async () => {
    await checkPaint(LEFT_SCRATCH);
    await resolve(SCRATCH_SUBJECT, 'dismissed');
    expect(await listChanges(await checkPaint(LEFT_SCRATCH))).toMatchObject([
      { trend: 'dismissedBefore' },
    ]);
  });

  it('counts two views of one scratch as one defect', async () => {
    await checkPaint(LEFT_SCRATCH, LEFT_SCRATCH);
    expect((await getCondition()).defects).toHaveLength(1);
  });

  it('counts panels while a side is partly covered', async () => {
    await checkPaint({ zone: 'front' }, { zone: 'left', panel: 'rearDoor' });
    expect((await getCondition()).paint.coverage).toEqual({
      unit: 'panel',
      checkedCount: 2,
      totalCount: 12,
    });
  });

  describe('after a clean recheck of a damaged zone', () => {
    let recheckId;

    beforeEach(async () => {
      await checkPaint(LEFT_SCRATCH);
      setDay(30);
      recheckId = await checkPaint(...CLEAN_BODY);
    });

    it('asks whether the damage was repaired', async () => {
      expect((await getReportDetail(context, recheckId)).repairQuestions).toMatchObject([
        { defect: { subject: SCRATCH_SUBJECT }, laterPhoto: { zone: 'left' } },
      ]);
    });

    it('does not show the recheck as ok', async () => {
      expect((await loadReport(context, recheckId)).overall).toBe('uncertain');
    });

    it('is ok once the damage is marked repaired', async () => {
      await resolve(SCRATCH_SUBJECT);
      expect((await getCondition()).paint.status).toBe('ok');
    });

    it('opens the defect again when the repair is undone', async () => {
      await undoResolution(context, await resolve(SCRATCH_SUBJECT));
      expect((await getCondition()).defects).toMatchObject([{ firstSeenAt: START }]);
    });

    it('opens a repaired defect again, with a new date, when it is found again', async () => {
      await resolve(SCRATCH_SUBJECT);
      setDay(60);
      await checkPaint(LEFT_SCRATCH);
      expect((await getCondition()).defects).toMatchObject([{ firstSeenAt: Date.now() }]);
    });

    it('lists the evidence newest first', async () => {
      await resolve(SCRATCH_SUBJECT);
      expect(
        (await getDefectDetail(context, { vehicleId, subject: SCRATCH_SUBJECT })).events,
      ).toMatchObject([
        { type: 'resolution' },
        { type: 'photo', finding: null },
        { type: 'photo', finding: { kind: 'scratch' } },
      ]);
    });
  });
});

describe('the engine, after a knock', () => {
  beforeEach(() => checkEngine({ knock: 0.9 }));

  it.each([0.05, 0.4])(
    'stays urgent after a clipped recording with a knock of %d',
    async (knock) => {
      await checkEngine({ knock }, { isClipped: true });
      expect((await getCondition()).status).toBe('urgent');
    },
  );

  it('shows a clipped recording without a finding as uncertain', async () => {
    expect((await loadReport(context, await checkEngine({}, { isClipped: true }))).overall).toBe(
      'uncertain',
    );
  });

  it('is ok after an undistorted recording without it', async () => {
    await checkEngine({});
    expect((await getCondition()).engine.status).toBe('ok');
  });

  it('is uncertain when the knock is marked repaired without a new recording', async () => {
    await resolve({ type: 'engine', issue: 'knock' });
    expect((await getCondition()).engine.status).toBe('uncertain');
  });

  it('stays urgent for years', async () => {
    setDay(2000);
    expect((await getCondition()).status).toBe('urgent');
  });

  it('dates the defect from the first recording that had it', async () => {
    setDay(10);
    await checkEngine({ knock: 0.6 });
    expect((await getCondition()).defects).toMatchObject([
      { status: 'attention', firstSeenAt: START },
    ]);
  });
});

describe('tires', () => {
  const GOOD_TIRES = { FL: 4.2, FR: 4.2, RL: 4.2, RR: 4.2 };

  it.each([
    [180, 10_000, 'ok'],
    [181, 0, 'outdated'],
    [100, 10_001, 'outdated'],
    [1095, 60_000, 'outdated'],
  ])(
    'of 4.2 mm, at an engine check %d days and %d km later, are %s',
    async (dayIndex, distanceKm, expected) => {
      await measureTires(GOOD_TIRES, { odometer: 20_000 });
      setDay(dayIndex);
      await checkEngine({}, { odometer: 20_000 + distanceKm });
      expect((await getCondition()).tire.status).toBe(expected);
    },
  );

  it('show an old report as outdated', async () => {
    const reportId = await measureTires(GOOD_TIRES, { odometer: 20_000 });
    await checkEngine({}, { odometer: 31_000 });
    expect((await loadReport(context, reportId)).overall).toBe('outdated');
  });

  it('do not count the spare as the fourth tire', async () => {
    await measureTires({ FL: 6, FR: 6, RL: 6, spare: 6 });
    expect((await getCondition()).tire).toMatchObject({
      status: 'partial',
      coverage: { checkedCount: 3 },
    });
  });

  it('are uncertain, and due in 30 days, with one doubtful photo', async () => {
    await measureTires(
      { FR: 6, RL: 6, RR: 6 },
      { photos: { FL: { leftMm: 3.6, lowerBoundMm: 2.7 } } },
    );
    expect((await getCondition()).tire).toMatchObject({
      status: 'uncertain',
      dueAt: addDays(START, 30).getTime(),
    });
  });

  it('show a rotated unsafe tire at its new position with its own date', async () => {
    await measureTires({ FL: 1.2 });
    const action = { kind: 'rotation', pattern: 'cross' };
    await recordTireChange(context, { vehicleId, action, odometer: 1000, odoUnit: 'km' });
    setDay(306);
    await measureTires({ FL: 6 });
    expect((await getCondition()).tire).toMatchObject({
      source: { measuredAt: START },
      defects: [{ position: 'RR' }],
    });
  });

  it('follow the later measurement when the clock was a week ahead, also after a restart', async () => {
    setDay(7);
    await measureTires({ FL: 6 });
    setDay(0);
    context = await createTestContext(context);
    await measureTires({ FL: 1.2 });
    expect((await getCondition()).status).toBe('urgent');
  });

  it('are uncertain when a worn tire is dismissed', async () => {
    await measureTires({ ...GOOD_TIRES, FL: 2 });
    await resolve((await getCondition()).defects[0].subject, 'dismissed');
    expect((await getCondition()).tire.status).toBe('uncertain');
  });
});

it('lists the defects worst first', async () => {
  await checkPaint(LEFT_SCRATCH);
  await measureTires({ FL: 2.4 });
  await checkEngine({ knock: 0.9 });
  expect((await getCondition()).defects.map(({ type }) => type)).toEqual([
    'engine',
    'tread',
    'paint',
  ]);
});
