import { range } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isFuture } from 'date-fns/isFuture';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, radii, sizes } from '@/theme/tokens';

import { AppText, Caption, DIAGRAM_FONT_SCALE, MaxFontScaleContext } from '../../common/AppText';
import { BottomSheet } from '../../common/BottomSheet';
import { IconButton } from '../../common/Button';
import { Column, Row } from '../../common/Layout';
import { Touchable } from '../../common/Touchable';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
/** Every month gets this many rows, so that the arrows stay under the finger. */
const WEEK_COUNT = 6;

interface CalendarSheetProps {
  title: string;
  dayStart: number;
  onSelect: (dayStart: number) => void;
  onClose: () => void;
}

/** Picks today or an earlier day. */
export function CalendarSheet({ title, dayStart, onSelect, onClose }: CalendarSheetProps) {
  const { t, formatDate } = useLocalizer();
  const [month, setMonth] = useState(() => startOfMonth(dayStart));
  const firstDay = startOfISOWeek(month);

  function renderDay(day: Date) {
    const timestamp = day.getTime();
    if (!isSameMonth(day, month)) return <View key={timestamp} style={styles.day} />;
    const isSelected = timestamp === dayStart;
    return (
      <Touchable
        key={timestamp}
        role="radio"
        aria-label={formatDate(timestamp)}
        aria-checked={isSelected}
        disabled={isFuture(day)}
        onPress={() => onSelect(timestamp)}
        style={[styles.day, isToday(day) && styles.today, isSelected && styles.selected]}
      >
        <AppText variant="bodyStrong" color={isSelected ? colors.onAccent : colors.text}>
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="subheading" aria-live="polite">
          {formatDate(month.getTime(), 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          disabled={isFuture(addMonths(month, 1))}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <MaxFontScaleContext value={DIAGRAM_FONT_SCALE}>
        <Column gap={0} role="radiogroup" aria-label={title} style={styles.grid}>
          <Row gap={0} aria-hidden>
            {WEEKDAYS.map((weekday) => (
              <Column key={weekday} fill>
                <Caption align="center">{t(`calendar.weekdays.${weekday}`)}</Caption>
              </Column>
            ))}
          </Row>
          {range(WEEK_COUNT).map((weekIndex) => (
            <Row key={weekIndex} gap={0}>
              {WEEKDAYS.map((_, dayIndex) =>
                renderDay(addDays(firstDay, weekIndex * WEEKDAYS.length + dayIndex)),
              )}
            </Row>
          ))}
        </Column>
      </MaxFontScaleContext>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit 320 points only in a grid that extends into the sheet's margins.
  grid: { marginHorizontal: -14 },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.control },
  selected: { backgroundColor: colors.accent },
});
