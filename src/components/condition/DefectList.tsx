import { getDefectImage, getSubjectKey, type Defect } from '@/domain/condition/defect';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeDefect, describeNumberedTitle } from '@/i18n/defectText';
import type { MapPin } from '@/theme/conditionMap';

import { DefectThumbnail, SUBJECT_ICONS } from './DefectThumbnail';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { StatusLabel } from '../common/Status';

interface DefectListProps {
  vehicleId: string;
  defects: readonly Defect[];
  /** The pins of the map beside the list, whose numbers the rows repeat. */
  pins: readonly MapPin[];
  /** Called before a defect opens. */
  onOpen?: () => void;
}

export function DefectList({ vehicleId, defects, pins, onOpen }: DefectListProps) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();

  function openDefect({ subject }: Defect) {
    onOpen?.();
    navigation.navigate('Defect', { vehicleId, subject });
  }

  return (
    <ListCard>
      {defects.map((defect) => {
        const { detail, status } = describeDefect(localizer, defect);
        return (
          <ListRow
            key={getSubjectKey(defect.subject)}
            leading={
              <DefectThumbnail
                {...getDefectImage(defect)}
                icon={SUBJECT_ICONS[defect.subject.type]}
              />
            }
            title={describeNumberedTitle(localizer, defect, pins)}
            subtitle={detail}
            trailing={defect.status === 'urgent' && <StatusLabel {...status} isCompact />}
            trailingLabel={status.text}
            onPress={() => openDefect(defect)}
          />
        );
      })}
    </ListCard>
  );
}
