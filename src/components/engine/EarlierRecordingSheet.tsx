import type { EarlierRecording } from '@/domain/engine/earlierRecording';
import { isClipped } from '@/domain/engine/engine';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeEngineSpeed, describeEngineVerdict, formatDateAndTime } from '@/i18n/engineText';
import { joinDetails } from '@/i18n/localizer';

import { BottomSheet } from '../common/BottomSheet';
import { OptionList } from '../common/OptionList';

interface EarlierRecordingSheetProps {
  candidates: readonly EarlierRecording[];
  reportId: string;
  onChoose: (reportId: string) => void;
  onClose: () => void;
}

export function EarlierRecordingSheet(props: EarlierRecordingSheetProps) {
  const { candidates, reportId, onChoose, onClose } = props;
  const localizer = useLocalizer();
  const title = localizer.t('engine.comparison.choose');
  const options = candidates.map(({ reportId: value, createdAt, findings, recording }) => ({
    value,
    label: formatDateAndTime(localizer, createdAt),
    description: joinDetails(
      isClipped(recording)
        ? localizer.t('engineCapture.outcomes.clipped.title')
        : describeEngineVerdict(localizer, findings),
      recording.rpm !== null && describeEngineSpeed(localizer, recording.rpm),
    ),
  }));

  function chooseAndClose(chosenReportId: string): void {
    onChoose(chosenReportId);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList label={title} options={options} value={reportId} onChange={chooseAndClose} />
    </BottomSheet>
  );
}
