import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { ShareErrorLogButton } from '@/components/settings/ShareErrorLogButton';
import { colors } from '@/theme/tokens';

/** Replaces the navigator after a render error. Resetting mounts it again, at the garage. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView
        illustration={<MessageIcon name="construct-outline" color={colors.attention} />}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.back')} icon="car-outline" onPress={() => resetErrorBoundary()} />
        <ShareErrorLogButton />
        <Paragraph variant="caption" align="center">
          {t('errorLog.privacy')}
        </Paragraph>
      </MessageView>
    </Screen>
  );
}
