import { AudioModule } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { audioRecorder } from '../audioRecorder';

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn() } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

function createEventSource() {
  const listeners = new Set<(event: unknown) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

function createFixture() {
  const buffers = createEventSource();
  const appStates = createEventSource();
  const emitBuffer = (samples: number[], format = { sampleRate: 44_100, channels: 1 }) =>
    buffers.emit({ data: Float32Array.from(samples).buffer, timestamp: 0, ...format });
  const stream = {
    addListener: buffers.addListener,
    start: jest.fn(async () => undefined),
    // Android's blocking read returns on stop, and its whole buffer is emitted.
    stop: jest.fn(() => emitBuffer([0.5, 0])),
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(appStates.addListener);
  const listener = { onChunk: jest.fn(), onInterruption: jest.fn() };
  return { stream, listener, emitBuffer, emitAppState: appStates.emit };
}

async function startRecording() {
  const fixture = createFixture();
  return { ...fixture, recording: await audioRecorder.start(fixture.listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.clearAllTimers());

it('requests mono float32 PCM at 44100 Hz', async () => {
  await startRecording();
  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate: 44_100,
    channels: 1,
    encoding: 'float32',
  });
});

it('reports the sample rate and channel count of each buffer', async () => {
  const { listener, emitBuffer } = await startRecording();
  emitBuffer([0.25, -0.5], { sampleRate: 48_000, channels: 2 });
  expect(listener.onChunk).toHaveBeenCalledWith({
    samples: Float32Array.of(0.25, -0.5),
    sampleRateHz: 48_000,
    channelCount: 2,
  });
});

it('drops the buffer that follows stop', async () => {
  const { listener, recording } = await startRecording();
  recording.stop();
  expect(listener.onChunk).not.toHaveBeenCalled();
});

it('releases the stream once when stop is called twice', async () => {
  const { stream, recording } = await startRecording();
  recording.stop();
  recording.stop();
  expect(stream.release).toHaveBeenCalledTimes(1);
});

it('reports no interruption after stop', async () => {
  const { listener, recording, emitAppState } = await startRecording();
  recording.stop();
  emitAppState('background');
  jest.runAllTimers();
  expect(listener.onInterruption).not.toHaveBeenCalled();
});

it('reports an interruption when no buffer arrives for 2 s', async () => {
  const { listener, emitBuffer } = await startRecording();
  emitBuffer([0.1]);
  jest.advanceTimersByTime(2000);
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

it('restarts the stall timeout with each buffer', async () => {
  const { listener, emitBuffer } = await startRecording();
  jest.advanceTimersByTime(1500);
  emitBuffer([0.1]);
  jest.advanceTimersByTime(1500);
  expect(listener.onInterruption).not.toHaveBeenCalled();
});

it('reports an interruption when a signal turns into zeros', async () => {
  const { listener, emitBuffer } = await startRecording();
  emitBuffer([0.1]);
  jest.advanceTimersByTime(1500);
  emitBuffer([0, 0]);
  jest.advanceTimersByTime(500);
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

it('forwards zeros from a microphone that is silent from the start', async () => {
  const { listener, emitBuffer } = await startRecording();
  emitBuffer([0, 0]);
  emitBuffer([0, 0]);
  expect(listener.onChunk).toHaveBeenCalledTimes(2);
});

it.each([
  ['background', 1],
  ['inactive', 0],
])('in the app state %s reports %d interruptions', async (state, interruptionCount) => {
  const { listener, emitAppState } = await startRecording();
  emitAppState(state);
  expect(listener.onInterruption).toHaveBeenCalledTimes(interruptionCount);
});

it('stops the stream on an interruption', async () => {
  const { stream, emitAppState } = await startRecording();
  emitAppState('background');
  expect(stream.stop).toHaveBeenCalledTimes(1);
});

it('keeps the screen awake until the recording ends', async () => {
  const { recording } = await startRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  recording.stop();
  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

it('rejects with MICROPHONE_UNAVAILABLE when the stream cannot start', async () => {
  const { stream, listener } = createFixture();
  stream.start.mockRejectedValue(new Error('Failed to initialize AudioRecord'));
  await expect(audioRecorder.start(listener)).rejects.toMatchObject({
    code: 'MICROPHONE_UNAVAILABLE',
  });
});
