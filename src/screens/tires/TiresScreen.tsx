import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ButtonPair } from '@/components/tire/ButtonPair';
import { TireChangeHistory } from '@/components/tire/changes/TireChangeHistory';
import { MountedSetCard, StoredSetCard } from '@/components/tire/sets/SetCards';
import type { ScreenProps } from '@/navigation/routes';
import { tireApi } from '@/store/tireApi';

export function TiresScreen({ navigation, route }: ScreenProps<'Tires'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const query = tireApi.useGetTireOverviewQuery(vehicleId);

  const buttons = (
    <ButtonPair
      first={
        <Button
          label={t('tires.recordChange')}
          variant="outline"
          onPress={() => navigation.navigate('TireChange', { vehicleId })}
        />
      }
      second={
        <Button
          label={t('vehicle.startCheck.tire')}
          onPress={() => navigation.navigate('TireCapture', { vehicleId })}
        />
      }
    />
  );

  return (
    <QueryScreen query={query} title={t('tires.title')}>
      {(overview) => {
        const [mountedSet, ...storedSets] = overview.sets;
        const { vehicle, spare } = overview;
        return (
          <Screen header={<StackHeader title={t('tires.title')} />} footer={buttons}>
            <TwoColumns
              first={
                <>
                  <MountedSetCard vehicle={vehicle} overview={mountedSet} spare={spare} />
                  {storedSets.map((storedSet) => (
                    <StoredSetCard key={storedSet.set.id} vehicle={vehicle} overview={storedSet} />
                  ))}
                </>
              }
              second={<TireChangeHistory overview={overview} />}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
