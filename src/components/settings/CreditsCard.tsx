import { useTranslation } from 'react-i18next';

import { CREDIT_TOPICS, CREDITS } from '@/analysis/credits';
import { spacing } from '@/theme/tokens';

import { AppText, Caption } from '../common/AppText';
import { Card, CardTitle } from '../common/Card';
import { Column } from '../common/Layout';

export function CreditsCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle icon="heart-outline" title={t('about.creditsTitle')} />
      {CREDIT_TOPICS.map((topic) => (
        <Column key={topic} gap={spacing.xs}>
          <AppText variant="smallStrong">{t(`about.creditTopics.${topic}`)}</AppText>
          {CREDITS[topic].map(({ licence, sources }) => (
            <Caption key={licence}>
              <AppText variant="captionStrong">{licence ?? t('about.unstatedLicence')}</AppText>
              {` · ${sources.join('; ')}`}
            </Caption>
          ))}
        </Column>
      ))}
    </Card>
  );
}
