import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs an executable of the expo package offline and returns its standard output. */
export function runExpoExecutable(
  name: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory = '.',
): string {
  const executablePath = path.resolve('node_modules/expo/bin', name);
  return execFileSync(process.execPath, [executablePath, ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}
