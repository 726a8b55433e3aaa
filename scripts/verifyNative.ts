import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findAndroidViolations, readAndroidProject } from './native/androidProject';
import {
  findAutolinkingViolations,
  listLinkedPackages,
  listNativeDependencies,
} from './native/autolinking';
import { exportBundles, findBundleViolations, readBundle } from './native/bundles';
import { PLATFORMS } from './native/expoCli';
import { generateProjects } from './native/generateProjects';
import { findIosViolations, readIosProject } from './native/iosProject';
import { findPatchViolations } from './native/patches';

function reportViolations(subject: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${subject}`);
  for (const violation of violations) console.log(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function verifyProjects(projectDirectory: string): Promise<void> {
  const linkedPackages = { android: listLinkedPackages('android'), ios: listLinkedPackages('ios') };
  for (const platform of PLATFORMS) {
    const violations = findAutolinkingViolations(
      listNativeDependencies(platform),
      linkedPackages[platform],
    );
    reportViolations(`${platform} autolinking`, violations);
  }

  generateProjects(projectDirectory);
  const androidProject = await readAndroidProject(projectDirectory, linkedPackages.android);
  reportViolations('android project', findAndroidViolations(androidProject));
  reportViolations('ios project', findIosViolations(readIosProject(projectDirectory)));
}

function verifyBundles(outputDirectory: string): void {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = readBundle(outputDirectory, platform);
    reportViolations(`${platform} bundle`, findBundleViolations(bundle));
  }
}

async function verifyNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tappet-native-'));
  try {
    reportViolations('patches', findPatchViolations('node_modules'));
    await verifyProjects(path.join(temporaryDirectory, 'project'));
    verifyBundles(path.join(temporaryDirectory, 'export'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

void verifyNative();
