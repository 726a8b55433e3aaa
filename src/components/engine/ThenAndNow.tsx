import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findBaseline, type EarlierRecording } from '@/domain/engine/earlierRecording';
import { compareRecordings } from '@/domain/engine/soundComparison';
import type { Recording } from '@/domain/reports/report';
import { useComparedPlayback } from '@/hooks/useComparedPlayback';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProfiledRecording } from '@/hooks/useProfiledRecording';
import { describeNewSound, describeRecordingDates } from '@/i18n/engineText';
import { spacing } from '@/theme/tokens';

import { ComparedTrack } from './ComparedTrack';
import { EarlierRecordingSheet } from './EarlierRecordingSheet';
import { PlayButton } from './PlayButton';
import { AppText, Caption } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';
import { SheetPresence } from '../common/SheetPresence';

interface ThenAndNowProps {
  recording: Recording;
  createdAt: number;
  /** Newest first, and not empty. */
  candidates: readonly EarlierRecording[];
}

/** Two recordings of one vehicle on one scale, with a switch between their sounds. */
export function ThenAndNow({ recording, createdAt, candidates }: ThenAndNowProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [chosenReportId, setChosenReportId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const chosen =
    candidates.find(({ reportId }) => reportId === chosenReportId) ?? findBaseline(candidates);

  const earlier = useProfiledRecording(chosen.recording);
  const current = useProfiledRecording(recording);
  const { newSound, isAtOtherSpeed } = compareRecordings(earlier.recording, current.recording);
  const { side, playback, selectSide } = useComparedPlayback(earlier.recording, current.recording);
  const dateTexts = describeRecordingDates(localizer, chosen.createdAt, createdAt);
  const axisDurationS = Math.max(earlier.recording.durationS, recording.durationS);

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill>
          <AppText role="heading" variant="bodyStrong">
            {newSound ? describeNewSound(localizer, newSound) : t('engine.comparison.title')}
          </AppText>
        </Column>
        {candidates.length > 1 && (
          <IconButton
            icon="calendar-outline"
            label={t('engine.comparison.choose')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Row>
      <ComparedTrack
        dateText={dateTexts.earlier}
        recording={earlier.recording}
        isPending={earlier.isPending}
        playback={side === 'earlier' ? playback : null}
        axisDurationS={axisDurationS}
        hasTimeAxis={false}
        onSeek={(positionS) => selectSide('earlier', positionS)}
      />
      <ComparedTrack
        dateText={dateTexts.current}
        recording={current.recording}
        isPending={current.isPending}
        playback={side === 'current' ? playback : null}
        axisDurationS={axisDurationS}
        hasTimeAxis
        onSeek={(positionS) => selectSide('current', positionS)}
      />
      <Row gap={spacing.cardGap}>
        <PlayButton playback={playback} />
        <Column fill>
          <SegmentedControl
            label={t('engine.comparison.switch')}
            segments={[
              { value: 'earlier', label: t('engine.comparison.then') },
              { value: 'current', label: t('engine.comparison.now') },
            ]}
            value={side}
            onChange={selectSide}
          />
        </Column>
      </Row>
      {isAtOtherSpeed && <Caption>{t('engine.comparison.otherSpeed')}</Caption>}
      {(earlier.isUnreadable || current.isUnreadable) && (
        <Caption>{t('engine.comparison.unreadable')}</Caption>
      )}
      <SheetPresence>
        {isChoosing && (
          <EarlierRecordingSheet
            candidates={candidates}
            reportId={chosen.reportId}
            onChoose={setChosenReportId}
            onClose={() => setIsChoosing(false)}
          />
        )}
      </SheetPresence>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.cardGap },
});
