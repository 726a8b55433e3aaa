import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';
import { TONE_COLORS, TONE_ICONS, type StatusText } from '@/theme/tones';

import { AppText, Paragraph } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** Hexadecimal alpha suffix for a `#RRGGBB` color. */
const BORDER_ALPHA = '55';

export function StatusLabel({ text, tone, isCompact }: StatusText & { isCompact?: boolean }) {
  return (
    <Row gap={spacing.xs}>
      <Icon name={TONE_ICONS[tone]} size={isCompact ? 14 : 16} color={TONE_COLORS[tone]} />
      <AppText variant={isCompact ? 'captionStrong' : 'smallStrong'} color={TONE_COLORS[tone]}>
        {text}
      </AppText>
    </Row>
  );
}

export function StatusBadge(status: StatusText) {
  return (
    <View style={[styles.badge, { borderColor: TONE_COLORS[status.tone] + BORDER_ALPHA }]}>
      <StatusLabel {...status} isCompact />
    </View>
  );
}

interface NoticeProps extends StatusText, PropsWithChildren {
  title?: string;
}

/** A message that stays on screen. `children` are its actions. */
export function Notice({ title, text, tone, children }: NoticeProps) {
  const color = TONE_COLORS[tone];
  return (
    <Card aria-live="polite" style={[styles.notice, { borderColor: color + BORDER_ALPHA }]}>
      <Row align="flex-start">
        <Icon name={TONE_ICONS[tone]} color={color} />
        <Column fill gap={2}>
          {title ? (
            <AppText variant="smallStrong" color={color}>
              {title}
            </AppText>
          ) : null}
          <Paragraph>{text}</Paragraph>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  notice: { padding: spacing.cardGap },
});
