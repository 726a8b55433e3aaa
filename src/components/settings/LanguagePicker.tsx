import { useTranslation } from 'react-i18next';

import { useChangeSettings, useSettings } from '@/hooks/useSettings';

import { SegmentedControl } from '../common/SegmentedControl';

/** Each language is named in itself, so that it can be found from the other one. */
const LANGUAGE_SEGMENTS = [
  { value: 'en', label: 'English' },
  { value: 'zh-Hans', label: '简体中文' },
] as const;

export function LanguagePicker() {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <SegmentedControl
      isInline
      label={t('settings.language')}
      segments={LANGUAGE_SEGMENTS}
      value={settings.language}
      onChange={(language) => changeSettings({ language })}
    />
  );
}
