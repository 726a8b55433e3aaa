import { format } from 'date-fns/format';

import { FULL_BOX } from '@/domain/common/geometry';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import { createLocalizer } from '@/i18n/localizer';

import { embedPhotos, requestThumbnail, type PhotoRequest } from './embedPhotos';
import { requestPaintPhotos } from './paintDocument';
import { renderDocument, renderReportArticle } from './reportDocument';
import { getDecodeOptions } from '../capture/analyzers';
import type { ServiceContext } from '../context';
import type { SharedFileType } from '../services';

interface FileNameParts {
  title: string;
  nickname: string;
  createdAt: number;
  type: SharedFileType;
}

/** Replaces the characters that file systems or URIs reserve with hyphens. */
export function createFileName({ title, nickname, createdAt, type }: FileNameParts): string {
  const baseName = `Tappet ${title} ${nickname} ${format(createdAt, 'yyyy-MM-dd')}`;
  return `${baseName.replace(/[^\w\u00a1-\uffff]+/g, '-')}.${type}`;
}

/** Resolves to the URI of the file in the cache, ready to share. */
export async function renameExport(
  { fileStorage }: ServiceContext,
  temporaryUri: string,
  name: FileNameParts,
) {
  const uri = fileStorage.getCacheUri(`exports/${createFileName(name)}`);
  await fileStorage.moveFile(temporaryUri, uri);
  return uri;
}

function renameReportExport(
  context: ServiceContext,
  temporaryUri: string,
  { report, vehicle }: ReportDetail,
  type: SharedFileType,
) {
  const title = createLocalizer(context.settings).t(`report.titles.${report.type}`);
  return renameExport(context, temporaryUri, {
    title,
    nickname: vehicle.nickname,
    createdAt: report.createdAt,
    type,
  });
}

/** A rejected photo is never exported: it can show anything. */
function listPhotoRequests({ report }: ReportDetail): PhotoRequest[] {
  switch (report.type) {
    case 'engine':
      return [];
    case 'paint':
      return requestPaintPhotos(report);
    case 'tire':
      return [
        ...report.photos
          .filter(({ errorCode }) => errorCode === null)
          .map((photo) => requestThumbnail(photo, getDecodeOptions(photo).crop)),
        ...report.coinPhotos.map((photo) => requestThumbnail(photo, photo.guideFrame ?? FULL_BOX)),
      ];
  }
}

export function nameReportImage(
  context: ServiceContext,
  { detail, imageUri }: { detail: ReportDetail; imageUri: string },
) {
  return renameReportExport(context, imageUri, detail, 'png');
}

export async function createReportPdf(
  context: ServiceContext,
  detail: ReportDetail,
): Promise<string> {
  const { settings } = context;
  const localizer = createLocalizer(settings);
  const photoUris = await embedPhotos(context, listPhotoRequests(detail));
  const article = await renderReportArticle(
    { localizer, photoUris, alertThresholdMm: settings.alertThresholdMm },
    detail,
  );
  const html = renderDocument(localizer, article);
  return renameReportExport(context, await context.exporter.printPdf(html), detail, 'pdf');
}
