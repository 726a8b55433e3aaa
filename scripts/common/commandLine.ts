import type { ModelName } from '@/analysis/modelNames';

import type { CheckCommands } from './checkCommands';
import { engineCommands } from '../engine/commands';
import { paintCommands } from '../paint/commands';
import { tireCommands } from '../tire/commands';

export const COMMANDS_BY_CHECK: Record<ModelName, CheckCommands> = {
  engine: engineCommands,
  paint: paintCommands,
  tire: tireCommands,
};

export function exitWithError(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
