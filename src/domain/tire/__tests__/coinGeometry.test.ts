import {
  computeCoinDepth,
  createDefaultCoinGeometry,
  findCoinProblem,
  fitRimToHandles,
  getRimHandles,
  type CoinGeometry,
  type CoinRim,
} from '../coinGeometry';

/** A 20 mm coin in the middle of the crop, with a level edge at `edgeY`. */
function createGeometry({ edgeY = 0.6, ...rim }: Partial<CoinRim> & { edgeY?: number } = {}) {
  return {
    diameterMm: 20,
    rim: { center: { x: 0.5, y: 0.5 }, radiusX: 0.2, radiusY: 0.2, rotationRad: 0, ...rim },
    edge: [
      { x: 0.2, y: edgeY },
      { x: 0.8, y: edgeY },
    ],
  } as CoinGeometry;
}

function rotateGeometry({ diameterMm, rim, edge }: CoinGeometry, angleRad: number) {
  const rotatePoint = ({ x, y }) => ({
    x: 0.5 + (x - 0.5) * Math.cos(angleRad) - (y - 0.5) * Math.sin(angleRad),
    y: 0.5 + (x - 0.5) * Math.sin(angleRad) + (y - 0.5) * Math.cos(angleRad),
  });
  return {
    diameterMm,
    rim: { ...rim, rotationRad: rim.rotationRad + angleRad },
    edge: edge.map(rotatePoint),
  } as CoinGeometry;
}

describe('computeCoinDepth', () => {
  it.each([
    [0.7, 0.2],
    [0.6, 5.2],
    [0.5, 10.2],
    [0.48, 11.2],
  ])('adds 0.2 mm to the height that an edge at y = %d hides', (edgeY, expectedMm) => {
    expect(computeCoinDepth(createGeometry({ edgeY })).depthMm).toBe(expectedMm);
  });

  it('returns 0 when the edge lies below the coin', () => {
    expect(computeCoinDepth(createGeometry({ edgeY: 0.9 })).depthMm).toBe(0);
  });

  it('undoes the foreshortening of the rim', () => {
    expect(computeCoinDepth(createGeometry({ radiusY: 0.18, edgeY: 0.59 })).depthMm).toBe(5.2);
  });

  it('does not depend on the roll of the camera', () => {
    const geometry = rotateGeometry(createGeometry({ radiusY: 0.18, edgeY: 0.59 }), 0.5);

    expect(computeCoinDepth(geometry).depthMm).toBe(5.2);
  });

  it('does not depend on the order of the points of the edge', () => {
    const geometry = createGeometry();
    geometry.edge.reverse();

    expect(computeCoinDepth(geometry).depthMm).toBe(5.2);
  });

  it('treats an edge whose points coincide as level', () => {
    const geometry = createGeometry();
    geometry.edge[0] = geometry.edge[1];

    expect(computeCoinDepth(geometry).depthMm).toBe(5.2);
  });

  it('returns a wider margin for a smaller rim', () => {
    const small = computeCoinDepth(createGeometry({ radiusX: 0.13, radiusY: 0.13 }));
    const large = computeCoinDepth(createGeometry({ radiusX: 0.3, radiusY: 0.3 }));

    expect(small.marginMm).toBeGreaterThan(large.marginMm);
  });
});

describe('findCoinProblem', () => {
  it.each([
    [{ radiusX: 0.13, radiusY: 0.13 }, null],
    [{ radiusX: 0.12, radiusY: 0.12 }, 'COIN_TOO_SMALL'],
    [{ radiusY: 0.185 }, null],
    [{ radiusY: 0.175 }, 'COIN_VIEW_TOO_STEEP'],
    [{ radiusX: 0.17, rotationRad: Math.PI / 2 }, 'COIN_VIEW_TOO_STEEP'],
    [{ radiusX: 0.16 }, null],
    [{ radiusX: 0.13 }, 'COIN_VIEW_TOO_STEEP'],
  ])('maps the rim %j to %s', (rim, expectedProblem) => {
    expect(findCoinProblem(createGeometry(rim))).toBe(expectedProblem);
  });
});

describe('getRimHandles', () => {
  it.each([0.52, 0.6, 0.69])('keeps every handle above an edge at y = %d', (edgeY) => {
    const handles = getRimHandles(createGeometry({ edgeY }));

    expect(Math.max(...handles.map(({ y }) => y))).toBeLessThan(edgeY);
  });
});

describe('fitRimToHandles', () => {
  it('follows the handles and keeps the axis ratio and rotation', () => {
    const { rim } = createGeometry({ radiusY: 0.18, rotationRad: 0.4 });
    const target = { center: { x: 0.45, y: 0.55 }, radiusX: 0.3, radiusY: 0.27, rotationRad: 0.4 };

    expect(fitRimToHandles(rim, getRimHandles(createGeometry(target)))).toEqual({
      center: { x: expect.closeTo(0.45), y: expect.closeTo(0.55) },
      radiusX: expect.closeTo(0.3),
      radiusY: expect.closeTo(0.27),
      rotationRad: 0.4,
    });
  });

  it.each([0.5, 0.501])('keeps the rim when the middle handle is in line, at y = %d', (y) => {
    const { rim } = createGeometry();

    expect(
      fitRimToHandles(rim, [
        { x: 0.5, y },
        { x: 0.3, y: 0.5 },
        { x: 0.7, y: 0.5 },
      ]),
    ).toBe(rim);
  });
});

describe('createDefaultCoinGeometry', () => {
  it('needs no retake', () => {
    expect(findCoinProblem(createDefaultCoinGeometry(24.26))).toBeNull();
  });

  it('reads below 3 mm even for a 32 mm coin', () => {
    expect(computeCoinDepth(createDefaultCoinGeometry(32)).depthMm).toBeLessThan(3);
  });
});
