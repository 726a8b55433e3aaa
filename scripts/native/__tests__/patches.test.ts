import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findPatchViolations } from '../patches';

const UNPATCHED_SOURCES = {
  'react-native-fast-tflite/nitrogen/generated/ios/swift/HybridAssetLoaderSpec_cxx.swift':
    'if Bool(fromCxx: cachedCxxPart) {',
  'react-native-nitro-image/nitrogen/generated/ios/swift/HybridImageSpec_cxx.swift':
    'if Bool(fromCxx: cachedCxxPart) {',
  'expo-audio/android/src/main/java/expo/modules/audio/AudioStream.kt':
    'MediaRecorder.AudioSource.MIC,',
};

it('accepts the installed packages', () => {
  expect(findPatchViolations('node_modules')).toEqual([]);
});

it('reports each unpatched file', () => {
  const modulesDirectory = mkdtempSync(path.join(tmpdir(), 'tappet-patches-'));
  for (const [file, source] of Object.entries(UNPATCHED_SOURCES)) {
    mkdirSync(path.dirname(path.join(modulesDirectory, file)), { recursive: true });
    writeFileSync(path.join(modulesDirectory, file), source);
  }
  const violations = findPatchViolations(modulesDirectory);
  rmSync(modulesDirectory, { recursive: true });

  expect(violations).toEqual(
    Object.keys(UNPATCHED_SOURCES).map((file) => expect.stringContaining(file)),
  );
});
