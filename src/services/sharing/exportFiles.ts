import { format } from 'date-fns/format';

import type { DecodeOptions } from '@/analysis/image/types';
import { fitInside, FULL_BOX } from '@/domain/common/geometry';
import { getInspectionSteps, type InspectionDetail } from '@/domain/inspection/inspection';
import type { ReportPhoto } from '@/domain/reports/report';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import { createLocalizer } from '@/i18n/localizer';

import { markup, type Markup } from './markup';
import { renderDocument, renderInspectionArticle, renderReportArticle } from './reportDocument';
import { getDecodeOptions } from '../capture/analyzers';
import type { ServiceContext } from '../context';
import { logRejection } from '../diagnostics/errorLog';
import { getReportDetail } from '../reports/reportDetail';
import type { SharedFileType } from '../services';

/** About 200 dpi at the printed size. */
const PAINT_PHOTO_BOUNDS = { width: 760, height: 610 };
const TIRE_PHOTO_SIZE = { width: 240, height: 240 };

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
async function renameExport(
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

function getPrintOptions(photo: ReportPhoto): DecodeOptions {
  return photo.type === 'tire'
    ? { crop: getDecodeOptions(photo).crop, size: TIRE_PHOTO_SIZE }
    : { crop: FULL_BOX, size: fitInside(photo, PAINT_PHOTO_BOUNDS) };
}

/** Embeds re-encoded photos: iOS omits local files from a PDF, and originals carry EXIF location. */
async function createReportArticle(context: ServiceContext, detail: ReportDetail): Promise<Markup> {
  const { fileStorage, imageDecoder, settings } = context;
  const photoUris = new Map<string, Markup>();
  for (const photo of detail.type === 'engine' ? [] : detail.report.photos) {
    const uri = fileStorage.getDocumentUri(photo.localUri);
    // The findings of an unreadable photo are printed without it.
    const dataUri = await logRejection(
      'encode photo',
      imageDecoder.encodeDataUri(uri, getPrintOptions(photo)),
    );
    // Escaping one photo at a time keeps each block of the JavaScript thread short.
    if (dataUri) photoUris.set(photo.id, markup`${dataUri}`);
  }
  const { alertThresholdMm } = settings;
  return renderReportArticle(
    { localizer: createLocalizer(settings), alertThresholdMm, photoUris },
    detail,
  );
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
  const article = await createReportArticle(context, detail);
  const html = renderDocument(createLocalizer(context.settings), [article]);
  return renameReportExport(context, await context.exporter.printPdf(html), detail, 'pdf');
}

export async function createInspectionPdf(
  context: ServiceContext,
  detail: InspectionDetail,
): Promise<string> {
  const localizer = createLocalizer(context.settings);
  const articles = [renderInspectionArticle(localizer, detail)];
  for (const { state, report } of getInspectionSteps(detail)) {
    const reportDetail = state === 'done' && report && (await getReportDetail(context, report.id));
    if (reportDetail) articles.push(await createReportArticle(context, reportDetail));
  }
  return renameExport(
    context,
    await context.exporter.printPdf(renderDocument(localizer, articles)),
    {
      title: localizer.t('inspection.title'),
      nickname: detail.vehicle.nickname,
      createdAt: detail.inspection.createdAt,
      type: 'pdf',
    },
  );
}
