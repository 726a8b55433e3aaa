import { useTranslation } from 'react-i18next';

import { DEPTH_UNITS, type DepthUnit } from '@/domain/common/units';

import { SegmentedControl } from '../common/SegmentedControl';

export function DepthUnitPicker(props: {
  isInline?: boolean;
  value: DepthUnit;
  onChange: (unit: DepthUnit) => unknown;
}) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('settings.depthUnit')}
      segments={DEPTH_UNITS.map((value) => ({ value, label: t(`settings.depthUnits.${value}`) }))}
      {...props}
    />
  );
}
