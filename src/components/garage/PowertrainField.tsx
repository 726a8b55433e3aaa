import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { POWERTRAINS } from '@/domain/garage/vehicle';
import type { VehicleForm } from '@/hooks/useVinLookup';

import { SelectField } from '../common/SelectField';

export function PowertrainField({ control }: Pick<VehicleForm, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'powertrain' }).field;
  const options = [...POWERTRAINS, null].map((powertrain) => ({
    value: powertrain,
    label: t(`vehicle.powertrains.${powertrain ?? 'unset'}`),
    description: powertrain === 'electric' ? t('vehicle.electricNote') : undefined,
  }));
  return (
    <SelectField
      icon="flash-outline"
      label={t('vehicle.powertrain')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
