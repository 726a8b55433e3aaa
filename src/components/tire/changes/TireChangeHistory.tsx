import type { TireOverview } from '@/domain/tire/tireOverview';
import { listSets } from '@/domain/tire/tireSets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeTireChange } from '@/i18n/tireSetText';
import { colors } from '@/theme/tokens';

import { CHANGE_ICONS } from './changeIcons';
import { Paragraph } from '../../common/AppText';
import { Card, CardTitle, ListCard } from '../../common/Card';
import { SectionHeader } from '../../common/Headers';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';

export function TireChangeHistory({ overview }: { overview: TireOverview }) {
  const localizer = useLocalizer();
  const { t, formatDate, formatOdometer } = localizer;
  const navigation = useAppNavigation();
  const { vehicle, history, changes } = overview;
  const sets = listSets(history);

  return (
    <>
      <SectionHeader title={t('tires.changes')} />
      {changes.length === 0 ? (
        <Card>
          <CardTitle icon={CHANGE_ICONS.rotation} title={t('tires.noChangesTitle')} />
          <Paragraph>{t('tires.noChangesMessage')}</Paragraph>
        </Card>
      ) : (
        <ListCard>
          {changes.map((change) => (
            <ListRow
              key={change.id}
              leading={
                <Icon name={CHANGE_ICONS[change.action.kind]} size={22} color={colors.accent} />
              }
              title={describeTireChange(localizer, change.action, sets)}
              subtitle={joinDetails(formatDate(change.changedAt), formatOdometer(change))}
              onPress={() =>
                navigation.navigate('TireChange', { vehicleId: vehicle.id, changeId: change.id })
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
