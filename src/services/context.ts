import type { Settings } from '@/domain/settings/settings';

import { createAnalyzers, type Analyzers } from './capture/analyzers';
import type { OverviewCache } from './condition/overviews';
import type { SqliteConnection } from './database/connection';
import { openDatabase, type Database } from './database/openDatabase';
import {
  createSequenceClock,
  selectMaxSequence,
  type SequenceClock,
} from './database/sequenceClock';
import type { Services } from './services';
import { openCurrentDatabase } from './storage/databaseFiles';

/** The device services with the state that lasts from launch to termination. */
export interface AppResources extends Services {
  database: Database;
  analyzers: Analyzers;
  sequenceClock: SequenceClock;
  overviewCache: OverviewCache;
}

/** The first argument of every service function. `settings` are those at the time of the call. */
export interface ServiceContext extends AppResources {
  settings: Settings;
}

export async function createAppResources(
  services: Services,
  connection: SqliteConnection,
): Promise<AppResources> {
  const database = await openDatabase(connection);
  const sequenceClock = createSequenceClock();
  sequenceClock.advanceTo(await database.read(selectMaxSequence));
  const analyzers = createAnalyzers(services);
  return { ...services, database, sequenceClock, analyzers, overviewCache: new Map() };
}

export async function openAppResources(services: Services): Promise<AppResources> {
  return createAppResources(services, await openCurrentDatabase(services));
}
