import { useTranslation } from 'react-i18next';

import { Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { colors } from '@/theme/tokens';

interface RecoveryScreenProps {
  /** The technical cause, shown for a support request. */
  errorMessage: string;
  onRetry: () => Promise<void>;
}

export function RecoveryScreen({ errorMessage, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView
        illustration={<MessageIcon name="medkit-outline" color={colors.attention} />}
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <Paragraph variant="caption" align="center" numberOfLines={3} selectable>
          {errorMessage}
        </Paragraph>
      </MessageView>
    </Screen>
  );
}
