import type { DefectDetail, DefectEvent } from '@/domain/condition/defectEvents';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeDefectEvent } from '@/i18n/defectText';
import { joinDetails } from '@/i18n/localizer';
import { colors } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

import { DefectThumbnail, SUBJECT_ICONS } from './DefectThumbnail';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/Headers';
import { ListRow } from '../common/ListRow';

function getEventImage(event: DefectEvent) {
  if (event.type === 'photo') return { photo: event.photo, box: event.finding?.box };
  if (event.type === 'reading') return { photo: event.photo };
  return { photo: event.type === 'answer' ? event.answer.photo : null };
}

export function DefectTimeline({ detail: { subject, events } }: { detail: DefectDetail }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader title={localizer.t('defect.evidence')} />
      <ListCard>
        {events.map((event, index) => {
          const { text, tone, note } = describeDefectEvent(localizer, event);
          const icon =
            event.type === 'resolution' ? 'checkmark-done-outline' : SUBJECT_ICONS[subject.type];
          return (
            <ListRow
              key={index}
              leading={<DefectThumbnail {...getEventImage(event)} icon={icon} />}
              title={text}
              titleColor={tone === 'neutral' ? colors.text : TONE_COLORS[tone]}
              subtitle={joinDetails(localizer.formatDate(event.occurredAt), note)}
              onPress={
                'reportId' in event
                  ? () => navigation.push('Report', { reportId: event.reportId })
                  : undefined
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
