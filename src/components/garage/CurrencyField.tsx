import { useTranslation } from 'react-i18next';

import { CURRENCY_SIGNS, isListedCurrency } from '@/domain/price/currency';
import { getDeviceCurrency } from '@/i18n/deviceCurrency';
import { joinDetails } from '@/i18n/localizer';

import { SelectField } from '../common/SelectField';

/** Changing the currency relabels the vehicle's amounts: the app knows no exchange rates. */
export function CurrencyField({
  value,
  onChange,
}: {
  value: string;
  onChange: (currency: string) => void;
}) {
  const { t } = useTranslation();
  const currencies = new Set([getDeviceCurrency(), value, ...Object.keys(CURRENCY_SIGNS)]);
  return (
    <SelectField
      icon="globe-outline"
      label={t('price.currency')}
      options={[...currencies].map((currency) => ({
        value: currency,
        label: joinDetails(
          currency,
          isListedCurrency(currency) && t(`price.currencies.${currency}`),
        ),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
