import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/domain/comparison/comparison';
import type { Vehicle } from '@/domain/garage/vehicle';

import { Paragraph } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Chip, toggleSelection } from '../common/Chip';
import { Row } from '../common/Layout';

interface VehicleChoiceSheetProps {
  vehicles: readonly Vehicle[];
  initialIds: string[];
  onChoose: (vehicleIds: string[]) => void;
  onClose: () => void;
}

export function VehicleChoiceSheet({
  vehicles,
  initialIds,
  onChoose,
  onClose,
}: VehicleChoiceSheetProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const isFull = selectedIds.length === MAX_COMPARED_COUNT && vehicles.length > MAX_COMPARED_COUNT;
  // The initial choice comes first, so that it is visible however many vehicles there are.
  const sortedVehicles = [true, false].flatMap((isChosen) =>
    vehicles.filter(({ id }) => initialIds.includes(id) === isChosen),
  );
  const footer = (
    <Button
      label={t('compare.title')}
      disabled={selectedIds.length < MIN_COMPARED_COUNT}
      onPress={() => onChoose(selectedIds)}
    />
  );
  return (
    <BottomSheet title={t('compare.chooseVehicles')} footer={footer} onClose={onClose}>
      <Paragraph aria-live="polite">
        {t(isFull ? 'compare.limitReached' : 'compare.choose')}
      </Paragraph>
      <Row wrap>
        {sortedVehicles.map(({ id, nickname }) => (
          <Chip
            key={id}
            label={nickname}
            isSelected={selectedIds.includes(id)}
            disabled={isFull && !selectedIds.includes(id)}
            onPress={() => setSelectedIds(toggleSelection(selectedIds, id))}
          />
        ))}
      </Row>
    </BottomSheet>
  );
}
