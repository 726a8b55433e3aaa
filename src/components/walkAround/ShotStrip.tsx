import { ScrollView, StyleSheet, View } from 'react-native';

import type { Shot } from '@/domain/capture/walkAround';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import { joinDetails } from '@/i18n/localizer';
import { describeShot } from '@/i18n/walkAroundText';
import { cameraColors } from '@/theme/camera';
import { radii, spacing } from '@/theme/tokens';
import { TONE_COLORS, TONE_ICONS } from '@/theme/tones';

import { ShotThumbnail } from './ShotThumbnail';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BORDER_WIDTH = 2;

interface ShotStripProps {
  shots: readonly Shot[];
  onOpenShot: (shot: Shot) => void;
}

/** The photos of one area, each marked with its result. */
export function ShotStrip({ shots, onOpenShot }: ShotStripProps) {
  const localizer = useLocalizer();
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
      {shots.map((shot, index) => {
        const { text, tone } = describeShot(localizer, shot);
        const area = describeArea(localizer, shot.photo);
        return (
          <Touchable
            key={shot.photo.id}
            aria-label={joinDetails(
              localizer.t('paintCapture.photo', { area, number: index + 1 }),
              text,
            )}
            onPress={() => onOpenShot(shot)}
            style={[styles.thumbnail, { borderColor: TONE_COLORS[tone] }]}
          >
            <ShotThumbnail shot={shot} />
            <View style={styles.badge}>
              <Icon name={TONE_ICONS[tone]} size={16} color={TONE_COLORS[tone]} />
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  content: { gap: spacing.sm },
  thumbnail: { borderWidth: BORDER_WIDTH, borderRadius: radii.small + BORDER_WIDTH },
  badge: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.ground,
  },
});
