import { useTranslation } from 'react-i18next';

import { useChangeSettings, useSettings } from '@/hooks/useSettings';

import { LanguagePicker } from './LanguagePicker';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider, SplitRow } from '../common/Layout';
import { DepthUnitPicker } from '../tire/DepthUnitPicker';

export function GeneralSettings() {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <Card>
      <SplitRow>
        <AppText variant="bodyStrong">{t('settings.language')}</AppText>
        <LanguagePicker />
      </SplitRow>
      <Divider />
      <SplitRow>
        <AppText variant="bodyStrong">{t('settings.depthUnit')}</AppText>
        <DepthUnitPicker
          isInline
          value={settings.depthUnit}
          onChange={(depthUnit) => changeSettings({ depthUnit })}
        />
      </SplitRow>
    </Card>
  );
}
