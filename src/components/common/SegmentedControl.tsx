import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';
import { TONE_FILLS, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type BadgeProps = { tone: Tone } & ({ icon: IconName } | { count: number });

function Badge(badge: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: TONE_FILLS[badge.tone] }]}>
      {'icon' in badge ? (
        <Icon name={badge.icon} size={13} color={colors.onLight} />
      ) : (
        <AppText variant="captionStrong" color={colors.onLight}>
          {badge.count}
        </AppText>
      )}
    </View>
  );
}

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  badge?: BadgeProps;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Reduces the padding, so that five segments fit on the smallest phone. */
  isDense?: boolean;
  /** Sizes the segments by their labels. Inside a row, growing segments would take all of it. */
  isInline?: boolean;
  /** Wraps the segments into rows of this length. */
  columnCount?: number;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, segments, value, onChange, isDense, isInline, columnCount } = props;
  const width = columnCount ? (`${Math.floor(100 / columnCount)}%` as const) : undefined;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              !isInline && styles.growing,
              isDense && styles.dense,
              isSelected && styles.selected,
              { width },
            ]}
          >
            <AppText
              variant="smallStrong"
              align="center"
              color={isSelected ? colors.onAccent : colors.textSecondary}
            >
              {segment.label}
            </AppText>
            {segment.badge && <Badge {...segment.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  segment: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.control,
  },
  growing: { flexGrow: 1 },
  dense: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -8,
    right: 0,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.sheet,
  },
});
