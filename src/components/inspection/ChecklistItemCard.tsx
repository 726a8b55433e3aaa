import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChecklistAnswer, ChecklistItem } from '@/domain/inspection/checklist';
import type { Inspection } from '@/domain/inspection/inspection';
import { joinDetails } from '@/i18n/localizer';
import { inspectionApi } from '@/store/inspectionApi';
import { colors, radii, spacing } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

import { ChecklistEvidence } from './ChecklistEvidence';
import { AppText, Paragraph } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { SheetPresence } from '../common/SheetPresence';
import { Touchable } from '../common/Touchable';

const CHOICES = [
  { value: 'fine', icon: 'checkmark', color: TONE_COLORS.ok },
  { value: 'problem', icon: 'alert-circle', color: TONE_COLORS.attention },
  { value: 'skip', icon: 'play-skip-forward', color: TONE_COLORS.neutral },
] as const;
type Choice = (typeof CHOICES)[number]['value'];

interface ChoiceGroupProps {
  label: string;
  value: Choice | null;
  onChange: (choice: Choice) => unknown;
}

function ChoiceGroup({ label, value, onChange }: ChoiceGroupProps) {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {CHOICES.map((choice) => {
        const isSelected = choice.value === value;
        const text = t(`checklist.choices.${choice.value}`);
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={joinDetails(label, text)}
            aria-checked={isSelected}
            onPress={() => (isSelected ? undefined : onChange(choice.value))}
            style={[styles.choice, isSelected && { backgroundColor: choice.color }]}
          >
            {isSelected && <Icon name={choice.icon} size={16} color={colors.onLight} />}
            <AppText variant="smallStrong" color={isSelected ? colors.onLight : colors.text}>
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface ChecklistItemCardProps {
  inspection: Inspection;
  item: ChecklistItem;
  answer: ChecklistAnswer | undefined;
}

/** Shows a choice at once and saves it. A failed save restores the previous choice. */
export function ChecklistItemCard({ inspection, item, answer }: ChecklistItemCardProps) {
  const { t } = useTranslation();
  const [saveAnswer] = inspectionApi.useSaveChecklistAnswerMutation();
  const [deleteAnswer] = inspectionApi.useDeleteChecklistAnswerMutation();
  const [choice, setChoice] = useState<Choice | null>(
    answer?.outcome ?? (inspection.skippedChecks.includes('checklist') ? 'skip' : null),
  );
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const key = { inspectionId: inspection.id, item };
  const name = t(`checklistItems.${item}`);

  async function saveChoice(newChoice: Choice) {
    setChoice(newChoice);
    try {
      if (newChoice === 'skip') {
        await deleteAnswer(key).unwrap();
      } else {
        await saveAnswer({ ...key, vehicleId: inspection.vehicleId, outcome: newChoice }).unwrap();
      }
    } catch (error) {
      setChoice(choice);
      throw error;
    }
    setIsConfirmingSkip(false);
  }

  async function selectChoice(newChoice: Choice) {
    if (newChoice === 'skip' && (answer?.note ?? answer?.photo)) setIsConfirmingSkip(true);
    else await saveChoice(newChoice);
  }

  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <AppText role="heading" variant="bodyStrong">
          {name}
        </AppText>
        <Paragraph>{t(`checklist.hints.${item}`)}</Paragraph>
      </Column>
      <ChoiceGroup label={name} value={choice} onChange={selectChoice} />
      {answer && <ChecklistEvidence answer={answer} />}
      <SheetPresence>
        {isConfirmingSkip && (
          <ConfirmSheet
            isDestructive
            title={t('checklist.skipTitle')}
            message={t('checklist.skipMessage')}
            confirmLabel={t('checklist.choices.skip')}
            onConfirm={() => saveChoice('skip')}
            onCancel={() => setIsConfirmingSkip(false)}
          />
        )}
      </SheetPresence>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
  },
});
