import { TIRE_SEASONS, WINTER_ALERT_THRESHOLD_MM, type TireSeason } from '@/domain/tire/tireSets';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Paragraph } from '../../common/AppText';
import { SegmentedControl } from '../../common/SegmentedControl';

interface SeasonPickerProps {
  season: TireSeason | null;
  onChange: (season: TireSeason) => void;
}

export function SeasonPicker({ season, onChange }: SeasonPickerProps) {
  const { t, formatDepth } = useLocalizer();
  return (
    <>
      <SegmentedControl<TireSeason | ''>
        isDense
        label={t('tireSet.season')}
        segments={TIRE_SEASONS.map((value) => ({ value, label: t(`tires.seasons.${value}`) }))}
        value={season ?? ''}
        onChange={(value) => value && onChange(value)}
      />
      {season === 'winter' && (
        <Paragraph>
          {t('tireSet.winterHint', { depth: formatDepth(WINTER_ALERT_THRESHOLD_MM) })}
        </Paragraph>
      )}
    </>
  );
}
