import { createPaintFinding, createPaintPhoto } from '../../../../testing/builders';
import { PANEL_AREAS } from '../../paint/bodyAreas';
import {
  countFreeSlots,
  findEarlierPhoto,
  findFeaturedShot,
  findNextPanel,
  getPanelStatus,
  listCoveredPanels,
} from '../walkAround';

const [FRONT, HOOD, LEFT_FENDER, LEFT_DOOR] = PANEL_AREAS;
const LEFT_SIDE = { zone: 'left', panel: null };
const REAR = { zone: 'rear', panel: null };
const ROOF = { zone: 'roof', panel: null };

const CLEAN = { state: 'analyzed', findings: [], suggestions: [] };
const DAMAGED = { ...CLEAN, findings: [createPaintFinding()] };
const SUGGESTED = { ...CLEAN, suggestions: [createPaintFinding()] };
const REJECTED = { state: 'rejected', errorCode: 'CAR_NOT_FOUND' };

function createShot(photo, result = CLEAN) {
  return { photo: createPaintPhoto(photo), result };
}

describe('findNextPanel', () => {
  it('passes over covered and skipped panels', () => {
    expect(findNextPanel(FRONT, [createShot(HOOD)], [LEFT_FENDER])).toEqual(LEFT_DOOR);
  });

  it('continues behind a whole side', () => {
    expect(findNextPanel(LEFT_SIDE, [], [])).toEqual(REAR);
  });

  it('returns to a panel whose photo was rejected', () => {
    expect(findNextPanel(ROOF, [createShot(FRONT), createShot(HOOD, REJECTED)], [])).toEqual(HOOD);
  });

  it('returns null when every other panel is covered', () => {
    const shots = PANEL_AREAS.slice(0, -1).map((area) => createShot(area));
    expect(findNextPanel(ROOF, shots, [])).toBeNull();
  });
});

describe('getPanelStatus', () => {
  it.each([
    ['ok', [CLEAN]],
    ['attention', [DAMAGED, CLEAN]],
    ['uncertain', [SUGGESTED, CLEAN]],
    ['uncertain', [{ state: 'pending' }]],
    ['uncertain', [{ state: 'failed' }]],
    ['unchecked', [REJECTED]],
  ])('returns %s (case %#)', (expected, results) => {
    const shots = results.map((result) => createShot(HOOD, result));
    expect(getPanelStatus(shots, HOOD)).toBe(expected);
  });

  it('returns uncertain for a dark photo without findings', () => {
    expect(getPanelStatus([createShot({ ...HOOD, qualityIssue: 'dark' })], HOOD)).toBe('uncertain');
  });
});

it('covers four panels with a photo of a whole side', () => {
  expect(listCoveredPanels([createShot(LEFT_SIDE)])).toHaveLength(4);
});

it.each([
  [HOOD, 8],
  [LEFT_SIDE, 8],
  [LEFT_DOOR, 5],
])('reserves a photo for each other panel of the zone of %j', (area, expected) => {
  expect(countFreeSlots([], area)).toBe(expected);
});

it('features a finding until a later shot has one', () => {
  const shots = [createShot(FRONT, DAMAGED), createShot(HOOD, DAMAGED), createShot(ROOF)];
  expect(findFeaturedShot(shots)).toBe(shots[1]);
});

it('offers no photo of a whole side as the earlier view of a panel', () => {
  const panels = [{ ...LEFT_DOOR, photo: createPaintPhoto(LEFT_SIDE) }];
  expect(findEarlierPhoto(panels, LEFT_DOOR)).toBeNull();
});
