import { findAutolinkingViolations, listNativeDependencies } from '../autolinking';

it.each(['android', 'ios'])('requires a native dependency on %s', (platform) => {
  expect(listNativeDependencies(platform)).toContain('react-native-fast-tflite');
});

it('does not require a JavaScript-only dependency', () => {
  expect(listNativeDependencies('android')).not.toContain('zod');
});

it('reports only the required package that is not linked', () => {
  const linkedPackages = [{ name: 'expo-audio', gradleProjectDirectories: [] }];
  expect(findAutolinkingViolations(['expo-audio', 'expo-camera'], linkedPackages)).toEqual([
    'expo-camera is not autolinked',
  ]);
});
