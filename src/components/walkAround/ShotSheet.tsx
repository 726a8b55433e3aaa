import { useState } from 'react';

import { countFreeSlots, type Shot } from '@/domain/capture/walkAround';
import type { BodyArea } from '@/domain/paint/bodyAreas';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import { describeError } from '@/i18n/errorText';
import { describeShot } from '@/i18n/walkAroundText';

import { AreaSheet } from './AreaSheet';
import { ShotPhoto } from './ShotPhoto';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice, StatusLabel } from '../common/Status';

interface ShotSheetProps {
  shot: Shot;
  shots: readonly Shot[];
  onAddCloseUp: () => void;
  onRetake: () => void;
  onMove: (area: BodyArea) => void;
  onDelete: () => void;
  onClose: () => void;
}

function ShotVerdict({ shot }: { shot: Shot }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { result } = shot;
  if (result.state === 'rejected') {
    return <Notice tone="attention" {...describeError(t, result.errorCode)} />;
  }
  const hasSuggestion = result.state === 'analyzed' && result.suggestions.length > 0;
  const hasFinding = result.state === 'analyzed' && result.findings.length > 0;
  return (
    <>
      {(hasFinding || !hasSuggestion) && <StatusLabel {...describeShot(localizer, shot)} />}
      {hasSuggestion && (
        <Notice
          tone="uncertain"
          title={t('walkAround.results.suggestion')}
          text={t('walkAround.suggestionAdvice')}
        />
      )}
    </>
  );
}

/** One photo with what was found on it, and everything that can be done with it. */
export function ShotSheet({ shot, shots, onClose, ...actions }: ShotSheetProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isMoving, setIsMoving] = useState(false);
  const { photo, result } = shot;
  const title = describeArea(localizer, photo);
  const isRejected = result.state === 'rejected';
  const closeAfter = (action: () => void) => () => {
    action();
    onClose();
  };

  if (isMoving) {
    const otherShots = shots.filter((other) => other.photo.id !== photo.id);
    return (
      <AreaSheet
        title={t('walkAround.moveTitle')}
        shots={shots}
        selectedArea={photo}
        isAreaDisabled={(area) => countFreeSlots(otherShots, area) === 0}
        onSelect={actions.onMove}
        onClose={onClose}
      />
    );
  }

  const retakeProps = {
    label: t('capture.retake'),
    icon: 'camera-outline',
    onPress: closeAfter(actions.onRetake),
  } as const;
  const closeUpButton = (
    <Button
      label={t('walkAround.addCloseUp')}
      icon="add"
      disabled={countFreeSlots(shots, photo) === 0}
      onPress={closeAfter(actions.onAddCloseUp)}
    />
  );

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={isRejected ? <Button {...retakeProps} /> : closeUpButton}
    >
      <ShotPhoto shot={shot} />
      <ShotVerdict shot={shot} />
      <Row wrap>
        {!isRejected && <Button {...retakeProps} variant="glass" size="small" />}
        <Button
          label={t('walkAround.move')}
          icon="swap-horizontal"
          variant="glass"
          size="small"
          onPress={() => setIsMoving(true)}
        />
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="glass"
          size="small"
          onPress={closeAfter(actions.onDelete)}
        />
      </Row>
    </BottomSheet>
  );
}
