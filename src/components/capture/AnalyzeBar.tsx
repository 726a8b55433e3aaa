import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OdometerReading } from '@/domain/common/units';
import type { Vehicle } from '@/domain/garage/vehicle';
import { createOdometerFormSchema } from '@/domain/input/formSchemas';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { CaptureParams } from '@/navigation/routes';

import { DIAGRAM_FONT_SCALE, MaxFontScaleContext } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Column, Row } from '../common/Layout';
import { SheetPresence } from '../common/SheetPresence';
import { OdometerField } from '../garage/OdometerField';

interface AnalyzeBarProps {
  vehicle: Vehicle;
  params: CaptureParams;
  label: string;
  disabled?: boolean;
  /** The odometer field as it was left, and the handler that keeps it. */
  initialOdometerText?: string;
  onOdometerTextChange?: (text: string) => void;
  onAnalyze: (reading: OdometerReading) => Promise<void>;
}

/** The optional odometer field and the Analyse button. */
export function AnalyzeBar(props: AnalyzeBarProps) {
  const { vehicle, params, label, disabled, initialOdometerText = '', onAnalyze } = props;
  const { t } = useTranslation();
  const { odoUnit } = vehicle;
  const form = useSchemaForm(createOdometerFormSchema, { odometer: initialOdometerText, odoUnit });
  const odometerText = useWatch({ control: form.control, name: 'odometer' });
  const reportOdometerText = useEffectEvent((text: string) => props.onOdometerTextChange?.(text));
  useEffect(() => reportOdometerText(odometerText), [odometerText]);
  const { submitReading, confirmation } = useOdometerConfirmation(vehicle, onAnalyze);

  // An inspection has one reading for all its checks, and an amended report keeps its own.
  if (params.inspection || params.amendedReportId) {
    const reading = { odometer: null, odoUnit };
    return <Button label={label} disabled={disabled} onPress={() => onAnalyze(reading)} />;
  }
  return (
    <MaxFontScaleContext value={DIAGRAM_FONT_SCALE}>
      <Row align="flex-end">
        <Column fill>
          <OdometerField
            control={form.control}
            label={t('odometer.label')}
            lastReading={vehicle}
            placeholder={t('odometer.optionalHint')}
            isUnitFixed
          />
        </Column>
        <Column fill>
          <Button
            label={label}
            disabled={disabled}
            onPress={form.handleSubmit(submitReading)}
            style={styles.button}
          />
        </Column>
      </Row>
      <SheetPresence>{confirmation && <ConfirmSheet {...confirmation} />}</SheetPresence>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 60 },
});
