import plist from '@expo/plist';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';
const FORBIDDEN_KEYS = ['UIBackgroundModes', 'UIFileSharingEnabled'];

const LANGUAGE_PATTERNS = { en: /^\P{Script=Han}+$/u, 'zh-Hans': /\p{Script=Han}/u };

export interface IosProject {
  appDelegateSource: string;
  entitlements: Record<string, unknown>;
  infoPlist: Record<string, unknown>;
  /** The content of InfoPlist.strings by language; empty when the file does not exist. */
  localizedStrings: Record<string, string>;
}

export function readIosProject(projectDirectory: string): IosProject {
  const getPath = (relativePath: string) => path.join(projectDirectory, 'ios/Tappet', relativePath);
  const readText = (relativePath: string) => readFileSync(getPath(relativePath), 'utf8');
  const readPlist = (relativePath: string) =>
    plist.parse(readText(relativePath)) as Record<string, unknown>;

  const localizedStrings: Record<string, string> = {};
  for (const language of Object.keys(LANGUAGE_PATTERNS)) {
    const stringsPath = `Supporting/${language}.lproj/InfoPlist.strings`;
    localizedStrings[language] = existsSync(getPath(stringsPath)) ? readText(stringsPath) : '';
  }
  return {
    appDelegateSource: readText('AppDelegate.swift'),
    entitlements: readPlist('Tappet.entitlements'),
    infoPlist: readPlist('Info.plist'),
    localizedStrings,
  };
}

function findPermissionViolations({ infoPlist, entitlements }: IosProject): string[] {
  const allowedKeys = [...USAGE_DESCRIPTION_KEYS, DEBUG_ONLY_KEY];
  const unexpectedKeys = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription') ? !allowedKeys.includes(key) : FORBIDDEN_KEYS.includes(key),
  );
  const missingKeys = USAGE_DESCRIPTION_KEYS.filter((key) => !infoPlist[key]);
  return [
    ...unexpectedKeys.map((key) => `${key} is not allowed`),
    ...missingKeys.map((key) => `${key} is missing`),
    ...Object.keys(entitlements).map((key) => `entitlement ${key} is not allowed`),
  ];
}

function findTranslationViolations({ localizedStrings }: IosProject): string[] {
  const violations: string[] = [];
  for (const [language, pattern] of Object.entries(LANGUAGE_PATTERNS)) {
    for (const key of USAGE_DESCRIPTION_KEYS) {
      const text = new RegExp(`^${key} = "(.*)";$`, 'm').exec(localizedStrings[language])?.[1];
      if (!pattern.test(text ?? '')) violations.push(`${key} has no ${language} text`);
    }
  }
  return violations;
}

export function findIosViolations(project: IosProject): string[] {
  const violations = [...findPermissionViolations(project), ...findTranslationViolations(project)];
  // Built with Xcode 27, an app without it crashes at launch.
  if (!project.infoPlist.UIApplicationSceneManifest) {
    violations.push('UIApplicationSceneManifest is missing');
  }
  if (!project.appDelegateSource.includes('isExcludedFromBackup = true')) {
    violations.push('AppDelegate must exclude Documents from backup');
  }
  return violations;
}
