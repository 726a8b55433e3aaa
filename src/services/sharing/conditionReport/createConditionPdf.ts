import { createLocalizer } from '@/i18n/localizer';

import { loadConditionContent, type ConditionContent, type ConditionRequest } from './content';
import { findTirePhoto, renderEvidence } from './evidencePages';
import { renderServiceHistory } from './serviceHistory';
import { renderSummaryPage } from './summaryPage';
import type { ServiceContext } from '../../context';
import type { SharedFileType } from '../../services';
import {
  embedPhotos,
  requestThumbnail,
  requestWholePhoto,
  type PhotoRequest,
} from '../embedPhotos';
import { renameExport } from '../exportFiles';
import { markup } from '../markup';
import { renderDocument } from '../reportDocument';

function listPhotoRequests(content: ConditionContent): PhotoRequest[] {
  const { vehicle, condition, damagePhotos, cleanPhotos } = content;
  const wholePhotos = [vehicle.coverPhoto, ...damagePhotos.map(({ photo }) => photo)];
  const thumbnails = [
    ...condition.tire.tires.map((tire) => findTirePhoto(content, tire)),
    ...condition.checklist.answers.map(({ photo }) => photo),
    ...cleanPhotos,
  ];
  return [
    ...wholePhotos.flatMap((photo) => (photo ? requestWholePhoto(photo) : [])),
    ...thumbnails.flatMap((photo) => (photo ? requestThumbnail(photo) : [])),
  ];
}

function renameConditionExport(
  context: ServiceContext,
  uri: string,
  request: ConditionRequest,
  type: SharedFileType,
) {
  return renameExport(context, uri, {
    title: createLocalizer(context.settings).t('conditionReport.title'),
    nickname: request.vehicle.nickname,
    createdAt: request.inspection?.createdAt ?? Date.now(),
    type,
  });
}

export function nameConditionImage(
  context: ServiceContext,
  { request, imageUri }: { request: ConditionRequest; imageUri: string },
) {
  return renameConditionExport(context, imageUri, request, 'png');
}

/** Resolves to the URI of the PDF. */
export async function createConditionPdf(
  context: ServiceContext,
  request: ConditionRequest,
): Promise<string> {
  const { exporter, settings } = context;
  const localizer = createLocalizer(settings);
  const content = await loadConditionContent(context, request);
  const photoUris = await embedPhotos(context, listPhotoRequests(content));
  const documentContext = { localizer, photoUris, alertThresholdMm: settings.alertThresholdMm };
  const html = renderDocument(
    localizer,
    markup`
      <article class="condition">
        ${renderSummaryPage(documentContext, content)}
        ${renderEvidence(documentContext, content)}
        ${content.history && renderServiceHistory(localizer, content.history)}
      </article>`,
  );
  return renameConditionExport(context, await exporter.printPdf(html), request, 'pdf');
}
