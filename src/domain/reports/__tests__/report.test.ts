import {
  createEngineReport,
  createPaintFinding,
  createPaintPhoto,
  createPaintReport,
  createTirePhoto,
  createTireReading,
  createTireReport,
  TIMESTAMP,
} from '../../../../testing/builders';
import { canAmendReport, getPhotosWithoutResult, getReportAgingScore } from '../report';

describe('getPhotosWithoutResult', () => {
  it('treats an aging score of 0 as a result', () => {
    const photos = [
      createPaintPhoto({ agingScore: 0 }),
      createPaintPhoto({ id: 'pending', agingScore: null }),
    ];
    expect(getPhotosWithoutResult(createPaintReport({ photos }))).toEqual([photos[1]]);
  });

  it('treats a gauge reading as the result of its position', () => {
    const photos = ['FL', 'FR'].map((tirePosition) => createTirePhoto({ tirePosition }));
    const tireReadings = [createTireReading({ position: 'FL' })];
    expect(getPhotosWithoutResult(createTireReport({ photos, tireReadings }))).toEqual([photos[1]]);
  });
});

describe('getReportAgingScore', () => {
  const photos = [
    createPaintPhoto({ agingScore: 10 }),
    createPaintPhoto({ id: 'aged', agingScore: 60 }),
  ];

  it('returns the highest score', () => {
    expect(getReportAgingScore(createPaintReport({ photos }))).toBe(60);
  });

  it('excludes a photo whose aging finding is dismissed', () => {
    const paintFindings = [
      createPaintFinding({ kind: 'aging', mediaId: 'aged', dismissedAt: TIMESTAMP }),
    ];
    expect(getReportAgingScore(createPaintReport({ photos, paintFindings }))).toBe(10);
  });

  it('raises the score of a photo on which the user marked aging', () => {
    const paintFindings = [createPaintFinding({ kind: 'aging', origin: 'user' })];
    expect(getReportAgingScore(createPaintReport({ paintFindings }))).toBe(40);
  });

  it('returns null when no photo is analyzed', () => {
    expect(
      getReportAgingScore(createPaintReport({ photos: [createPaintPhoto({ agingScore: null })] })),
    ).toBeNull();
  });
});

describe('canAmendReport', () => {
  it.each([
    [23.99, true],
    [24, false],
  ])('after %d hours returns %s', (ageHours, expected) => {
    expect(canAmendReport(createEngineReport(), TIMESTAMP + ageHours * 3_600_000)).toBe(expected);
  });
});
