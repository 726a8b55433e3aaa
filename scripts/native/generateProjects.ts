import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpoExecutable } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'assets/images', 'package.json', 'plugins'];

/**
 * Generates android/ and ios/ in `projectDirectory`. Prebuild runs on a copy because it rewrites
 * package.json and any native project that a developer has in the repository.
 */
export function generateProjects(projectDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoExecutable('cli', ['prebuild', '--no-install'], projectDirectory);
}
