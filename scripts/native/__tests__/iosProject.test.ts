import { findIosViolations, USAGE_DESCRIPTION_KEYS } from '../iosProject';

function createStrings(text: string, cameraText = text) {
  const getText = (key) => (key === 'NSCameraUsageDescription' ? cameraText : text);
  return USAGE_DESCRIPTION_KEYS.map((key) => `${key} = "${getText(key)}";`).join('\n');
}

function findViolations({ infoPlist = {}, localizedStrings = {}, ...overrides } = {}) {
  const descriptions = Object.fromEntries(USAGE_DESCRIPTION_KEYS.map((key) => [key, 'Reason']));
  return findIosViolations({
    appDelegateSource: 'values.isExcludedFromBackup = true',
    entitlements: {},
    infoPlist: { UIApplicationSceneManifest: {}, ...descriptions, ...infoPlist },
    localizedStrings: {
      en: createStrings('Reason'),
      'zh-Hans': createStrings('用途'),
      ...localizedStrings,
    },
    ...overrides,
  });
}

it('accepts a compliant project', () => {
  expect(findViolations()).toEqual([]);
});

it('reports enabled backup', () => {
  expect(findViolations({ appDelegateSource: '' })).toEqual([
    'AppDelegate must exclude Documents from backup',
  ]);
});

it('reports the push entitlement', () => {
  expect(findViolations({ entitlements: { 'aps-environment': 'development' } })).toEqual([
    'entitlement aps-environment is not allowed',
  ]);
});

it.each(['NSLocationWhenInUseUsageDescription', 'UIBackgroundModes'])('reports %s', (key) => {
  expect(findViolations({ infoPlist: { [key]: 'value' } })).toEqual([`${key} is not allowed`]);
});

it('reports a missing usage description', () => {
  expect(findViolations({ infoPlist: { NSMicrophoneUsageDescription: undefined } })).toEqual([
    'NSMicrophoneUsageDescription is missing',
  ]);
});

it.each([
  ['empty', 'en', createStrings('Reason', '')],
  ['empty', 'zh-Hans', createStrings('用途', '')],
  ['untranslated', 'zh-Hans', createStrings('用途', 'Reason')],
])('reports a usage description that is %s in %s', (_defect, language, strings) => {
  expect(findViolations({ localizedStrings: { [language]: strings } })).toEqual([
    `NSCameraUsageDescription has no ${language} text`,
  ]);
});

it('reports a missing scene manifest', () => {
  expect(findViolations({ infoPlist: { UIApplicationSceneManifest: undefined } })).toEqual([
    'UIApplicationSceneManifest is missing',
  ]);
});
