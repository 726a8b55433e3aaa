import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audioPlayer } from '../audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

function loadPlayback({ currentTime = 0 } = {}) {
  const player = {
    currentTime,
    duration: 12,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const onStatus = jest.fn();
  const playback = audioPlayer.load('file:///recording.wav', onStatus);
  return { player, playback, onStatus, emitStatus: player.addListener.mock.calls[0][1] };
}

it('leaves the measurement mode of a recording before it plays', async () => {
  const { player, playback } = loadPlayback();
  const playing = playback.play();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
  });
  expect(player.play).not.toHaveBeenCalled();
  await playing;
  expect(player.play).toHaveBeenCalled();
});

it('restarts from 0 s after the end', async () => {
  const { player, playback } = loadPlayback({ currentTime: 11.99 });
  await playback.play();
  expect(player.seekTo).toHaveBeenCalledWith(0, 0, 0);
});

it('resumes from a position before the end', async () => {
  const { player, playback } = loadPlayback({ currentTime: 5 });
  await playback.play();
  expect(player.seekTo).not.toHaveBeenCalled();
});

it('seeks with zero tolerance', async () => {
  const { player, playback } = loadPlayback();
  await playback.seek(3.5);
  expect(player.seekTo).toHaveBeenCalledWith(3.5, 0, 0);
});

it('reports a finished playback as not playing', () => {
  const { onStatus, emitStatus } = loadPlayback();
  emitStatus({ playing: true, didJustFinish: true, currentTime: 12 });
  expect(onStatus).toHaveBeenCalledWith({ isPlaying: false, positionS: 12 });
});

it('does not call a player that was released during play', async () => {
  const { player, playback } = loadPlayback();
  const playing = playback.play();
  playback.release();
  await playing;
  expect(player.play).not.toHaveBeenCalled();
});

it('unregisters and frees the player on release', () => {
  const { player, playback } = loadPlayback();
  playback.release();
  expect(player.remove).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});
