import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { coinFormSchema } from '@/domain/input/formSchemas';
import { COIN_CURRENCIES, COINS, createCustomCoin, type Coin } from '@/domain/tire/coins';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getDeviceCoinCurrency } from '@/i18n/deviceLocale';
import { colors } from '@/theme/tokens';

import { BottomSheet } from '../../common/BottomSheet';
import { Button } from '../../common/Button';
import { ListCard } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { OptionList } from '../../common/OptionList';
import { SegmentedControl } from '../../common/SegmentedControl';
import { SheetPresence } from '../../common/SheetPresence';
import { TextField } from '../../common/TextField';

interface CoinFieldProps {
  coin: Coin | null;
  onChange: (coin: Coin) => void;
}

function CoinSheet({ coin, onChange, onClose }: CoinFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [currency, setCurrency] = useState(coin?.currency ?? getDeviceCoinCurrency() ?? 'USD');
  const { control, formState, handleSubmit } = useSchemaForm(() => coinFormSchema, {
    diameterMm: coin?.id === null ? String(coin.diameterMm) : '',
  });

  return (
    <BottomSheet
      title={t('coin.choose')}
      onClose={onClose}
      footer={
        formState.isDirty && (
          <Button
            label={t('coin.useDiameter')}
            onPress={handleSubmit(({ diameterMm }) => onChange(createCustomCoin(diameterMm)))}
          />
        )
      }
    >
      <SegmentedControl
        isDense
        label={t('coin.currency')}
        segments={COIN_CURRENCIES.map((value) => ({ value, label: value }))}
        value={currency}
        onChange={setCurrency}
      />
      <OptionList<Coin | null>
        label={t('coin.choose')}
        options={COINS.filter((option) => option.currency === currency).map((value) => ({
          value,
          label: t(`coin.names.${value.id}`),
          description: t('coin.across', { diameter: value.diameterMm }),
        }))}
        value={coin}
        onChange={(value) => value && onChange(value)}
      />
      <TextField
        control={control}
        name="diameterMm"
        label={t('coin.diameter')}
        unit={t('units.mm')}
        inputMode="decimal"
      />
    </BottomSheet>
  );
}

/** Names the coin that sets the scale, and opens the choice of coins. */
export function CoinField({ coin, onChange }: CoinFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = coin?.id ? t(`coin.names.${coin.id}`) : t('coin.other');

  function selectCoin(selectedCoin: Coin) {
    onChange(selectedCoin);
    setIsOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Icon name="ellipse-outline" size={24} color={colors.accent} />}
          title={coin ? name : t('coin.choose')}
          titleColor={coin ? undefined : colors.attention}
          subtitle={coin ? t('coin.across', { diameter: coin.diameterMm }) : t('coin.chooseHint')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <SheetPresence>
        {isOpen && <CoinSheet coin={coin} onChange={selectCoin} onClose={() => setIsOpen(false)} />}
      </SheetPresence>
    </>
  );
}
