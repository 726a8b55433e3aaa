import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportDetail } from '@/domain/reports/reportDetail';
import { useWindowClass } from '@/hooks/useLayout';
import { PhotoDisplayContext, usePhotoDisplay } from '@/hooks/usePhotoDisplay';
import { useServices } from '@/hooks/useServices';
import { useShareFile } from '@/hooks/useShareFile';
import { taskApi } from '@/store/taskApi';
import { colors, radii } from '@/theme/tokens';

import { SummaryCard } from './SummaryCard';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Figure } from '../common/Figure';

function ShareOptions({ detail }: { detail: ReportDetail }) {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { isShort } = useWindowClass();
  const shareFile = useShareFile();
  const [createReportPdf] = taskApi.useCreateReportPdfMutation();
  const [nameReportImage] = taskApi.useNameReportImageMutation();
  const cardRef = useRef<View>(null);
  const { displayPromises, waitForPhotos } = usePhotoDisplay();

  async function sharePdf() {
    shareFile(await createReportPdf(detail).unwrap(), 'pdf');
  }

  async function shareImage() {
    await waitForPhotos();
    const imageUri = await exporter.captureView(cardRef);
    shareFile(await nameReportImage({ detail, imageUri }).unwrap(), 'png');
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
          <PhotoDisplayContext value={displayPromises}>
            <SummaryCard detail={detail} />
          </PhotoDisplayContext>
        </View>
      </Figure>
      {!isShort && buttons}
    </>
  );
}

/** Stays open under the system share sheet, which iOS cannot present during a dismissal. */
export function ShareSheet({ detail, onClose }: { detail: ReportDetail; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('sharing.title')} onClose={onClose}>
      <ShareOptions detail={detail} />
    </BottomSheet>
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
