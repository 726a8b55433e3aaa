import { useState } from 'react';

import type { InspectionDetail } from '@/domain/inspection/inspection';
import { useLocalizer } from '@/hooks/useLocalizer';
import { inspectionApi } from '@/store/inspectionApi';
import { colors } from '@/theme/tokens';

import { CancelInspectionSheet } from './CancelInspectionSheet';
import { Paragraph } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SheetPresence } from '../common/SheetPresence';
import { OdometerSheet } from '../reports/OdometerSheet';

/** Corrects the inspection's odometer, or cancels it. */
export function InspectionActions({ detail }: { detail: InspectionDetail }) {
  const { t, formatOdometer } = useLocalizer();
  const [correctOdometer] = inspectionApi.useCorrectInspectionOdometerMutation();
  const [openSheet, setOpenSheet] = useState<'odometer' | 'cancel' | null>(null);
  const { inspection } = detail;
  const { vehicleId, sequence, odoUnit } = inspection;
  const { data: previousOdometer } = inspectionApi.useGetOdometerBeforeInspectionQuery({
    vehicleId,
    sequence,
    odoUnit,
  });
  const cancelTitle = t(
    inspection.completedAt === null ? 'inspection.cancel' : 'inspection.delete',
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile name="speedometer-outline" />}
          title={t('inspection.correctOdometer')}
          subtitle={formatOdometer(inspection) ?? t('odometer.missing')}
          onPress={() => setOpenSheet('odometer')}
        />
        <ListRow
          leading={<IconTile name="close-circle-outline" color={colors.urgent} />}
          title={cancelTitle}
          titleColor={colors.urgent}
          onPress={() => setOpenSheet('cancel')}
        />
      </ListCard>
      <SheetPresence>
        {openSheet === 'odometer' && previousOdometer && (
          <OdometerSheet
            title={t('inspection.correctOdometer')}
            instructions={<Paragraph>{t('inspection.correctOdometerHint')}</Paragraph>}
            entry={inspection}
            previousOdometer={previousOdometer}
            onSave={(reading) => correctOdometer({ inspectionId: inspection.id, reading }).unwrap()}
            onClose={closeSheet}
          />
        )}
      </SheetPresence>
      <SheetPresence>
        {openSheet === 'cancel' && (
          <CancelInspectionSheet detail={detail} title={cancelTitle} onClose={closeSheet} />
        )}
      </SheetPresence>
    </>
  );
}
