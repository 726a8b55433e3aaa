// The user's actions in the production entry. Tests call these, so that a screen changes in one place.
import './installMocks';

import { act, screen, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppState } from 'react-native';

import { DELIVERED_SAMPLE_RATE_HZ } from './audio';
import { phone, resetPhone } from './phone';
import { closeAllDatabases } from './sqlite';
import '../../index';
import { fillField, pressButton, pressControl } from '../renderApp';

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
const BUFFER_LENGTH = DELIVERED_SAMPLE_RATE_HZ / 10;
const appStateListeners = new Set<(state: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function launchApp(): void {
  render(<RootComponent />);
}

export function terminateApp(): void {
  screen.unmount();
  closeAllDatabases();
}

/** Ends in the empty garage of a phone without data. */
export async function installApp(): Promise<void> {
  closeAllDatabases();
  resetPhone();
  launchApp();
  await pressButton('I understand');
}

/** Ends on Vehicle Detail. */
export async function addVehicle(nickname: string): Promise<void> {
  await pressButton('Add your first vehicle');
  await fillField('Nickname', nickname);
  await pressButton('Save vehicle');
}

export async function setAppState(state: 'active' | 'background'): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export const openEngineCheck = () => pressButton(/Check engine sound/);
export const openPaintCheck = () => pressButton(/Check paint/);
export const openTireCheck = () => pressButton(/Check tires/);
export const openSettingsTab = () => pressControl('tab', 'Settings');
export const takePhoto = () => pressButton('Take photo');

export async function startRecording(): Promise<void> {
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
}

/** Delivers a 100 Hz square wave in buffers of 100 ms, as the microphone does. */
export function deliverAudio({ durationS, amplitude = 0.1 }): void {
  const periodLength = DELIVERED_SAMPLE_RATE_HZ / 100;
  const samples = new Float32Array(BUFFER_LENGTH).map((_, index) =>
    index % periodLength < periodLength / 2 ? amplitude : -amplitude,
  );
  act(() => {
    for (let index = 0; index < durationS * 10; index++) phone.audioStream?.deliverSamples(samples);
  });
}

export async function importPhoto(uri: string, bytes: Uint8Array): Promise<void> {
  phone.files.set(uri, bytes);
  phone.selectedUris = [uri];
  await pressButton('Import from library');
}

/** Ends on the finished report. */
export async function analyzeCapture(): Promise<void> {
  await pressButton(/^Analyse/);
  await screen.findByRole('button', { name: 'Share report', disabled: false });
}

export async function runEngineCheck(): Promise<void> {
  await openEngineCheck();
  await startRecording();
  deliverAudio({ durationS: 15 });
  await analyzeCapture();
}

export async function runPaintCheck(): Promise<void> {
  await openPaintCheck();
  await takePhoto();
  await analyzeCapture();
}

export async function runTireCheck(): Promise<void> {
  await openTireCheck();
  await takePhoto();
  await analyzeCapture();
}

export async function shareReport(format: 'PDF' | 'image'): Promise<void> {
  await pressButton('Share report');
  await pressButton(`Share as ${format}`);
}
