import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { MODEL_NAMES, type ModelName } from '@/analysis/modelNames';

import { PLATFORMS, runExpoExecutable, type Platform } from './expoCli';

/** Matches the repository's development directories, the dev workspace and its model runtime. */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|scripts|testing|node_modules\/(tappet-dev|@litertjs))\//;

const DEVICE_SERVICES_PATH = '/src/services/device/createDeviceServices.ts';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  /** Module paths from the repository root, with forward slashes. */
  sourcePaths: string[];
  /** The checks whose model file is among the bundle's assets. */
  modelNames: ModelName[];
}

export function exportBundles(outputDirectory: string): void {
  const commandArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no Linux binary for Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    commandArguments.push('--no-bytecode');
  }
  runExpoExecutable('cli', commandArguments);
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readMetadata(outputDirectory: string, platform: Platform) {
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  return metadata.fileMetadata[platform];
}

/** Exports the bundles to `outputDirectory`, and returns the size of the iOS one in 10⁶ bytes. */
export function measureBundleMb(outputDirectory: string): number {
  exportBundles(outputDirectory);
  const { bundle } = readMetadata(outputDirectory, 'ios');
  return statSync(path.join(outputDirectory, bundle)).size / 1e6;
}

function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

export function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const { bundle, assets } = readMetadata(outputDirectory, platform);
  const { sources } = sourceMapSchema.parse(readJson(path.join(outputDirectory, `${bundle}.map`)));
  const assetHashes = assets.map((asset) => hashFile(path.join(outputDirectory, asset.path)));
  return {
    sourcePaths: sources.map((source) => source.replaceAll('\\', '/')),
    modelNames: MODEL_NAMES.filter((modelName) =>
      assetHashes.includes(hashFile(`assets/models/${modelName}.tflite`)),
    ),
  };
}

export function findBundleViolations({ sourcePaths, modelNames }: Bundle): string[] {
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const missingNames = MODEL_NAMES.filter((modelName) => !modelNames.includes(modelName));
  const violations = [
    ...developmentPaths.map((source) => `development code ${source} is bundled`),
    ...missingNames.map((modelName) => `${modelName}.tflite is not bundled`),
  ];
  // Also fails when the source map's path format changes and the pattern could no longer match.
  if (!sourcePaths.includes(DEVICE_SERVICES_PATH)) {
    violations.push(`${DEVICE_SERVICES_PATH} is not bundled`);
  }
  return violations;
}
