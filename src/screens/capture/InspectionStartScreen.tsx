import { useTranslation } from 'react-i18next';

import { AppText, Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Headers';
import { Column, TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SheetPresence } from '@/components/common/SheetPresence';
import { CoverPhotoField } from '@/components/garage/CoverPhotoField';
import { OdometerField } from '@/components/garage/OdometerField';
import { PendingStepRow } from '@/components/inspection/StepRows';
import { getApplicableChecks, type Vehicle } from '@/domain/garage/vehicle';
import { createOdometerFormSchema } from '@/domain/input/formSchemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOdometerConfirmation } from '@/hooks/useOdometerConfirmation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { databaseApi } from '@/store/databaseApi';
import { garageApi } from '@/store/garageApi';
import { inspectionApi } from '@/store/inspectionApi';
import { spacing } from '@/theme/tokens';

function InspectionStart({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [startInspection, { isSuccess: isStarted }] = inspectionApi.useStartInspectionMutation();
  const [saveCoverPhoto] = garageApi.useSaveCoverPhotoMutation();
  const form = useSchemaForm(createOdometerFormSchema, { odometer: '', odoUnit: vehicle.odoUnit });
  const { submitReading, confirmation } = useOdometerConfirmation(vehicle, async (reading) => {
    const inspectionId = await startInspection({ vehicleId: vehicle.id, reading }).unwrap();
    navigation.replace('Inspection', { inspectionId });
  });

  return (
    <Screen
      header={<StackHeader title={t('inspection.title')} />}
      footer={
        <Button
          label={t('inspection.start')}
          disabled={isStarted}
          onPress={form.handleSubmit(submitReading)}
        />
      }
    >
      <TwoColumns
        isCentered
        first={
          <>
            <Column gap={spacing.xs}>
              <AppText role="heading" variant="headline" align="center">
                {t('inspection.introTitle')}
              </AppText>
              <Paragraph align="center">{t('inspection.intro')}</Paragraph>
            </Column>
            <CoverPhotoField
              photo={vehicle.coverPhoto}
              onChange={(coverPhoto) => saveCoverPhoto({ id: vehicle.id, coverPhoto }).unwrap()}
            />
          </>
        }
        second={
          <>
            <OdometerField
              control={form.control}
              label={t('odometer.label')}
              placeholder={t('odometer.optionalHint')}
              lastReading={vehicle}
            />
            <ListCard>
              {getApplicableChecks(vehicle).map((type) => (
                <PendingStepRow key={type} type={type} />
              ))}
              <PendingStepRow type="checklist" />
            </ListCard>
          </>
        }
      />
      <SheetPresence>{confirmation && <ConfirmSheet {...confirmation} />}</SheetPresence>
    </Screen>
  );
}

export function InspectionStartScreen({ route }: ScreenProps<'InspectionStart'>) {
  const { t } = useTranslation();
  const query = databaseApi.useGetVehicleQuery(route.params.vehicleId);
  return (
    <QueryScreen query={query} title={t('inspection.title')}>
      {(vehicle) => <InspectionStart vehicle={vehicle} />}
    </QueryScreen>
  );
}
