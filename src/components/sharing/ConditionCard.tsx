import { getSubjectKey } from '@/domain/condition/defect';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppSelector } from '@/hooks/useStore';
import { describeCheckResult, describeCondition, describeStatus } from '@/i18n/conditionText';
import { describeDefect, describeNumberedTitle } from '@/i18n/defectText';
import { joinDetails } from '@/i18n/localizer';
import type { ConditionRequest } from '@/services/sharing/conditionReport/content';
import { getMapContent, listMapPins } from '@/theme/conditionMap';
import { spacing } from '@/theme/tokens';
import { TONE_COLORS, TONE_ICONS } from '@/theme/tones';

import { SummaryFrame } from './SummaryFrame';
import { AppText, Caption } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Divider, Row } from '../common/Layout';
import { ConditionMap } from '../condition/ConditionMap';

const MAX_DEFECT_COUNT = 3;

/** The shared image of a vehicle or an inspection: the map, each check and the worst defects. */
export function ConditionCard({
  request: { vehicle, condition, inspection },
}: {
  request: ConditionRequest;
}) {
  const localizer = useLocalizer();
  const { t, formatDate, formatOdometer } = localizer;
  const today = useAppSelector((state) => state.today);
  const pins = listMapPins(condition.paint.defects);
  const hiddenCount = condition.defects.length - MAX_DEFECT_COUNT;
  const verdict = {
    headline: describeCondition(localizer, condition),
    status: describeStatus(localizer, condition.status),
    subtitle: joinDetails(
      vehicle.nickname,
      formatDate(inspection?.createdAt ?? today),
      formatOdometer(inspection ?? vehicle),
    ),
  };

  return (
    <SummaryFrame title={t('conditionReport.title')} verdict={verdict}>
      <ConditionMap content={getMapContent(condition)} pins={pins} />
      <Row align="flex-start" gap={spacing.xs}>
        {condition.applicableChecks.map((type) => {
          const { text, tone } = describeCheckResult(localizer, condition, type);
          return (
            <Column key={type} fill gap={0}>
              <Caption>{t(`checks.${type}`)}</Caption>
              <AppText variant="captionStrong" color={TONE_COLORS[tone]} numberOfLines={1}>
                {text}
              </AppText>
            </Column>
          );
        })}
      </Row>
      {condition.defects.length > 0 && <Divider />}
      <Column gap={2}>
        {condition.defects.slice(0, MAX_DEFECT_COUNT).map((defect) => {
          const { detail, status } = describeDefect(localizer, defect);
          return (
            <Row key={getSubjectKey(defect.subject)} gap={spacing.xs}>
              <Icon name={TONE_ICONS[status.tone]} size={14} color={TONE_COLORS[status.tone]} />
              <AppText variant="caption" numberOfLines={1}>
                {joinDetails(describeNumberedTitle(localizer, defect, pins), detail)}
              </AppText>
            </Row>
          );
        })}
        {hiddenCount > 0 && <Caption>{t('sharing.more', { hiddenCount })}</Caption>}
      </Column>
    </SummaryFrame>
  );
}
