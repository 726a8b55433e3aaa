import { createCoinEdit, moveHandle } from '../coinEdit';

describe('moveHandle', () => {
  const edit = createCoinEdit(null);

  it('fits the rim through a moved rim handle', () => {
    const { center, radiusY } = moveHandle(edit, 'rimTop', { x: 0.5, y: 0.2 }).marks.rim;

    expect(center.y - radiusY).toBeCloseTo(0.2);
  });

  it('leaves the rim handles in place when the edge moves', () => {
    const { handles } = moveHandle(edit, 'edgeLeft', { x: 0.2, y: 0.6 });

    expect(handles).toEqual({ ...edit.handles, edgeLeft: { x: 0.2, y: 0.6 } });
  });

  it('keeps a handle inside the photo', () => {
    expect(moveHandle(edit, 'edgeLeft', { x: -1, y: 2 }).marks.edge[0]).toEqual({
      x: 0.02,
      y: 0.98,
    });
  });
});
