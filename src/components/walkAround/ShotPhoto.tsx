import { View } from 'react-native';

import type { Shot } from '@/domain/capture/walkAround';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import { joinDetails } from '@/i18n/localizer';
import { describeShot } from '@/i18n/walkAroundText';

import { Figure } from '../common/Figure';
import { StoredPhoto } from '../common/StoredPhoto';
import { FindingBoxes } from '../paint/FindingBoxes';
import { PhotoFrame } from '../paint/PhotoFrame';

/** The whole photo of a shot, with a box on each of its detections. */
export function ShotPhoto({ shot }: { shot: Shot }) {
  const localizer = useLocalizer();
  const { photo, result } = shot;
  return (
    <Figure label={joinDetails(describeArea(localizer, photo), describeShot(localizer, shot).text)}>
      <PhotoFrame photoSize={photo}>
        {(size) => (
          <View style={size}>
            <StoredPhoto photo={photo} />
            {result.state === 'analyzed' && (
              <FindingBoxes
                findings={result.findings}
                suggestions={result.suggestions}
                size={size}
              />
            )}
          </View>
        )}
      </PhotoFrame>
    </Figure>
  );
}
