import { FlatList, StyleSheet, View } from 'react-native';

import { getActiveFindings, isOpenSuggestion } from '@/domain/paint/paint';
import type { PaintPhoto, PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describePhoto } from '@/i18n/paintText';
import { colors, radii, spacing } from '@/theme/tokens';
import { TONE_COLORS, TONE_ICONS, type Tone } from '@/theme/tones';

import { Icon } from '../common/Icon';
import { StoredPhoto } from '../common/StoredPhoto';
import { Touchable } from '../common/Touchable';

interface PhotoThumbnailsProps {
  report: PaintReport;
  selectedIndex: number;
  onSelect: (photoIndex: number) => void;
}

function getBadgeTone({ paintFindings }: PaintReport, photo: PaintPhoto): Tone | null {
  const findings = paintFindings.filter(({ mediaId }) => mediaId === photo.id);
  if (getActiveFindings(findings).length > 0) return 'attention';
  const isInDoubt =
    photo.agingScore === null || photo.qualityIssue !== null || findings.some(isOpenSuggestion);
  return isInDoubt ? 'uncertain' : null;
}

export function PhotoThumbnails({ report, selectedIndex, onSelect }: PhotoThumbnailsProps) {
  const localizer = useLocalizer();
  if (report.photos.length < 2) return null;

  function renderThumbnail({ item: photo, index }: { item: PaintPhoto; index: number }) {
    const tone = getBadgeTone(report, photo);
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={describePhoto(localizer, report, index)}
        onPress={() => onSelect(index)}
        style={[styles.thumbnail, isSelected && styles.selected]}
      >
        <StoredPhoto photo={photo} />
        {tone && (
          <View style={styles.badge}>
            <Icon name={TONE_ICONS[tone]} size={18} color={TONE_COLORS[tone]} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={localizer.t('paint.photos')}
      data={report.photos}
      renderItem={renderThumbnail}
      showsHorizontalScrollIndicator={false}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.sm },
  thumbnail: {
    width: 58,
    height: 58,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.cardBorder,
  },
  selected: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onLight,
  },
});
