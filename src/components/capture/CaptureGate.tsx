import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckType } from '@/domain/common/check';
import type { Vehicle } from '@/domain/garage/vehicle';
import { describeError } from '@/i18n/errorText';
import { databaseApi } from '@/store/databaseApi';
import { taskApi } from '@/store/taskApi';
import { colors } from '@/theme/tokens';

import { Button } from '../common/Button';
import { StackHeader } from '../common/Headers';
import { MessageIcon, MessageView } from '../common/MessageView';
import { QueryScreen } from '../common/QueryView';
import { Screen } from '../common/Screen';

interface CaptureGateProps {
  type: CheckType;
  vehicleId: string;
  children: (vehicle: Vehicle) => ReactNode;
}

/** Loads the vehicle and the model of a check, and does not open the capture while storage is low. */
export function CaptureGate({ type, vehicleId, children }: CaptureGateProps) {
  const { t } = useTranslation();
  const vehicleQuery = databaseApi.useGetVehicleQuery(vehicleId);
  const { data: isStorageLow, isFetching, refetch: checkStorage } = taskApi.useIsStorageLowQuery();
  // Blocking a capture that has begun would unmount it and lose its recording.
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && isStorageLow === false && !isFetching) setHasOpened(true);
  const [preloadModel] = taskApi.usePreloadModelMutation();
  useEffect(() => void preloadModel(type), [preloadModel, type]);

  if (isStorageLow && !hasOpened) {
    const { title, text } = describeError(t, 'LOW_STORAGE');
    return (
      <Screen header={<StackHeader isClosable title={t(`checks.${type}`)} />}>
        <MessageView
          illustration={<MessageIcon name="server-outline" color={colors.attention} />}
          title={title}
          message={text}
        >
          <Button label={t('capture.checkStorage')} onPress={checkStorage} />
        </MessageView>
      </Screen>
    );
  }
  return (
    <QueryScreen query={vehicleQuery} title={t(`checks.${type}`)}>
      {children}
    </QueryScreen>
  );
}
