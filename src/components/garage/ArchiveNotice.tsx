import type { Vehicle } from '@/domain/garage/vehicle';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArchival } from '@/i18n/vehicleText';
import { garageApi } from '@/store/garageApi';

import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Status';

export function ArchiveNotice({ vehicle }: { vehicle: Vehicle }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [recordDecision] = garageApi.useRecordDecisionMutation();
  const title = describeArchival(localizer, vehicle);
  if (!title) return null;
  return (
    <Notice tone="fair" title={title} text={t('garage.archivedMessage')}>
      <Row>
        <Button
          label={t('decisions.unarchived.title')}
          icon="arrow-undo-outline"
          variant="glass"
          size="small"
          locksTaps
          onPress={() => recordDecision({ vehicleId: vehicle.id, decision: 'unarchived' }).unwrap()}
        />
      </Row>
    </Notice>
  );
}
