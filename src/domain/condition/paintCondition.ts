import { greatest, group, index, sort } from 'd3-array';

import {
  getPaintSubject,
  getResolvedSequence,
  getSubjectKey,
  type DefectResolution,
  type PaintDefect,
} from './defect';
import type { PaintEvidence } from './history';
import {
  assessPart,
  combineParts,
  UNCHECKED_PART,
  type AgeContext,
  type CheckCondition,
  type Coverage,
  type PartCondition,
  type ResultSource,
} from './partCondition';
import { findLatest, sortBySequence } from '../common/sequence';
import {
  areAreasOverlapping,
  BODY_AREAS,
  BODY_ZONES,
  isSameArea,
  PANEL_AREAS,
  type BodyArea,
} from '../paint/bodyAreas';
import {
  DAMAGE_KINDS,
  getActiveFindings,
  getDamageRank,
  isOpenSuggestion,
  type PaintFinding,
} from '../paint/paint';
import type { PaintPhoto } from '../reports/report';

export interface PanelCondition extends BodyArea, PartCondition {
  /** The latest photo with a result that shows the panel. */
  photo: PaintPhoto | null;
}

export interface PaintCondition extends CheckCondition {
  /** In the order of `PANEL_AREAS`. */
  panels: PanelCondition[];
  /** In walking order. */
  defects: PaintDefect[];
}

type PaintHistory = PaintEvidence & { resolutions: readonly DefectResolution[] };

function getPhotoSource({ reportId, capturedAt, sequence }: PaintPhoto): ResultSource {
  return { reportId, measuredAt: capturedAt, sequence };
}

/** The detector misses damage, so only a resolution closes a defect; a clean photo never does. */
export function findPaintDefects(history: PaintHistory): PaintDefect[] {
  const photosById = index(history.paintPhotos, (photo) => photo.id);
  function getPhoto({ id, mediaId }: PaintFinding): PaintPhoto {
    const photo = photosById.get(mediaId);
    if (!photo) throw new RangeError(`paintPhotos lacks photo ${mediaId} of finding ${id}`);
    return photo;
  }

  const findingsBySubject = group(
    sortBySequence(getActiveFindings(history.paintFindings)),
    (finding) => getSubjectKey(getPaintSubject(finding)),
  );
  const defects = [...findingsBySubject.values()].flatMap((allFindings): PaintDefect[] => {
    const subject = getPaintSubject(allFindings[0]);
    const resolvedSequence = getResolvedSequence(history.resolutions, subject);
    const findings = allFindings.filter(({ sequence }) => sequence > resolvedSequence);
    const reportId = findings.at(-1)?.reportId;
    const finding = greatest(
      findings.filter((other) => other.reportId === reportId),
      getDamageRank,
    );
    if (!finding) return [];
    const photo = getPhoto(finding);
    const dates = { firstSeenAt: getPhoto(findings[0]).capturedAt, lastSeenAt: photo.capturedAt };
    return [
      {
        type: 'paint',
        subject,
        status: 'attention',
        finding,
        photo,
        reportId: finding.reportId,
        ...dates,
      },
    ];
  });
  return sort(
    defects,
    ({ subject }) => BODY_AREAS.findIndex((area) => isSameArea(area, subject)),
    ({ subject }) => DAMAGE_KINDS.indexOf(subject.kind),
  );
}

/** `photos` are those of one panel in one report. */
function isInDoubt(photos: readonly PaintPhoto[], findings: readonly PaintFinding[]): boolean {
  const hasOpenSuggestion = findings.some(
    (finding) => isOpenSuggestion(finding) && photos.some(({ id }) => id === finding.mediaId),
  );
  return hasOpenSuggestion || photos.every((photo) => photo.qualityIssue !== null);
}

function assessPanel(
  area: BodyArea,
  { paintPhotos, paintFindings }: PaintEvidence,
  defects: readonly PaintDefect[],
  context: AgeContext,
): PanelCondition {
  const photos = paintPhotos.filter(
    (photo) => photo.agingScore !== null && areAreasOverlapping(photo, area),
  );
  const photo = findLatest(photos) ?? null;
  const defect = defects.find(({ subject }) => areAreasOverlapping(subject, area));
  if (defect) {
    // The panel shows the date of its damage, but a clean recheck postpones its next check.
    const { dueAt } = assessPart('attention', getPhotoSource(photo ?? defect.photo), context);
    return { ...area, photo, status: 'attention', source: getPhotoSource(defect.photo), dueAt };
  }
  if (!photo) return { ...area, photo, ...UNCHECKED_PART };

  const latestPhotos = photos.filter(({ reportId }) => reportId === photo.reportId);
  const status = isInDoubt(latestPhotos, paintFindings) ? 'uncertain' : 'ok';
  return { ...area, photo, ...assessPart(status, getPhotoSource(photo), context) };
}

/** Counts zones, unless a side is only partly covered. */
function getCoverage(panels: readonly PanelCondition[]): Coverage {
  const checkedPanels = panels.filter((panel) => panel.source !== null);
  const checkedZones = new Set(checkedPanels.map((panel) => panel.zone));
  const hasPartialZone = panels.some((panel) => !panel.source && checkedZones.has(panel.zone));
  return hasPartialZone
    ? { unit: 'panel', checkedCount: checkedPanels.length, totalCount: PANEL_AREAS.length }
    : { unit: 'zone', checkedCount: checkedZones.size, totalCount: BODY_ZONES.length };
}

export function computePaintCondition(history: PaintHistory, context: AgeContext): PaintCondition {
  const defects = findPaintDefects(history);
  const panels = PANEL_AREAS.map((area) => assessPanel(area, history, defects, context));
  const newestFirst = sort(panels, ({ source }) => -(source?.sequence ?? 0));
  return { ...combineParts(newestFirst, getCoverage(panels)), panels, defects };
}
