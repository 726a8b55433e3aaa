import { StyleSheet } from 'react-native';

import { getDefectImage, getSubjectKey, type Defect } from '@/domain/condition/defect';
import type { QuestionEntry } from '@/domain/condition/sellerQuestions';
import type { OverviewWithNotes } from '@/domain/price/cost';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeDefect } from '@/i18n/defectText';
import { colors, spacing } from '@/theme/tokens';
import { TONE_ICONS } from '@/theme/tones';

import { useDefectNoteEditor } from './useDefectNoteEditor';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Divider, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { DefectThumbnail, SUBJECT_ICONS } from '../condition/DefectThumbnail';

function AnswerRow({
  overview: { vehicle, notes },
  defect,
}: {
  overview: OverviewWithNotes;
  defect: Defect;
}) {
  const localizer = useLocalizer();
  const { amount, sellerAnswer, startEditing, sheet } = useDefectNoteEditor(vehicle, defect, notes);
  return (
    <>
      <Divider />
      <ListRow
        leading={
          <DefectThumbnail {...getDefectImage(defect)} icon={SUBJECT_ICONS[defect.subject.type]} />
        }
        title={describeDefect(localizer, defect).title}
        subtitle={
          sellerAnswer ?? localizer.t(amount ? 'seller.addAnswer' : 'seller.addAnswerOrQuote')
        }
        trailing={amount && <AppText variant="smallStrong">{amount}</AppText>}
        trailingLabel={amount}
        onPress={startEditing}
      />
      {sheet}
    </>
  );
}

/** One question for the seller, with a row for each defect that prompts it. */
export function QuestionCard({
  overview,
  entry,
}: {
  overview: OverviewWithNotes;
  entry: QuestionEntry;
}) {
  const { t } = useLocalizer();
  return (
    <Card style={styles.card}>
      <Row align="flex-start" style={styles.question}>
        <Icon
          name={entry.isAnswered ? TONE_ICONS.ok : 'chatbubble-outline'}
          color={entry.isAnswered ? colors.accent : colors.textMuted}
        />
        <AppText>{t(`seller.questions.${entry.question}`)}</AppText>
      </Row>
      {entry.defects.map((defect) => (
        <AnswerRow key={getSubjectKey(defect.subject)} overview={overview} defect={defect} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.xs },
  question: { paddingVertical: spacing.cardGap },
});
