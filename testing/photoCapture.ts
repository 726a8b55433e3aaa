import { screen } from '@testing-library/react-native';

import { createEmptyDraft } from '@/domain/capture/draft';
import { saveDrafts } from '@/services/storage/preferences';

import { createContextWithVehicle, pressButton, renderAppAt } from './renderApp';

export function findAnalyzeButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

export function storePaintDraft({ keyValueStorage }, vehicleId, content) {
  const draft = createEmptyDraft({ vehicleId, type: 'paint', target: { kind: 'newReport' } });
  return saveDrafts(keyValueStorage, [{ ...draft, ...content }]);
}

export async function loadStoredDrafts({ keyValueStorage }) {
  return JSON.parse(await keyValueStorage.getItem('drafts'));
}

export async function openCapture(
  tileName,
  { details = {}, prepare = (_context, _vehicleId) => {} } = {},
) {
  const { context, vehicleId } = await createContextWithVehicle(details);
  await prepare(context, vehicleId);
  await renderAppAt(context, { vehicleId });
  await pressButton(tileName);
  return context;
}
