import { useTranslation } from 'react-i18next';

import { Paragraph } from '../common/AppText';
import { Card, CardTitle } from '../common/Card';

export function AdviceCard({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle icon="construct-outline" title={t('report.whatToDo')} />
      <Paragraph>{text}</Paragraph>
    </Card>
  );
}
