import { useState } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import { listMapPins, type MapContent, type MapPin } from '@/theme/conditionMap';

import { ConditionMap } from './ConditionMap';
import { DefectList } from './DefectList';
import { MapLegend } from './MapLegend';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { SheetPresence } from '../common/SheetPresence';

interface ConditionMapCardProps {
  vehicleId: string;
  content: MapContent;
  pins?: readonly MapPin[];
}

/** The map with its legend. A pin opens its defect, or the choice among several. */
export function ConditionMapCard({
  vehicleId,
  content,
  pins = listMapPins(content.paint.defects),
}: ConditionMapCardProps) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const [openPin, setOpenPin] = useState<MapPin | null>(null);
  const closeSheet = () => setOpenPin(null);

  function selectPin(pin: MapPin) {
    if (pin.defects.length > 1) setOpenPin(pin);
    else navigation.navigate('Defect', { vehicleId, subject: pin.defects[0].subject });
  }

  return (
    <Card>
      <ConditionMap content={content} pins={pins} onSelectPin={selectPin} />
      <MapLegend content={content} />
      <SheetPresence>
        {openPin && (
          <BottomSheet
            title={describeArea(localizer, openPin.defects[0].subject)}
            onClose={closeSheet}
          >
            <DefectList
              vehicleId={vehicleId}
              defects={openPin.defects}
              pins={[openPin]}
              onOpen={closeSheet}
            />
          </BottomSheet>
        )}
      </SheetPresence>
    </Card>
  );
}
