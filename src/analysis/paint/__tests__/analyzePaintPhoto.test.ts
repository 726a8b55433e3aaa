import type { DamageKind } from '@/domain/paint/paint';

import { createPaintOutput } from '../../../../testing/modelOutputs/paint';
import { analyzePaintPhoto, getPaintDecodeOptions } from '../analyzePaintPhoto';
import { createImage } from './builders';

const IMAGE = createImage(() => [20, 60, 150]);

function analyzeOutput(options: Parameters<typeof createPaintOutput>[0]) {
  return analyzePaintPhoto(IMAGE, { run: () => Promise.resolve(createPaintOutput(options)) });
}

describe('getPaintDecodeOptions', () => {
  it('does not depend on the aspect ratio', () => {
    expect(getPaintDecodeOptions({ width: 3000, height: 4000 })).toEqual(
      getPaintDecodeOptions({ width: 1600, height: 900 }),
    );
  });
});

describe('analyzePaintPhoto', () => {
  it('rejects with CAR_NOT_FOUND when carProbability is low, despite a candidate', async () => {
    await expect(
      analyzeOutput({ carProbability: 0.1, findings: [{ kind: 'dent' }] }),
    ).rejects.toMatchObject({ code: 'CAR_NOT_FOUND' });
  });

  it('returns a box in fractions of the photo', async () => {
    const box = { x: 0.25, y: 0.5, w: 0.125, h: 0.375 };
    const { findings } = await analyzeOutput({ findings: [{ kind: 'dent', box }] });
    expect(findings[0].box).toEqual(box);
  });

  it('returns a weaker detection as a suggestion, apart from the findings', async () => {
    expect(
      await analyzeOutput({ findings: [{ kind: 'dent' }], suggestions: [{ kind: 'scratch' }] }),
    ).toMatchObject({
      findings: [{ kind: 'dent' }],
      suggestions: [{ kind: 'scratch', depthClass: expect.any(String) }],
    });
  });

  it.each<[DamageKind, object]>([
    ['scratch', { depthClass: expect.any(String), agingScore: null }],
    ['dent', { depthClass: null, agingScore: null }],
    ['chip', { depthClass: null, agingScore: null }],
    ['aging', { depthClass: null, agingScore: expect.any(Number) }],
  ])('fills only the fields that belong to %s', async (kind, expected) => {
    const { findings } = await analyzeOutput({ findings: [{ kind }] });
    expect(findings).toMatchObject([{ kind, ...expected }]);
  });
});
