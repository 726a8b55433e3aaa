import type { english } from '../en/resources';
import type { Translation } from '../translation';
import { aboutStrings } from './about';
import { buyerStrings } from './buyer';
import { captureStrings } from './capture';
import { commonStrings } from './common';
import { engineStrings } from './engine';
import { errorsStrings } from './errors';
import { garageStrings } from './garage';
import { paintStrings } from './paint';
import { reportsStrings } from './reports';
import { settingsStrings } from './settings';
import { tireStrings } from './tire';

export const simplifiedChinese: Translation<typeof english> = {
  ...aboutStrings,
  ...buyerStrings,
  ...captureStrings,
  ...commonStrings,
  ...engineStrings,
  ...errorsStrings,
  ...garageStrings,
  ...paintStrings,
  ...reportsStrings,
  ...settingsStrings,
  ...tireStrings,
};
