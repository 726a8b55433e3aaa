import { useTranslation } from 'react-i18next';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { getSellerQuestions } from '@/domain/condition/sellerQuestions';

import { Paragraph } from '../common/AppText';
import { Card, CardTitle } from '../common/Card';

export function SellerQuestions({ overview }: { overview: VehicleOverview }) {
  const { t } = useTranslation();
  const questions = getSellerQuestions(overview);
  if (questions.length === 0) return null;
  return (
    <Card>
      <CardTitle
        icon="chatbubbles-outline"
        title={t('seller.title', { nickname: overview.vehicle.nickname })}
      />
      {questions.map((question) => (
        <Paragraph key={question}>{t(`seller.questions.${question}`)}</Paragraph>
      ))}
    </Card>
  );
}
