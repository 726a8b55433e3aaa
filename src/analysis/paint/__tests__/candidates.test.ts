import { DAMAGE_KINDS } from '@/domain/paint/paint';

import {
  getMinSuggestionScore,
  MAX_FINDINGS_PER_PHOTO,
  MIN_SCORE_BY_KIND,
  selectCandidates,
  selectSuggestions,
} from '../candidates';
import { createCandidate } from './builders';

const MIN_SUGGESTION_SCORE = getMinSuggestionScore('scratch');
const INNER_BOX = { x: 0.15, y: 0.15, w: 0.1, h: 0.1 };

describe('selectCandidates', () => {
  it.each(DAMAGE_KINDS)('keeps %s at its threshold', (kind) => {
    const candidate = createCandidate({ kind, score: MIN_SCORE_BY_KIND[kind] });
    expect(selectCandidates([candidate])).toEqual([candidate]);
  });

  it.each(DAMAGE_KINDS)('drops %s below its threshold', (kind) => {
    const candidate = createCandidate({ kind, score: MIN_SCORE_BY_KIND[kind] - 0.01 });
    expect(selectCandidates([candidate])).toEqual([]);
  });

  it('keeps the better of two nested boxes of one kind', () => {
    const better = createCandidate({ box: INNER_BOX, score: 0.9 });
    expect(selectCandidates([createCandidate(), better])).toEqual([better]);
  });

  it('keeps the better kind when a chip and a scratch share a box', () => {
    const better = createCandidate({ kind: 'chip', score: 0.9 });
    expect(selectCandidates([createCandidate(), better])).toEqual([better]);
  });

  it('keeps a dent and a scratch that share a box', () => {
    expect(selectCandidates([createCandidate({ kind: 'dent' }), createCandidate()])).toHaveLength(
      2,
    );
  });

  it('keeps a small scratch inside an aged area', () => {
    const candidates = [createCandidate({ kind: 'aging' }), createCandidate({ box: INNER_BOX })];
    expect(selectCandidates(candidates)).toHaveLength(2);
  });

  it('merges the overlapping ends of one scratch', () => {
    const ends = [0, 0.375].map((x) => createCandidate({ box: { x, y: 0, w: 0.5, h: 0.25 } }));
    expect(selectCandidates(ends)).toMatchObject([{ box: { x: 0, y: 0, w: 0.875, h: 0.25 } }]);
  });

  it('returns at most MAX_FINDINGS_PER_PHOTO', () => {
    const candidates = Array.from({ length: 20 }, (_, index) =>
      createCandidate({ box: { x: index / 20, y: 0, w: 0.04, h: 0.04 } }),
    );
    expect(selectCandidates(candidates)).toHaveLength(MAX_FINDINGS_PER_PHOTO);
  });
});

describe('selectSuggestions', () => {
  const weakCandidate = createCandidate({ score: MIN_SUGGESTION_SCORE });

  it('keeps a candidate at the suggestion threshold', () => {
    expect(selectSuggestions([weakCandidate], [])).toEqual([weakCandidate]);
  });

  it('drops a candidate below the suggestion threshold', () => {
    const candidate = createCandidate({ score: MIN_SUGGESTION_SCORE - 0.01 });
    expect(selectSuggestions([candidate], [])).toEqual([]);
  });

  it('drops a candidate that overlaps a finding of another kind', () => {
    const finding = createCandidate({ kind: 'dent', box: INNER_BOX });
    expect(selectSuggestions([finding, weakCandidate], [finding])).toEqual([]);
  });

  it('keeps the better of two overlapping candidates', () => {
    const better = createCandidate({ kind: 'dent', score: MIN_SUGGESTION_SCORE + 0.01 });
    expect(selectSuggestions([weakCandidate, better], [])).toEqual([better]);
  });

  it('returns the best two of three separate candidates', () => {
    const [worst, middle, best] = [0, 1, 2].map((index) =>
      createCandidate({
        box: { ...INNER_BOX, x: index / 4 },
        score: MIN_SUGGESTION_SCORE + index / 100,
      }),
    );
    expect(selectSuggestions([worst, middle, best], [])).toEqual([best, middle]);
  });
});
