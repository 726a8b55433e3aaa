import { useTranslation } from 'react-i18next';

import { useVinLookup, type VehicleForm } from '@/hooks/useVinLookup';
import { describeError } from '@/i18n/errorText';

import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Status';
import { TextField } from '../common/TextField';

export function VinLookupField({ form }: { form: VehicleForm }) {
  const { t } = useTranslation();
  const { fillFromVin, isSuccess, errorCode } = useVinLookup(form);
  return (
    <>
      <TextField
        control={form.control}
        name="vin"
        label={t('vehicle.vin')}
        placeholder={t('vehicle.vinHint')}
        icon="barcode-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label={t('vehicle.lookUpVin')}
        icon="search"
        variant="outline"
        onPress={fillFromVin}
      />
      <Paragraph variant="caption" align="center">
        {t('vehicle.vinNotice')}
      </Paragraph>
      {errorCode && <Notice tone="attention" {...describeError(t, errorCode)} />}
      {isSuccess && <Notice tone="ok" text={t('vehicle.vinFilled')} />}
    </>
  );
}
