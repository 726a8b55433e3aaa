import {
  createPaintFinding,
  createPaintPhoto,
  createPaintReport,
  TIMESTAMP,
} from '../../../../testing/builders';
import { numberFindings } from '../paintNumbering';

const photos = [createPaintPhoto({ id: 'photo-1' }), createPaintPhoto({ id: 'photo-2' })];

describe('numberFindings', () => {
  it('orders by area, then by photo, then by kind', () => {
    const paintFindings = [
      createPaintFinding({ kind: 'scratch', mediaId: 'photo-1', zone: 'roof' }),
      createPaintFinding({ kind: 'scratch', mediaId: 'photo-2' }),
      createPaintFinding({ kind: 'dent', mediaId: 'photo-1' }),
      createPaintFinding({ kind: 'scratch', mediaId: 'photo-1' }),
    ];
    expect(numberFindings(createPaintReport({ photos, paintFindings }))).toMatchObject([
      { number: 1, kind: 'scratch', photoIndex: 0 },
      { number: 2, kind: 'dent', photoIndex: 0 },
      { number: 3, kind: 'scratch', photoIndex: 1 },
      { number: 4, zone: 'roof' },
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
