import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coin } from '@/domain/tire/coins';
import type { MeasurementEntry } from '@/domain/tire/measuring';
import {
  GROOVE_MODES,
  MANUAL_METHODS,
  TREAD_ZONES,
  type ManualMethod,
  type TirePosition,
} from '@/domain/tire/tire';
import {
  createCoinMeasurement,
  createGaugeMeasurement,
  type ManualMeasurement,
} from '@/domain/tire/tireReading';
import { useCoinPhotos, type MarkedCoinPhoto } from '@/hooks/useCoinPhotos';
import { useGaugeForm, type GaugeOptions } from '@/hooks/useGaugeForm';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/useLeaveGuard';
import { useMeasurementTime } from '@/hooks/useMeasurementTime';

import { CoinCamera } from './CoinCamera';
import { CoinField } from './CoinField';
import { CoinReview } from './CoinReview';
import { GaugeEntry } from './GaugeEntry';
import { MeasuringHeader } from './MeasuringHeader';
import { DatePromptSheet } from '../../capture/DatePromptSheet';
import { DiscardChangesSheet } from '../../common/DiscardChangesSheet';
import { SegmentedControl } from '../../common/SegmentedControl';
import { SheetPresence } from '../../common/SheetPresence';
import { Notice } from '../../common/Status';

/** The choices that carry over from one tire to the next. */
export interface MeasuringOptions extends GaugeOptions {
  method: ManualMethod;
  /** Null until the user chooses one, in a region without listed coins. */
  coin: Coin | null;
}

interface TireMeasuringProps {
  position: TirePosition;
  alertThresholdMm: number;
  correctedMeasurement?: ManualMeasurement;
  /** True when saving deletes a photo or a measurement of this tire. */
  isReplacing: boolean;
  saveLabel: string;
  options: MeasuringOptions;
  onOptionsChange: (options: MeasuringOptions) => void;
  onSave: (entry: MeasurementEntry, leaveGuard: LeaveGuard) => Promise<void>;
}

/** Measures one tire, with a coin or a gauge. */
export function TireMeasuring(props: TireMeasuringProps) {
  const { position, alertThresholdMm, correctedMeasurement, saveLabel, options, onSave } = props;
  const { method, coin, grooveMode } = options;
  const { t } = useTranslation();
  const getMeasurementTime = useMeasurementTime();
  const gaugeForm = useGaugeForm(options, correctedMeasurement);
  const coinPhotos = useCoinPhotos(position);
  const { confirmedPhotos, reviewedPhoto } = coinPhotos;
  const hasCoinPhoto = confirmedPhotos.length > 0 || reviewedPhoto !== null;
  const leaveGuard = useLeaveGuard(hasCoinPhoto || gaugeForm.hasTypedText);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const zone = grooveMode === 'three' ? TREAD_ZONES[confirmedPhotos.length] : null;
  const isLastGroove = zone === null || zone === 'outer';
  const changeOptions = (changes: Partial<MeasuringOptions>) =>
    props.onOptionsChange({ ...options, ...changes });

  const saveGaugeValues = gaugeForm.form.handleSubmit(({ depths }) => {
    const time = correctedMeasurement ?? getMeasurementTime();
    return onSave({ measurement: createGaugeMeasurement(position, depths, time) }, leaveGuard);
  });

  function confirmCoinPhoto(coinPhoto: MarkedCoinPhoto, { diameterMm }: Coin) {
    if (!isLastGroove) return coinPhotos.confirmPhoto(coinPhoto);
    const markedPhotos = [...confirmedPhotos, coinPhoto];
    const coinMarks = markedPhotos.map(({ photo, marks }, index) => ({
      mediaId: photo.id,
      zone: zone && TREAD_ZONES[index],
      geometry: { ...marks, diameterMm },
    }));
    const { capturedAt: measuredAt, sequence } = coinPhoto.photo;
    const measurement = createCoinMeasurement(position, coinMarks, { measuredAt, sequence });
    const photos = markedPhotos.map(({ photo }) => photo);
    return coinPhotos.savePhotos(photos, () => onSave({ measurement, photos }, leaveGuard));
  }

  const header = <MeasuringHeader position={position} method={method} />;
  const coinField = <CoinField coin={coin} onChange={(value) => changeOptions({ coin: value })} />;
  const isCorrecting = correctedMeasurement !== undefined && method === 'gauge';
  const methodPicker = !hasCoinPhoto && (
    <>
      <SegmentedControl
        label={t('measure.method')}
        segments={MANUAL_METHODS.map((value) => ({ value, label: t(`tire.methods.${value}`) }))}
        value={method}
        onChange={(value) => changeOptions({ method: value })}
      />
      {props.isReplacing && !isCorrecting && <Notice tone="fair" text={t('measure.replaces')} />}
    </>
  );
  const groovePicker = !hasCoinPhoto && (
    <SegmentedControl
      label={t('measure.grooves')}
      segments={GROOVE_MODES.map((value) => ({ value, label: t(`measure.grooveModes.${value}`) }))}
      value={grooveMode}
      onChange={(value) => {
        changeOptions({ grooveMode: value });
        gaugeForm.form.setValue('grooveMode', value);
      }}
    />
  );

  function renderStep() {
    if (method === 'gauge') {
      return (
        <GaugeEntry
          {...{ header, methodPicker, groovePicker, gaugeForm, alertThresholdMm, saveLabel }}
          onUnitChange={(depthUnit) => {
            changeOptions({ depthUnit });
            gaugeForm.changeUnit(depthUnit);
          }}
          onSave={saveGaugeValues}
        />
      );
    }
    if (!reviewedPhoto) {
      return (
        <CoinCamera
          {...{ header, methodPicker, groovePicker, coinField, zone, isTorchOn }}
          onTorchChange={setIsTorchOn}
          onPhoto={coinPhotos.addPhoto}
        />
      );
    }
    return (
      <CoinReview
        {...{ header, coinField, coin, zone, alertThresholdMm }}
        coinPhoto={reviewedPhoto}
        confirmLabel={isLastGroove ? saveLabel : t('measure.nextGroove')}
        onRetake={coinPhotos.discardReviewedPhoto}
        onConfirm={confirmCoinPhoto}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <SheetPresence>
        {coinPhotos.oldPhoto && (
          <DatePromptSheet photos={[coinPhotos.oldPhoto]} onAnswer={coinPhotos.answerDatePrompt} />
        )}
      </SheetPresence>
      <DiscardChangesSheet guard={leaveGuard} />
    </>
  );
}
