import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEngineOutput } from '../../testing/modelOutputs/engine';
import { createPaintOutput } from '../../testing/modelOutputs/paint';
import { createTireOutput } from '../../testing/modelOutputs/tire';
import { encodePhoto } from '../../testing/nativeMocks/images';
import { phone } from '../../testing/nativeMocks/phone';
import * as app from '../../testing/nativeMocks/productionApp';
import { pressButton } from '../../testing/renderApp';

beforeEach(async () => {
  await app.installApp();
  await app.addVehicle('Blue hatch');
});

describe('a check ends in its report', () => {
  it('engine', async () => {
    phone.models.setOutputs('engine', createEngineOutput({ knock: 0.95 }));
    await app.runEngineCheck();
    expect(await screen.findAllByRole('heading', { name: /knock/i })).not.toHaveLength(0);
  });

  it('paint', async () => {
    phone.models.setOutputs('paint', createPaintOutput({ findings: [{ kind: 'dent' }] }));
    await app.runPaintCheck();
    expect(await screen.findAllByText(/1 dent/)).not.toHaveLength(0);
  });

  it('tire', async () => {
    phone.models.setOutputs('tire', createTireOutput({ leftMm: 1.2 }));
    await app.runTireCheck();
    expect(await screen.findAllByText(/1\.2 mm/)).not.toHaveLength(0);
  });
});

describe('a permission that is denied and then granted in the system settings', () => {
  async function grantInSettings(name) {
    await pressButton('Open Settings');
    expect(phone.isSettingsOpen).toBe(true);
    await app.setAppState('background');
    phone.permissions[name] = 'granted';
    await app.setAppState('active');
  }

  beforeEach(() => {
    phone.promptAnswer = 'denied';
  });

  it('starts the microphone', async () => {
    await app.openEngineCheck();
    await pressButton('Start recording');
    await grantInSettings('microphone');
    await app.startRecording();
    expect(phone.audioStream).not.toBeNull();
  });

  it('takes a photo', async () => {
    await app.openTireCheck();
    await grantInSettings('camera');
    await app.takePhoto();
    expect(await screen.findByRole('button', { name: 'Analyse 1 tire' })).toBeOnTheScreen();
  });
});

describe('an incoming call after 12 s of recording', () => {
  beforeEach(async () => {
    await app.openEngineCheck();
    await app.startRecording();
    app.deliverAudio({ durationS: 12 });
    // iOS stops delivering buffers. Android delivers zeros.
    if (Platform.OS === 'android') app.deliverAudio({ durationS: 5, amplitude: 0 });
    await screen.findByText('A call or another app interrupted the recording.');
  });

  it('stops the microphone', () => {
    expect(phone.audioStream).toBeNull();
  });

  it('keeps the recording for analysis', async () => {
    await app.analyzeCapture();
    expect(await screen.findAllByText(/0:12/)).not.toHaveLength(0);
  });
});

it('analyses a HEIC photo from the library', async () => {
  phone.models.setOutputs('paint', createPaintOutput({ findings: [{ kind: 'dent' }] }));
  await app.openPaintCheck();
  await app.importPhoto('file:///library/IMG_0001.HEIC', encodePhoto('heic'));
  await app.analyzeCapture();
  expect(await screen.findAllByText(/1 dent/)).not.toHaveLength(0);
});
