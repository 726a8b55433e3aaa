import { useTranslation } from 'react-i18next';

import {
  listAvailableDecisions,
  type Vehicle,
  type VehicleDecision,
} from '@/domain/garage/vehicle';
import { garageApi } from '@/store/garageApi';

import { ListCard } from '../common/Card';
import { IconTile, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { useTapLock } from '../common/TapLock';
import { useShowToast } from '../common/Toast';

const DECISION_ICONS: Record<VehicleDecision, IconName> = {
  bought: 'key-outline',
  notBuying: 'archive-outline',
  sold: 'archive-outline',
  unarchived: 'arrow-undo-outline',
};

export function DecisionList({ vehicle, onDecided }: { vehicle: Vehicle; onDecided?: () => void }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { lockTaps } = useTapLock();
  const [recordDecision] = garageApi.useRecordDecisionMutation();

  async function applyDecision(decision: VehicleDecision) {
    // "Sold" replaces "I bought it" under the finger.
    lockTaps();
    await recordDecision({ vehicleId: vehicle.id, decision }).unwrap();
    onDecided?.();
    showToast({
      tone: 'ok',
      text: t(`decisions.${decision}.result`, { nickname: vehicle.nickname }),
    });
  }

  return (
    <ListCard>
      {listAvailableDecisions(vehicle).map((decision) => (
        <ListRow
          key={decision}
          leading={<IconTile name={DECISION_ICONS[decision]} />}
          title={t(`decisions.${decision}.title`)}
          subtitle={t(`decisions.${decision}.hint`)}
          onPress={() => applyDecision(decision)}
        />
      ))}
    </ListCard>
  );
}
