import {
  createPaintFinding,
  createPhoto,
  createReport,
  createTireReading,
  TIMESTAMP,
} from '../../../../testing/builders';
import {
  canAmendReport,
  getCheckedZones,
  getPhotosWithoutResult,
  getReportAgingScore,
  getReportOverall,
} from '../report';

describe('getReportOverall', () => {
  it.each(['analysing', 'failed'])('returns null for a report that is %s', (status) => {
    expect(getReportOverall(createReport({ type: 'paint', status }))).toBeNull();
  });

  it('never rates paint as urgent', () => {
    const paintFindings = [
      createPaintFinding({ kind: 'scratch', depthClass: 'primer/metal', confidence: 1 }),
    ];
    expect(getReportOverall(createReport({ type: 'paint', paintFindings }))).toBe('attention');
  });

  it('ignores dismissed paint findings', () => {
    const paintFindings = [createPaintFinding({ dismissedAt: TIMESTAMP })];
    expect(getReportOverall(createReport({ type: 'paint', paintFindings }))).toBe('ok');
  });
});

describe('getPhotosWithoutResult', () => {
  it('treats an aging score of 0 as a result', () => {
    const photos = [createPhoto({ agingScore: 0 }), createPhoto({ id: 'pending' })];
    expect(getPhotosWithoutResult(createReport({ photos }))).toEqual([photos[1]]);
  });

  it('treats a gauge reading as the result of its position', () => {
    const photos = ['FL', 'FR'].map((tirePosition) => createPhoto({ tirePosition }));
    const tireReadings = [createTireReading({ position: 'FL' })];
    expect(getPhotosWithoutResult(createReport({ photos, tireReadings }))).toEqual([photos[1]]);
  });
});

describe('getCheckedZones', () => {
  it('excludes a zone whose photos have no result', () => {
    const photos = [createPhoto({ zone: 'roof', agingScore: 0 }), createPhoto({ zone: 'front' })];
    expect(getCheckedZones(createReport({ photos }))).toEqual(['roof']);
  });
});

describe('getReportAgingScore', () => {
  const photos = [createPhoto({ agingScore: 10 }), createPhoto({ id: 'aged', agingScore: 60 })];

  it('returns the highest score', () => {
    expect(getReportAgingScore(createReport({ photos }))).toBe(60);
  });

  it('excludes a photo whose aging finding is dismissed', () => {
    const paintFindings = [
      createPaintFinding({ kind: 'aging', mediaId: 'aged', dismissedAt: TIMESTAMP }),
    ];
    expect(getReportAgingScore(createReport({ photos, paintFindings }))).toBe(10);
  });

  it('returns null when no photo is analysed', () => {
    expect(getReportAgingScore(createReport({ photos: [createPhoto()] }))).toBeNull();
  });
});

describe('canAmendReport', () => {
  it.each([
    [23.99, true],
    [24, false],
  ])('after %d hours returns %s', (ageHours, expected) => {
    expect(canAmendReport(createReport(), TIMESTAMP + ageHours * 3_600_000)).toBe(expected);
  });
});
