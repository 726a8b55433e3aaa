import { createChartGeometry, createValueTicks } from '../chartGeometry';

const LAYOUT = { size: { width: 322, height: 138 }, maxValue: 10, axisWidth: 0 };

function createPoints(timestamps: number[]) {
  return timestamps.map((createdAt, index) => ({
    reportId: `report-${index}`,
    createdAt,
    value: 5,
  }));
}

describe('createChartGeometry', () => {
  it('spaces points by time, not by index', () => {
    const { getX } = createChartGeometry(createPoints([0, 100, 1000]), LAYOUT);

    expect([0, 100, 1000].map(getX)).toEqual([10, 40, 310]);
  });

  it('returns a finite x when all points have one timestamp', () => {
    expect(createChartGeometry(createPoints([500, 500]), LAYOUT).getX(500)).toBe(160);
  });

  it('separates the equal points of one report', () => {
    const points = [0, 1].map(() => ({ reportId: 'report', createdAt: 0, value: 5 }));
    const [first, second] = points.map(createChartGeometry(points, LAYOUT).getVertex);

    expect(Math.abs(first[1] - second[1])).toBeGreaterThanOrEqual(2);
  });

  it('repeats no label on the time axis', () => {
    const { listTimeTicks } = createChartGeometry(createPoints([0, 1500]), LAYOUT);
    const formatSecond = (timestamp) => String(Math.floor(timestamp / 1000));

    expect(listTimeTicks(formatSecond).map(({ label }) => label)).toEqual(['0', '1']);
  });

  it('finds the point nearest to a tap', () => {
    const { findPointNear } = createChartGeometry(createPoints([0, 100, 1000]), LAYOUT);

    expect(findPointNear(30, 60).reportId).toBe('report-1');
  });

  it('finds no point for a tap far from all of them', () => {
    expect(
      createChartGeometry(createPoints([0, 1000]), LAYOUT).findPointNear(160, 60),
    ).toBeUndefined();
  });
});

describe('createValueTicks', () => {
  it.each([
    [0, [0, 1, 2, 3, 4]],
    [7, [0, 2, 4, 6, 8]],
    [13, [0, 5, 10, 15]],
  ])('covers a maximum of %d with %j', (maxValue, expected) => {
    expect(createValueTicks(maxValue)).toEqual(expected);
  });
});
