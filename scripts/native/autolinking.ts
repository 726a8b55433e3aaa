import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runExpoExecutable, type Platform } from './expoCli';
import { dependencies } from '../../package.json';

/** A package has native code for a platform when it contains one of these directories. */
const NATIVE_DIRECTORIES: Record<Platform, string[]> = {
  android: ['android'],
  ios: ['ios', 'apple'],
};

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z.array(z.object({ sourceDir: z.string() })).default([]),
    }),
  ),
});

const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }).nullish() }) }),
  ),
});

export interface LinkedPackage {
  name: string;
  gradleProjectDirectories: string[];
}

/** Lists what Gradle or CocoaPods will link, with the commands that their build scripts run. */
export function listLinkedPackages(platform: Platform): LinkedPackage[] {
  const runCommand = (command: string, platformName: string): unknown =>
    JSON.parse(runExpoExecutable('autolinking', [command, '--platform', platformName, '--json']));

  const { modules } = expoModulesSchema.parse(
    runCommand('resolve', platform === 'ios' ? 'apple' : platform),
  );
  const config = reactNativeConfigSchema.parse(runCommand('react-native-config', platform));
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      gradleProjectDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
    ...Object.entries(config.dependencies).map(([name, { platforms }]) => ({
      name,
      gradleProjectDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}

export function listNativeDependencies(platform: Platform): string[] {
  return Object.keys(dependencies).filter((name) =>
    NATIVE_DIRECTORIES[platform].some((directory) =>
      existsSync(path.join('node_modules', name, directory)),
    ),
  );
}

export function findAutolinkingViolations(
  requiredNames: string[],
  linkedPackages: LinkedPackage[],
): string[] {
  const linkedNames = new Set(linkedPackages.map(({ name }) => name));
  return requiredNames
    .filter((name) => !linkedNames.has(name))
    .map((name) => `${name} is not autolinked`);
}
