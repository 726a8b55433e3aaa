import { groups } from 'd3-array';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { ImportFailure } from '@/hooks/usePhotoImport';
import { describeError } from '@/i18n/errorText';

import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Notice } from '../common/Status';

interface ImportFailuresSheetProps {
  failures: readonly ImportFailure[];
  onClose: () => void;
}

/** Names each file that an import refused, grouped by the cause. */
export function ImportFailuresSheet({ failures, onClose }: ImportFailuresSheetProps) {
  const { t } = useLocalizer();
  return (
    <BottomSheet
      title={t('capture.notAdded', { count: failures.length })}
      onClose={onClose}
      footer={<Button label={t('capture.dismiss')} locksTaps onPress={onClose} />}
    >
      {groups(failures, ({ errorCode }) => errorCode).map(([errorCode, files]) => (
        <Notice key={errorCode} tone="attention" {...describeError(t, errorCode)}>
          {files.map(({ fileName, number }) => (
            <Row key={number}>
              <Icon name="image-outline" />
              <AppText variant="smallStrong">
                {fileName ?? t('capture.unnamedFile', { number })}
              </AppText>
            </Row>
          ))}
        </Notice>
      ))}
    </BottomSheet>
  );
}
