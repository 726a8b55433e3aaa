import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OverviewWithNotes } from '@/domain/price/cost';
import { useLocalizer } from '@/hooks/useLocalizer';
import { PhotoDisplayContext, usePhotoDisplay } from '@/hooks/usePhotoDisplay';
import { useServices } from '@/hooks/useServices';
import { useShareFile } from '@/hooks/useShareFile';
import { joinDetails } from '@/i18n/localizer';
import { imageApi } from '@/store/imageApi';
import { backgroundGradient, colors, radii, spacing } from '@/theme/tokens';

import { ComparisonSummary } from './ComparisonSummary';
import { Caption } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Figure } from '../common/Figure';

/** A component of its own, so that a failure to share appears inside the sheet. */
function ShareButton({ createImage }: { createImage: () => Promise<string> }) {
  const { t } = useLocalizer();
  const shareFile = useShareFile();
  return (
    <Button
      label={t('compare.shareImage')}
      icon="share-outline"
      onPress={async () => shareFile(await createImage(), 'png')}
    />
  );
}

interface ComparisonShareSheetProps {
  overviews: readonly OverviewWithNotes[];
  onClose: () => void;
}

export function ComparisonShareSheet({ overviews, onClose }: ComparisonShareSheetProps) {
  const { t, formatDate } = useLocalizer();
  const { exporter } = useServices();
  const [now] = useState(Date.now);
  const [nameImage] = imageApi.useNameComparisonImageMutation();
  const { displayPromises, waitForPhotos } = usePhotoDisplay();
  const imageRef = useRef<View>(null);

  async function createImage() {
    await waitForPhotos();
    return nameImage(await exporter.captureView(imageRef)).unwrap();
  }

  return (
    <BottomSheet
      title={t('compare.share')}
      footer={<ShareButton createImage={createImage} />}
      onClose={onClose}
    >
      <Figure label={t('compare.preview')} style={styles.preview}>
        <View ref={imageRef} collapsable={false} style={styles.opaque}>
          <LinearGradient {...backgroundGradient} style={styles.image}>
            <Caption color={colors.accent}>
              {joinDetails(t('common.appName'), formatDate(now))}
            </Caption>
            <PhotoDisplayContext value={displayPromises}>
              <ComparisonSummary overviews={overviews} isInteractive={false} />
            </PhotoDisplayContext>
            <Caption color={colors.text}>{t('common.disclaimer')}</Caption>
          </LinearGradient>
        </View>
      </Figure>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.cardBorder,
  },
  opaque: { backgroundColor: colors.background },
  image: { gap: spacing.sm, padding: spacing.cardGap },
});
