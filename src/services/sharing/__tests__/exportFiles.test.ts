import { getReportDetail } from '@/services/reports/reportDetail';
import { saveNote } from '@/services/reports/reportEdits';

import { createTestContext } from '../../../../testing/createTestServices';
import {
  addEngineReport,
  addPaintReport,
  addTireReport,
  addVehicle,
} from '../../../../testing/seed';
import { setFindingDismissed } from '../../paint/findings';
import { createFileName, createReportPdf } from '../exportFiles';

const HTML_TEXT = '<img src=x onerror="alert(1)"> & </p>';
const ESCAPED_TEXT = '&#60;img src=x onerror=&#34;alert(1)&#34;&#62; &#38; &#60;/p&#62;';
const ONE_DENT = { photos: [{ findings: [{ kind: 'dent' }] }] };

async function prepareReport(addReport, options, { settings = {}, details = {} } = {}) {
  const context = await createTestContext(undefined, settings);
  const reportId = await addReport(context, {
    vehicleId: await addVehicle(context, details),
    ...options,
  });

  async function printHtml(): Promise<string> {
    await createReportPdf(context, await getReportDetail(context, reportId));
    return context.exporter.printedDocuments.at(-1);
  }
  return { context, reportId, printHtml };
}

describe('createReportPdf', () => {
  it('keeps HTML in a nickname as text', async () => {
    const { printHtml } = await prepareReport(
      addPaintReport,
      {},
      { details: { nickname: HTML_TEXT } },
    );

    expect(await printHtml()).toContain(ESCAPED_TEXT);
  });

  it('keeps HTML in a note as text', async () => {
    const { context, reportId, printHtml } = await prepareReport(addPaintReport, {});
    await saveNote(context, { reportId, note: HTML_TEXT });

    expect(await printHtml()).toContain(ESCAPED_TEXT);
  });

  it('embeds the spectrogram', async () => {
    const { printHtml } = await prepareReport(addEngineReport, {});

    expect(await printHtml()).toContain('<image href="data:image/png;base64,');
  });

  it('embeds a re-encoded copy of each photo', async () => {
    const { printHtml } = await prepareReport(addTireReport, { photos: { FL: {}, FR: {} } });

    expect((await printHtml()).match(/src="data:image\/jpeg;base64,/g)).toHaveLength(2);
  });

  it.each([
    ['paint', addPaintReport, [{}, { carProbability: 0 }]],
    ['tire', addTireReport, { FL: {}, FR: { treadProbability: 0 } }],
  ])('never embeds a rejected %s photo', async (_type, addReport, photos) => {
    const { context, printHtml } = await prepareReport(addReport, { photos });
    const encodeDataUri = jest.spyOn(context.imageDecoder, 'encodeDataUri');
    await printHtml();

    expect(encodeDataUri).toHaveBeenCalledTimes(1);
  });

  it('gives no depth, but the cause, for a scratch on a dark photo', async () => {
    const { context, printHtml } = await prepareReport(addPaintReport, {
      photos: [{ findings: [{ kind: 'scratch' }] }],
    });
    await context.sqlite.query("UPDATE media SET qualityIssue = 'dark'");

    expect(await printHtml()).toContain('Depth uncertain: the photo is too dark');
  });

  it('leaves out a dismissed finding', async () => {
    const { context, reportId, printHtml } = await prepareReport(addPaintReport, ONE_DENT);
    const { report } = await getReportDetail(context, reportId);
    await setFindingDismissed(context, {
      findingId: report.paintFindings[0].id,
      isDismissed: true,
    });

    expect(await printHtml()).not.toContain('<b>Dent</b>');
  });

  it('prints the findings of a photo whose file is missing', async () => {
    const { context, printHtml } = await prepareReport(addPaintReport, ONE_DENT);
    context.fileStorage.files.clear();

    expect(await printHtml()).toContain('<b>Dent</b>');
  });

  it('prints the disclaimer in the selected language', async () => {
    const { printHtml } = await prepareReport(
      addPaintReport,
      {},
      { settings: { language: 'zh-Hans' } },
    );

    expect(await printHtml()).toContain('检测结果仅供参考');
  });
});

describe('createFileName', () => {
  it.each([
    ['Blue hatch', 'Blue-hatch'],
    ['../../a/b\\c', 'a-b-c'],
    ['50% #1? "x"', '50-1-x'],
    ['小蓝', '小蓝'],
    ['Škoda', 'Škoda'],
  ])('writes nickname %s as %s', (nickname, expected) => {
    const createdAt = new Date(2027, 0, 9).getTime();

    expect(createFileName({ title: 'Tire report', nickname, createdAt, type: 'pdf' })).toBe(
      `Tappet-Tire-report-${expected}-2027-01-09.pdf`,
    );
  });
});
