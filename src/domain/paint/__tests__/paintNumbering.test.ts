import {
  createPaintFinding,
  createPaintPhoto,
  createPaintReport,
  TIMESTAMP,
} from '../../../../testing/builders';
import { numberFindings } from '../paintNumbering';

const photos = [createPaintPhoto({ id: 'photo-1' }), createPaintPhoto({ id: 'photo-2' })];

describe('numberFindings', () => {
  it('orders by kind and then by photo', () => {
    const paintFindings = [
      createPaintFinding({ kind: 'dent', mediaId: 'photo-1' }),
      createPaintFinding({ kind: 'scratch', mediaId: 'photo-2' }),
      createPaintFinding({ kind: 'scratch', mediaId: 'photo-1' }),
    ];
    expect(numberFindings(createPaintReport({ photos, paintFindings }))).toMatchObject([
      { number: 1, kind: 'scratch', photoIndex: 0 },
      { number: 2, kind: 'scratch', photoIndex: 1 },
      { number: 3, kind: 'dent', photoIndex: 0 },
    ]);
  });

  it('leaves no gap for a dismissed finding', () => {
    const paintFindings = [
      createPaintFinding({ dismissedAt: TIMESTAMP }),
      createPaintFinding({ id: 'active' }),
    ];
    expect(numberFindings(createPaintReport({ photos, paintFindings }))).toMatchObject([
      { id: 'active', number: 1 },
    ]);
  });
});
