import { subDays } from 'date-fns/subDays';

import { createRecordingProcessor } from '@/analysis/engine/recordingProcessor';
import { DEFAULT_INNER_SIDES, type PhotoSubject } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import { ROAD_POSITIONS } from '@/domain/tire/tire';
import { createGaugeMeasurement } from '@/domain/tire/tireReading';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import { analyzeReport } from '@/services/capture/analyzeReport';
import { importPhoto } from '@/services/capture/importPhoto';
import { saveCapture, type CaptureContent } from '@/services/capture/saveCapture';
import { openAppResources, type ServiceContext } from '@/services/context';
import { createSequenceClock } from '@/services/database/sequenceClock';
import { listVehicles, saveVehicle } from '@/services/garage/vehicles';
import type { Services } from '@/services/services';
import { loadSettings, saveSettings } from '@/services/storage/preferences';

import type { SamplePhotoName } from './options';
import { SAMPLE_VEHICLES, type SampleCapture } from './sampleVehicles';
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
    const samples = capture.paintPhotos.map(([zone, name]) => ({
      name,
      subject: { type: 'paint' as const, zone, panel: null },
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

/** Fills an empty garage by passing sample media through the real pipeline and models. */
export async function seedSampleGarage(services: Services): Promise<void> {
  const storedSettings = await loadSettings(services.keyValueStorage, getDeviceLanguage());
  const settings = { ...storedSettings, disclaimerAcceptedAt: Date.now() };
  const context = { ...(await openAppResources(services)), settings };
  if ((await listVehicles(context)).length > 0) return;
  await saveSettings(services.keyValueStorage, settings);

  for (const { details, checks } of SAMPLE_VEHICLES) {
    const vehicleId = await saveVehicle(context, { details });
    for (const { ageDays, odometer, ...capture } of checks) {
      const checkedAt = subDays(Date.now(), ageDays).getTime();
      const pastContext = { ...context, sequenceClock: createSequenceClock(() => checkedAt) };
      const content = await createContent(pastContext, capture);
      const reportId = await saveCapture(pastContext, {
        vehicleId,
        inspectionId: null,
        reading: { odometer, odoUnit: 'km' },
        content,
      });
      const recording = content.type === 'engine' ? content.recording : undefined;
      await analyzeReport(context, { reportId, recording });
    }
  }
}
