import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Native source that a file in patches/ replaces. */
const DEFECTS = [
  ...['react-native-fast-tflite', 'react-native-nitro-image'].map((packageName) => ({
    directory: `${packageName}/nitrogen/generated/ios/swift`,
    fileSuffix: 'Spec_cxx.swift',
    // Current Xcode versions do not compile this call.
    source: 'Bool(fromCxx: cachedCxxPart)',
  })),
  {
    directory: 'expo-audio/android/src/main/java/expo/modules/audio',
    fileSuffix: 'AudioStream.kt',
    // A vendor may suppress steady noise on this source.
    source: 'AudioSource.MIC',
  },
];

/** Reports each installed file in `modulesDirectory` that still has a defect. */
export function findPatchViolations(modulesDirectory: string): string[] {
  return DEFECTS.flatMap(({ directory, fileSuffix, source }) =>
    readdirSync(path.join(modulesDirectory, directory))
      .filter((fileName) => fileName.endsWith(fileSuffix))
      .map((fileName) => `${directory}/${fileName}`)
      .filter((file) => readFileSync(path.join(modulesDirectory, file), 'utf8').includes(source))
      .map((file) => `${file} is not patched: it contains ${source}`),
  );
}
