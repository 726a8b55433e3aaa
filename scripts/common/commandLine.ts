import type { CheckType } from '@/domain/check';

import type { CheckCommands } from './checkCommands';
import { engineCommands } from '../engine/commands';
import { paintCommands } from '../paint/commands';
import { tireCommands } from '../tire/commands';

export const COMMANDS_BY_CHECK: Record<CheckType, CheckCommands> = {
  engine: engineCommands,
  paint: paintCommands,
  tire: tireCommands,
};

export function exitWithError(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
