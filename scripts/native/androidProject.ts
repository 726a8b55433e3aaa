import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LinkedPackage } from './autolinking';

export const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // The image and audio libraries read it.
  'android.permission.CAMERA',
  'android.permission.INTERNET', // VIN lookup.
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Restores scheduled reminders.
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE', // The system camera, up to Android 9.
];

const BACKUP_SECTIONS = ['cloud-backup', 'device-transfer'];
const DATA_DOMAINS = ['file', 'database', 'sharedpref'];

export interface AndroidProject {
  appManifest: AndroidManifest;
  /** The manifests in node_modules. Those of Maven artifacts exist only in a Gradle build. */
  libraryManifests: AndroidManifest[];
  /** Empty when the manifest references no rules. */
  dataExtractionRulesXml: string;
  gradleProperties: string;
  appBuildGradle: string;
}

export async function readAndroidProject(
  projectDirectory: string,
  linkedPackages: LinkedPackage[],
): Promise<AndroidProject> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const getManifestPath = (directory: string) =>
    path.join(directory, 'src/main/AndroidManifest.xml');
  const readText = (relativePath: string) =>
    readFileSync(path.join(projectDirectory, 'android', relativePath), 'utf8');

  const appManifest = await readAndroidManifestAsync(
    getManifestPath(path.join(projectDirectory, 'android/app')),
  );
  const libraryManifestPaths = linkedPackages
    .flatMap(({ gradleProjectDirectories }) => gradleProjectDirectories.map(getManifestPath))
    .filter(existsSync);
  const rulesResource = getMainApplicationOrThrow(appManifest).$['android:dataExtractionRules'];

  return {
    appManifest,
    libraryManifests: await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)),
    dataExtractionRulesXml: rulesResource
      ? readText(`app/src/main/res/${rulesResource.replace('@', '')}.xml`)
      : '',
    gradleProperties: readText('gradle.properties'),
    appBuildGradle: readText('app/build.gradle'),
  };
}

/** Merges like Gradle: the union of all manifests, less the entries that the app removes. */
function mergePermissions({ appManifest, libraryManifests }: AndroidProject): string[] {
  const getEntries = ({ manifest }: AndroidManifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  const entries = [appManifest, ...libraryManifests].flatMap(getEntries);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of getEntries(appManifest)) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names];
}

function findPermissionViolations(project: AndroidProject): string[] {
  const permissions = mergePermissions(project);
  const unexpected = permissions.filter((name) => !ALLOWED_PERMISSIONS.includes(name));
  const missing = ALLOWED_PERMISSIONS.filter((name) => !permissions.includes(name));
  return [
    ...unexpected.map((name) => `permission ${name} is not allowed`),
    ...missing.map((name) => `permission ${name} is missing`),
  ];
}

function findBackupViolations({ appManifest, dataExtractionRulesXml }: AndroidProject): string[] {
  const violations: string[] = [];
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  if (application.$['android:allowBackup'] !== 'false') {
    violations.push('android:allowBackup must be false');
  }
  for (const section of BACKUP_SECTIONS) {
    const sectionXml = new RegExp(`<${section}>.*</${section}>`, 's').exec(dataExtractionRulesXml);
    const isExcluded = (domain: string) =>
      sectionXml?.[0].includes(`<exclude domain="${domain}" path="."`);
    if (!DATA_DOMAINS.every(isExcluded)) violations.push(`${section} must exclude all app data`);
  }
  return violations;
}

export function findAndroidViolations(project: AndroidProject): string[] {
  const violations = [...findBackupViolations(project), ...findPermissionViolations(project)];
  if (!project.appBuildGradle.includes('signingConfig signingConfigs.release')) {
    violations.push('the release build type must use signingConfigs.release');
  }
  if (!project.gradleProperties.includes('expo.camera.barcode-scanner-enabled=false')) {
    violations.push('expo-camera must not bundle the ML Kit barcode scanner');
  }
  return violations;
}
