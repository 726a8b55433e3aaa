import type { RepairQuestion } from '@/domain/condition/repairQuestions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSubject } from '@/i18n/defectText';
import { joinDetails } from '@/i18n/localizer';
import { conditionApi } from '@/store/conditionApi';
import { spacing } from '@/theme/tokens';

import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, CardTitle } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { StatusLabel } from '../common/Status';
import { BeforeAndAfter } from '../paint/BeforeAndAfter';

/** Shows a defect's photo beside a later one that does not show it, and asks which is right. */
export function RepairQuestionCard({
  vehicleId,
  question,
}: {
  vehicleId: string;
  question: RepairQuestion;
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const [resolveDefect] = conditionApi.useResolveDefectMutation();
  const { defect, laterPhoto } = question;
  const { subject, finding } = defect;
  const { title, kind } = describeSubject(localizer, { subject, position: null });

  return (
    <Card role="group" aria-label={joinDetails(title, kind)}>
      <Column gap={spacing.xs}>
        <CardTitle icon="hammer-outline" title={t('defect.question.title')} />
        <StatusLabel text={joinDetails(title, kind)} tone="attention" />
      </Column>
      <BeforeAndAfter earlier={{ photo: defect.photo, finding }} later={{ photo: laterPhoto }} />
      <Paragraph>{t('defect.question.message')}</Paragraph>
      <Row wrap>
        <Button
          label={t('defect.question.repaired')}
          icon="checkmark"
          size="small"
          locksTaps
          onPress={() =>
            resolveDefect({ vehicleId, subject, outcome: 'repaired', note: null }).unwrap()
          }
        />
        <Button
          label={t('defect.question.stillThere')}
          variant="glass"
          size="small"
          onPress={() =>
            navigation.navigate('MarkDamage', { photo: laterPhoto, initialMark: finding })
          }
        />
      </Row>
    </Card>
  );
}
