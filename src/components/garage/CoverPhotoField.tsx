import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoredImage } from '@/domain/capture/photo';
import { colors, radii, spacing } from '@/theme/tokens';

import { CarSideView } from './CarSideView';
import { PhotoButtons } from './PhotoButtons';
import { AppText, Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { StoredPhoto } from '../common/StoredPhoto';

interface CoverPhotoFieldProps {
  photo: StoredImage | null;
  onChange: (photo: StoredImage | null) => unknown;
}

export function CoverPhotoField({ photo, onChange }: CoverPhotoFieldProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap={spacing.cardGap}>
        <View style={styles.picture}>
          {photo ? (
            <StoredPhoto photo={photo} />
          ) : (
            <CarSideView width="86%" color={colors.textMuted} />
          )}
        </View>
        <Column fill gap={2}>
          <AppText variant="bodyStrong">{t('vehicle.coverPhoto')}</AppText>
          <Caption>{t(photo ? 'vehicle.coverPhotoUse' : 'vehicle.coverPhotoHint')}</Caption>
        </Column>
      </Row>
      <PhotoButtons hasPhoto={photo !== null} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.cardGap },
  picture: {
    width: '36%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
