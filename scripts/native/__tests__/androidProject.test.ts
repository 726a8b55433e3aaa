import { ALLOWED_PERMISSIONS, findAndroidViolations } from '../androidProject';

const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const EXCLUSIONS_XML = ['file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n');

const createEntry = (name, attributes = {}) => ({ $: { 'android:name': name, ...attributes } });

function findViolations({
  allowBackup = 'false',
  appPermissions = [],
  removedPermissions = [],
  libraryPermissions = [],
  excludedSections = ['cloud-backup', 'device-transfer'],
  gradleProperties = 'expo.camera.barcode-scanner-enabled=false',
  appBuildGradle = 'signingConfig signingConfigs.release',
} = {}) {
  const manifest = {
    application: [
      { $: { 'android:name': '.MainApplication', 'android:allowBackup': allowBackup } },
    ],
    'uses-permission': [
      ...[...ALLOWED_PERMISSIONS, ...appPermissions].map((name) => createEntry(name)),
      ...removedPermissions.map((name) => createEntry(name, { 'tools:node': 'remove' })),
    ],
  };
  return findAndroidViolations({
    appManifest: { manifest },
    libraryManifests: [
      { manifest: { 'uses-permission': libraryPermissions.map((name) => createEntry(name)) } },
    ],
    dataExtractionRulesXml: excludedSections
      .map((section) => `<${section}>${EXCLUSIONS_XML}</${section}>`)
      .join(''),
    gradleProperties,
    appBuildGradle,
  });
}

it('accepts a compliant project', () => {
  expect(findViolations()).toEqual([]);
});

it('reports enabled backup', () => {
  expect(findViolations({ allowBackup: 'true' })).toEqual(['android:allowBackup must be false']);
});

it('reports rules that allow device transfer', () => {
  expect(findViolations({ excludedSections: ['cloud-backup'] })).toEqual([
    'device-transfer must exclude all app data',
  ]);
});

it.each(['appPermissions', 'libraryPermissions'])('reports an unlisted entry of %s', (source) => {
  expect(findViolations({ [source]: [LOCATION] })).toEqual([
    `permission ${LOCATION} is not allowed`,
  ]);
});

it('accepts a library permission that the app removes', () => {
  expect(
    findViolations({ libraryPermissions: [LOCATION], removedPermissions: [LOCATION] }),
  ).toEqual([]);
});

it('reports a blocked microphone permission', () => {
  expect(findViolations({ removedPermissions: ['android.permission.RECORD_AUDIO'] })).toEqual([
    'permission android.permission.RECORD_AUDIO is missing',
  ]);
});

it('reports an enabled barcode scanner', () => {
  expect(findViolations({ gradleProperties: '' })).toEqual([expect.stringContaining('ML Kit')]);
});

it('reports a release that is signed with the debug key', () => {
  expect(findViolations({ appBuildGradle: 'signingConfig signingConfigs.debug' })).toEqual([
    'the release build type must use signingConfigs.release',
  ]);
});
