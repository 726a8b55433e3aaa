import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';

import { createRecordingProcessor } from '@/analysis/engine/recordingProcessor';
import { DEFAULT_INNER_SIDES, type PhotoSubject } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import { getChecklistItems } from '@/domain/inspection/checklist';
import { ROAD_POSITIONS } from '@/domain/tire/tire';
import { createGaugeMeasurement } from '@/domain/tire/tireReading';
import { getDeviceCurrency } from '@/i18n/deviceCurrency';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import { storeImage } from '@/services/attachments/attachedImages';
import { analyzeReport } from '@/services/capture/analyzeReport';
import { importPhoto } from '@/services/capture/importPhoto';
import { saveCapture, type CaptureContent } from '@/services/capture/saveCapture';
import { getVehicleOverview } from '@/services/condition/overviews';
import { openAppResources, type ServiceContext } from '@/services/context';
import { createSequenceClock } from '@/services/database/sequenceClock';
import { saveDefectNote } from '@/services/garage/defectNotes';
import { listVehicles, saveVehicle } from '@/services/garage/vehicles';
import { saveChecklistAnswer, updateChecklistAnswer } from '@/services/inspection/checklistAnswers';
import { startInspection, updateInspection } from '@/services/inspection/inspections';
import type { Services } from '@/services/services';
import { loadSettings, saveSettings } from '@/services/storage/preferences';

import type { SamplePhotoName } from './options';
import {
  SAMPLE_VEHICLES,
  type SampleCapture,
  type SampleVehicle,
  type SampleVisit,
} from './sampleVehicles';
import { fetchBlob } from './services/fetchBlob';
import { createTemporaryFile } from './services/fileStorage';
import { createSamplePhotoFile } from './services/samplePhotos';
import { synthesizeSound, type SimulatedSound } from './simulation/synthesizeSound';

function createRecording(sound: SimulatedSound) {
  const sampleRateHz = 44_100;
  const samples = synthesizeSound({ sound, durationS: 12, sampleRateHz, seed: 1 });
  const processor = createRecordingProcessor();
  processor.push({ samples, sampleRateHz, channelCount: 1 });
  return processor.finish();
}

async function importSamples(
  context: ServiceContext,
  type: PhotoCheckType,
  samples: { name: SamplePhotoName; subject: PhotoSubject }[],
): Promise<CaptureContent> {
  const photos = [];
  for (const { name, subject } of samples) {
    const sourceUri = await createSamplePhotoFile(context, type, name);
    photos.push((await importPhoto(context, { sourceUri, subject, guide: null })).photo);
  }
  return { type, photos, measurements: [] };
}

async function createContent(
  context: ServiceContext,
  capture: SampleCapture,
): Promise<CaptureContent> {
  if ('sound' in capture) return { type: 'engine', recording: createRecording(capture.sound) };
  if ('paintPhotos' in capture) {
    const samples = capture.paintPhotos.map(({ name, zone, panel }) => ({
      name,
      subject: { type: 'paint' as const, zone, panel },
    }));
    return importSamples(context, 'paint', samples);
  }
  if ('tirePhotos' in capture) {
    const samples = ROAD_POSITIONS.map((tirePosition, index) => ({
      name: capture.tirePhotos[index],
      subject: {
        type: 'tire' as const,
        tirePosition,
        innerSide: DEFAULT_INNER_SIDES[tirePosition],
      },
    }));
    return importSamples(context, 'tire', samples);
  }
  const measurements = ROAD_POSITIONS.map((position, index) => {
    const depthMm = capture.gaugeDepthsMm[index];
    const depths = { innerMm: depthMm, centerMm: depthMm + 0.4, outerMm: depthMm + 0.3 };
    return createGaugeMeasurement(position, depths, context.sequenceClock.getMeasurementTime());
  });
  return { type: 'tire', photos: [], measurements };
}

async function addInspection(
  context: ServiceContext,
  vehicleId: string,
  { details }: SampleVehicle,
  { odometer, checklistProblems = {} }: SampleVisit,
): Promise<string> {
  const inspectionId = await startInspection(context, {
    vehicleId,
    reading: { odometer, odoUnit: 'km' },
  });
  for (const item of getChecklistItems(details)) {
    const note = checklistProblems[item];
    await saveChecklistAnswer(context, {
      inspectionId,
      vehicleId,
      item,
      outcome: note ? 'problem' : 'fine',
    });
    if (note) await updateChecklistAnswer(context, { inspectionId, item, note });
  }
  await updateInspection(context, { id: inspectionId, completedAt: Date.now() });
  return inspectionId;
}

async function addVisit(
  context: ServiceContext,
  vehicleId: string,
  vehicle: SampleVehicle,
  visit: SampleVisit,
) {
  const visitedAt = subDays(Date.now(), visit.ageDays).getTime();
  const pastContext = { ...context, sequenceClock: createSequenceClock(() => visitedAt) };
  const inspectionId = visit.checklistProblems
    ? await addInspection(pastContext, vehicleId, vehicle, visit)
    : null;
  const reading = { odometer: visit.odometer, odoUnit: 'km' as const };
  for (const capture of visit.captures) {
    const content = await createContent(pastContext, capture);
    const reportId = await saveCapture(pastContext, { vehicleId, inspectionId, reading, content });
    const recording = content.type === 'engine' ? content.recording : undefined;
    await analyzeReport(context, { reportId, recording });
  }
}

async function addVehicle(context: ServiceContext, vehicle: SampleVehicle): Promise<void> {
  const picture = await fetchBlob(Asset.fromModule(vehicle.coverPicture).uri);
  const coverPhoto = await storeImage(context, await createTemporaryFile(picture, 'jpg'));
  const currency = getDeviceCurrency();
  const vehicleId = await saveVehicle(context, {
    details: { ...vehicle.details, coverPhoto, currency },
  });
  for (const visit of vehicle.visits) await addVisit(context, vehicleId, vehicle, visit);

  const overview = await getVehicleOverview(context, vehicleId);
  for (const { type, subject } of overview?.condition.defects ?? []) {
    const note = vehicle.notes[type];
    if (note) await saveDefectNote(context, { ...note, vehicleId, subject, currency });
  }
}

/** Fills an empty garage by passing sample media through the real pipeline and models. */
export async function seedSampleGarage(services: Services): Promise<void> {
  const storedSettings = await loadSettings(services.keyValueStorage, getDeviceLanguage());
  const settings = { ...storedSettings, disclaimerAcceptedAt: Date.now() };
  const context = { ...(await openAppResources(services)), settings };
  if ((await listVehicles(context)).length > 0) return;
  await saveSettings(services.keyValueStorage, settings);

  for (const vehicle of SAMPLE_VEHICLES) await addVehicle(context, vehicle);
}
