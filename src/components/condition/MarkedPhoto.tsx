import { View } from 'react-native';

import type { StoredImage } from '@/domain/capture/photo';
import type { PaintDetection } from '@/domain/paint/paint';

import { Figure } from '../common/Figure';
import { StoredPhoto } from '../common/StoredPhoto';
import { FindingBoxes } from '../paint/FindingBoxes';
import { PhotoFrame } from '../paint/PhotoFrame';

interface MarkedPhotoProps {
  label: string;
  photo: StoredImage;
  finding?: Pick<PaintDetection, 'box' | 'kind'> | null;
}

/** A whole photo, with the box of `finding`. */
export function MarkedPhoto({ label, photo, finding }: MarkedPhotoProps) {
  return (
    <Figure label={label}>
      <PhotoFrame photoSize={photo}>
        {(size) => (
          <View style={size}>
            <StoredPhoto photo={photo} />
            {finding && <FindingBoxes findings={[finding]} size={size} />}
          </View>
        )}
      </PhotoFrame>
    </Figure>
  );
}
