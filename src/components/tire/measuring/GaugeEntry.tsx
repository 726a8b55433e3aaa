import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepthUnit } from '@/domain/common/units';
import { TREAD_ZONES } from '@/domain/tire/tire';
import { useAction } from '@/hooks/useAction';
import type { GaugeForm } from '@/hooks/useGaugeForm';

import { MeasuringSummary } from './MeasuringIllustration';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { TwoColumns } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { TextField } from '../../common/TextField';
import { DepthResult } from '../DepthResult';
import { DepthUnitPicker } from '../DepthUnitPicker';
import { TreadProfileChart } from '../TreadProfileChart';

interface GaugeEntryProps {
  header: ReactNode;
  methodPicker: ReactNode;
  groovePicker: ReactNode;
  gaugeForm: GaugeForm;
  alertThresholdMm: number;
  saveLabel: string;
  onUnitChange: (unit: DepthUnit) => void;
  onSave: () => Promise<unknown>;
}

export function GaugeEntry({ gaugeForm, alertThresholdMm, ...props }: GaugeEntryProps) {
  const { t } = useTranslation();
  const { form, values, depths } = gaugeForm;
  const [save, isSaving] = useAction(props.onSave);
  const fieldNames = values.grooveMode === 'one' ? (['lowest'] as const) : TREAD_ZONES;

  const fields = fieldNames.map((name, index) => {
    const nextName = fieldNames.at(index + 1);
    return (
      <TextField
        key={name}
        control={form.control}
        name={name}
        label={name === 'lowest' ? t('measure.depth') : t(`tire.zones.${name}`)}
        unit={t(`units.${values.depthUnit}`)}
        inputMode="decimal"
        autoFocus={index === 0}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => (nextName ? form.setFocus(nextName) : save())}
      />
    );
  });

  return (
    <Screen
      header={props.header}
      footer={<Button label={props.saveLabel} disabled={isSaving} locksTaps onPress={save} />}
    >
      <TwoColumns
        first={
          <>
            {props.methodPicker}
            {fields}
            <Card>
              {depths !== null && typeof depths === 'object' ? (
                <TreadProfileChart depths={depths} alertThresholdMm={alertThresholdMm} />
              ) : (
                <DepthResult depthMm={depths} alertThresholdMm={alertThresholdMm} />
              )}
            </Card>
          </>
        }
        second={
          <>
            {props.groovePicker}
            <DepthUnitPicker value={values.depthUnit} onChange={props.onUnitChange} />
            <MeasuringSummary method="gauge" />
          </>
        }
      />
    </Screen>
  );
}
