import { useController } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardChangesSheet } from '@/components/common/DiscardChangesSheet';
import { StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { DotCodeFields } from '@/components/tire/sets/DotCodeFields';
import { SeasonPicker } from '@/components/tire/sets/SeasonPicker';
import { SetDiagram } from '@/components/tire/sets/SetCards';
import { tireSetFormSchema } from '@/domain/input/tireSetForm';
import { formatDotCode } from '@/domain/tire/dotCode';
import type { SetOverview, TireState } from '@/domain/tire/tireOverview';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getSetName } from '@/i18n/tireSetText';
import type { ScreenProps } from '@/navigation/routes';
import { tireApi } from '@/store/tireApi';

interface TireSetFormProps {
  vehicleId: string;
  overview: SetOverview;
  spare: TireState;
}

function TireSetForm({ vehicleId, overview, spare }: TireSetFormProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const [saveTireSet, { isSuccess: isSaved }] = tireApi.useSaveTireSetMutation();
  const { set } = overview;
  const isStored = overview.storedAt !== null;
  // The spare belongs to no set, and is entered with the tires that are on the vehicle.
  const tires = isStored ? overview.tires : [...overview.tires, spare];

  const dotCodes = { FL: '', FR: '', RL: '', RR: '', spare: '' };
  for (const { position, manufactureDate } of tires) {
    if (manufactureDate) dotCodes[position] = formatDotCode(manufactureDate);
  }
  const form = useSchemaForm(() => tireSetFormSchema, {
    name: set.name ?? '',
    season: set.season,
    size: set.size ?? '',
    dotCodes,
  });
  const { control } = form;
  const { value: season, onChange: setSeason } = useController({ control, name: 'season' }).field;
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({ dotCodes: datesByPosition, ...details }) => {
    const dates = tires.map(({ tireId, position }) => ({
      tireId,
      date: datesByPosition[position],
    }));
    await saveTireSet({ vehicleId, set: { ...details, id: set.id }, dates }).unwrap();
    leaveGuard.disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title={getSetName(localizer, set)} />}
      footer={<Button label={t('common.save')} disabled={isSaved} onPress={submitForm} />}
    >
      <TwoColumns
        first={
          <>
            {isStored && (
              <Card>
                <SetDiagram tires={tires} />
              </Card>
            )}
            <TextField
              control={control}
              name="name"
              label={t('tireSet.name')}
              icon="pricetag-outline"
              placeholder={t('tireSet.nameExample')}
            />
            <TextField
              control={control}
              name="size"
              label={t('tireSet.size')}
              icon="resize-outline"
              placeholder="205/55 R16"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <SeasonPicker season={season} onChange={setSeason} />
          </>
        }
        second={<DotCodeFields form={form} positions={tires.map(({ position }) => position)} />}
      />
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
}

export function TireSetScreen({ route }: ScreenProps<'TireSet'>) {
  const { t } = useLocalizer();
  const { vehicleId, setId } = route.params;
  const { data, ...query } = tireApi.useGetTireOverviewQuery(vehicleId);
  const overview = data?.sets.find(({ set }) => set.id === setId);
  const formData = data && (overview ? { overview, spare: data.spare } : null);
  return (
    <QueryScreen query={{ ...query, data: formData }} title={t('tires.title')}>
      {(props) => <TireSetForm vehicleId={vehicleId} {...props} />}
    </QueryScreen>
  );
}
