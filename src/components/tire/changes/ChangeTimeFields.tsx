import { useState } from 'react';

import type { ChangeTime } from '@/hooks/useChangeTime';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

import { CalendarSheet } from './CalendarSheet';
import { Paragraph } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ListCard } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { OptionList } from '../../common/OptionList';
import { SheetPresence } from '../../common/SheetPresence';
import { Notice } from '../../common/Status';

/** The date of a change and, on a day with tire checks, which of them it preceded. */
export function ChangeTimeFields({ changeTime }: { changeTime: ChangeTime }) {
  const { t, formatDate, formatDepth, formatRelativeDate } = useLocalizer();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { dayStart, checks } = changeTime;

  const slotOptions = [
    ...checks.map(({ measuredAt, minMm }, value) => ({
      value,
      label: t('tireChange.beforeCheck', { time: formatDate(measuredAt, 'time') }),
      description: t('tires.lowest', { depth: formatDepth(minMm) }),
    })),
    { value: checks.length, label: t('tireChange.afterChecks', { count: checks.length }) },
  ];

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Icon name="calendar-outline" size={22} color={colors.accent} />}
          title={formatRelativeDate(dayStart)}
          subtitle={t('tireChange.date')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListCard>
      {changeTime.isError && (
        <Notice
          tone="attention"
          title={t('common.loadFailedTitle')}
          text={t('common.loadFailedMessage')}
        >
          <Button
            label={t('common.retry')}
            variant="glass"
            size="small"
            onPress={() => changeTime.reloadDay()}
          />
        </Notice>
      )}
      {checks.length > 0 && (
        <>
          <Paragraph>{t('tireChange.slotQuestion')}</Paragraph>
          <OptionList
            label={t('tireChange.slotQuestion')}
            options={slotOptions}
            value={changeTime.slotIndex}
            onChange={changeTime.selectSlot}
          />
        </>
      )}
      <SheetPresence>
        {isCalendarOpen && (
          <CalendarSheet
            title={t('tireChange.date')}
            dayStart={dayStart}
            onSelect={(selectedDayStart) => {
              changeTime.selectDay(selectedDayStart);
              setIsCalendarOpen(false);
            }}
            onClose={() => setIsCalendarOpen(false)}
          />
        )}
      </SheetPresence>
    </>
  );
}
