import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVinLookup, type VehicleForm, type VinOutcome } from '@/hooks/useVinLookup';
import { describeError } from '@/i18n/errorText';
import type { StatusText } from '@/theme/tones';

import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { ScrollIntoView } from '../common/ScrollIntoView';
import { Notice } from '../common/Status';
import { TextField } from '../common/TextField';

function describeOutcome(t: TFunction, outcome: VinOutcome): StatusText & { title?: string } {
  if ('errorCode' in outcome) return { tone: 'attention', ...describeError(t, outcome.errorCode) };
  return outcome.match === 'full'
    ? { tone: 'ok', text: t('vehicle.vinFilled') }
    : { tone: 'attention', title: t('vinMakeOnly.title'), text: t('vinMakeOnly.text') };
}

export function VinLookupField({ form }: { form: VehicleForm }) {
  const { t } = useTranslation();
  const { fillFromVin, outcome } = useVinLookup(form);
  const message = outcome && describeOutcome(t, outcome);
  useAnnouncement(message?.text);

  function startLookup() {
    Keyboard.dismiss();
    return fillFromVin();
  }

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
        onPress={startLookup}
      />
      {message && (
        <ScrollIntoView>
          <Notice {...message} />
        </ScrollIntoView>
      )}
      <Paragraph variant="caption" align="center">
        {t('vehicle.vinNotice')}
      </Paragraph>
    </>
  );
}
