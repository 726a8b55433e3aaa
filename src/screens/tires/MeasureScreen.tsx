import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { useShowToast } from '@/components/common/Toast';
import { TireMeasuring, type MeasuringOptions } from '@/components/tire/measuring/TireMeasuring';
import { findTireItems, hasDraftKey, type Draft } from '@/domain/capture/draft';
import { getInitialCoin } from '@/domain/tire/coins';
import { getLastTool, type MeasurementEntry } from '@/domain/tire/measuring';
import type { ManualMeasurement } from '@/domain/tire/tireReading';
import { getThresholdAt, type TireHistory } from '@/domain/tire/tireSets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useMeasurementDestination } from '@/hooks/useMeasurementDestination';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { getDeviceCoinCurrency } from '@/i18n/deviceLocale';
import type { ScreenProps } from '@/navigation/routes';
import type { MeasureParams } from '@/navigation/routes/tires';
import { tireApi } from '@/store/tireApi';

interface MeasuringFlowProps {
  params: MeasureParams;
  tireHistory: TireHistory;
  recentMeasurements: ManualMeasurement[];
}

function useDestinationDraft({ destination }: MeasureParams): Draft | undefined {
  return useAppSelector(({ drafts }) =>
    drafts.find((draft) => 'draftKey' in destination && hasDraftKey(draft, destination.draftKey)),
  );
}

function MeasuringFlow({ params, tireHistory, recentMeasurements }: MeasuringFlowProps) {
  const { positions, correctedMeasurement } = params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { alertThresholdMm, depthUnit } = useSettings();
  const saveEntry = useMeasurementDestination(params);
  const draft = useDestinationDraft(params);
  const [initialDraft] = useState(draft);
  const [index, setIndex] = useState(0);
  const [options, setOptions] = useState((): MeasuringOptions => {
    const tool = getLastTool([...recentMeasurements, ...(draft?.measurements ?? [])]);
    return {
      method: correctedMeasurement?.measurementMethod ?? tool.method,
      coin: getInitialCoin(getDeviceCoinCurrency(), tool.diameterMm),
      grooveMode: correctedMeasurement?.profile ? 'three' : 'one',
      depthUnit,
    };
  });
  const position = positions[index];
  const isLast = index === positions.length - 1;
  const correction = index === 0 ? correctedMeasurement : undefined;

  async function saveAndContinue(entry: MeasurementEntry, leaveGuard: LeaveGuard) {
    const newReportId = await saveEntry(entry);
    if (newReportId && index === 0) showToast({ tone: 'ok', text: t('measure.savedInNewReport') });
    if (!isLast) return setIndex(index + 1);
    leaveGuard.disableGuard();
    if (newReportId) navigation.replace('Report', { reportId: newReportId });
    else navigation.goBack();
  }

  return (
    <TireMeasuring
      key={position}
      position={position}
      alertThresholdMm={getThresholdAt(tireHistory, correction ?? { position }, alertThresholdMm)}
      correctedMeasurement={correction}
      isReplacing={Boolean(initialDraft && findTireItems(initialDraft, position).isFilled)}
      saveLabel={t(isLast ? 'common.save' : 'measure.saveAndNext')}
      options={options}
      onOptionsChange={setOptions}
      onSave={saveAndContinue}
    />
  );
}

export function MeasureScreen({ route: { params } }: ScreenProps<'Measure'>) {
  const { t } = useTranslation();
  const historyQuery = tireApi.useGetTireHistoryQuery(params.vehicleId);
  const measurementsQuery = tireApi.useListRecentMeasurementsQuery();
  return (
    <QueryScreen query={historyQuery} title={t('measure.start')}>
      {(tireHistory) => (
        <QueryScreen query={measurementsQuery} title={t('measure.start')}>
          {(measurements) => (
            <MeasuringFlow
              params={params}
              tireHistory={tireHistory}
              recentMeasurements={measurements}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
