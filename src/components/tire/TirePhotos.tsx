import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TireReport } from '@/domain/reports/report';
import type { TireReading } from '@/domain/tire/tireReading';
import { joinDetails } from '@/i18n/localizer';
import { radii } from '@/theme/tokens';

import { MarkedCoin } from './MarkedCoin';
import { SquareFrame } from './measuring/SquareFrame';
import { TreadPhoto } from './TreadPhoto';
import { PhotoSheet } from '../capture/PhotoSheet';
import { BottomSheet } from '../common/BottomSheet';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_SIDE = 56;

/** The thumbnails of a tire's coin photos and tread photo. Each opens its photo in a sheet. */
export function TirePhotos({ report, reading }: { report: TireReport; reading: TireReading }) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const name = t(`tire.positions.${reading.position}`);
  const treadPhoto = report.photos.find(({ tirePosition }) => tirePosition === reading.position);
  const coinMarks = reading.measurementMethod === 'coin' ? reading.coinMarks : [];
  const closePhoto = () => setOpenPhotoId(null);

  const coins = coinMarks.flatMap(({ mediaId, zone, geometry }) => {
    const photo = report.coinPhotos.find(({ id }) => id === mediaId);
    const title = joinDetails(name, zone && t(`tire.zones.${zone}`));
    return photo ? [{ photo, marks: geometry, title }] : [];
  });
  const openCoin = coins.find(({ photo }) => photo.id === openPhotoId);

  return (
    <>
      {coins.map(({ photo, marks, title }) => (
        <Touchable
          key={photo.id}
          aria-label={t('tire.coinPhoto', { position: title })}
          onPress={() => setOpenPhotoId(photo.id)}
          style={styles.thumbnail}
        >
          <MarkedCoin photo={photo} marks={marks} side={THUMBNAIL_SIDE} />
        </Touchable>
      ))}
      {treadPhoto && (
        <Touchable
          aria-label={t('tire.photo', { position: name })}
          onPress={() => setOpenPhotoId(treadPhoto.id)}
          style={styles.thumbnail}
        >
          <TreadPhoto photo={treadPhoto} />
        </Touchable>
      )}
      {treadPhoto?.id === openPhotoId && (
        <PhotoSheet photo={treadPhoto} title={name} onClose={closePhoto} />
      )}
      {openCoin && (
        <BottomSheet title={openCoin.title} onClose={closePhoto}>
          <SquareFrame>
            {(side) => <MarkedCoin photo={openCoin.photo} marks={openCoin.marks} side={side} />}
          </SquareFrame>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
