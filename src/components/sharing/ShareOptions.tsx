import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/hooks/useLayout';
import { PhotoDisplayContext, usePhotoDisplay } from '@/hooks/usePhotoDisplay';
import { useServices } from '@/hooks/useServices';
import { useShareFile } from '@/hooks/useShareFile';
import { colors, radii } from '@/theme/tokens';

import { Button } from '../common/Button';
import { Figure } from '../common/Figure';

interface ShareOptionsProps extends PropsWithChildren {
  /** Each resolves to the URI of the file to share. */
  createPdf: () => Promise<string>;
  nameImage: (imageUri: string) => Promise<string>;
}

/** Previews `children` as the summary image, and offers it and the PDF. */
export function ShareOptions({ createPdf, nameImage, children }: ShareOptionsProps) {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { isShort } = useWindowClass();
  const shareFile = useShareFile();
  const cardRef = useRef<View>(null);
  const { displayPromises, waitForPhotos } = usePhotoDisplay();

  async function sharePdf() {
    shareFile(await createPdf(), 'pdf');
  }

  async function shareImage() {
    await waitForPhotos();
    shareFile(await nameImage(await exporter.captureView(cardRef)), 'png');
  }

  const buttons = (
    <>
      <Button label={t('sharing.pdf')} icon="document-text-outline" onPress={sharePdf} />
      <Button
        label={t('sharing.image')}
        icon="image-outline"
        variant="outline"
        onPress={shareImage}
      />
    </>
  );
  return (
    <>
      {isShort && buttons}
      <Figure label={t('sharing.preview')} style={styles.preview}>
        <View ref={cardRef} collapsable={false} style={styles.opaque}>
          <PhotoDisplayContext value={displayPromises}>{children}</PhotoDisplayContext>
        </View>
      </Figure>
      {!isShort && buttons}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.cardBorder,
  },
  opaque: { backgroundColor: colors.background },
});
