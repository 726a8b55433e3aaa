import { conditionStrings } from './condition';
import type { english } from '../en/resources';
import type { Translation } from '../translation';
import { aboutStrings } from './about';
import { buyerStrings } from './buyer';
import { captureStrings } from './capture';
import { commonStrings } from './common';
import { engineStrings } from './engine';
import { errorsStrings } from './errors';
import { garageStrings } from './garage';
import { historyStrings } from './history';
import { inspectionStrings } from './inspection';
import { notificationsStrings } from './notifications';
import { paintStrings } from './paint';
import { reportsStrings } from './reports';
import { settingsStrings } from './settings';
import { sharingStrings } from './sharing';
import { tireStrings } from './tire';
import { tireSetsStrings } from './tireSets';
import { trendsStrings } from './trends';
import { validationStrings } from './validation';

export const simplifiedChinese: Translation<typeof english> = {
  ...aboutStrings,
  ...buyerStrings,
  ...captureStrings,
  ...commonStrings,
  ...conditionStrings,
  ...engineStrings,
  ...errorsStrings,
  ...garageStrings,
  ...historyStrings,
  ...inspectionStrings,
  ...notificationsStrings,
  ...paintStrings,
  ...reportsStrings,
  ...settingsStrings,
  ...sharingStrings,
  ...tireSetsStrings,
  ...tireStrings,
  ...trendsStrings,
  ...validationStrings,
};
