import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { TireSetFormOutput, TireSetFormValues } from '@/domain/input/tireSetForm';
import { parseDotCode } from '@/domain/tire/dotCode';
import { ROAD_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeManufactureDate } from '@/i18n/tireSetText';
import { spacing } from '@/theme/tokens';

import { DotCodePicture } from './DotCodePicture';
import { Paragraph } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card, CardTitle } from '../../common/Card';
import { Column } from '../../common/Layout';
import { ScrollIntoView } from '../../common/ScrollIntoView';
import { TextField } from '../../common/TextField';

interface DotCodeFieldsProps {
  form: UseFormReturn<TireSetFormValues, unknown, TireSetFormOutput>;
  positions: readonly TirePosition[];
}

export function DotCodeFields({ form, positions }: DotCodeFieldsProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { control } = form;
  const dotCodes = useWatch({ control, name: 'dotCodes' });
  const { errors, submitCount } = form.formState;
  const firstInvalidPosition = positions.find((position) => errors.dotCodes?.[position]);
  const emptyPositions = ROAD_POSITIONS.filter((position) => dotCodes[position].trim() === '');

  function readDate(position: TirePosition) {
    const result = parseDotCode(dotCodes[position]);
    return 'value' in result ? result.value : null;
  }
  const firstDatedPosition = ROAD_POSITIONS.find(readDate);

  function copyCode(source: TirePosition) {
    for (const position of emptyPositions) {
      form.setValue(`dotCodes.${position}`, dotCodes[source], { shouldDirty: true });
    }
  }

  return (
    <>
      <Card>
        <CardTitle icon="hourglass-outline" title={t('tireSet.ageTitle')} />
        <DotCodePicture />
        <Paragraph>{t('tireSet.dotHint')}</Paragraph>
      </Card>
      {positions.map((position) => {
        const date = readDate(position);
        return (
          <Column key={position} gap={spacing.xs}>
            <TextField
              control={control}
              name={`dotCodes.${position}`}
              label={t('tireSet.dotCode', { position: t(`tire.positions.${position}`) })}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            {position === firstInvalidPosition && <ScrollIntoView key={submitCount} />}
            {date && (
              <Paragraph variant="caption">{describeManufactureDate(localizer, date)}</Paragraph>
            )}
            {position === firstDatedPosition && emptyPositions.length > 0 && (
              <Button
                label={t('tireSet.copyCode')}
                icon="copy-outline"
                variant="glass"
                size="small"
                onPress={() => copyCode(position)}
              />
            )}
          </Column>
        );
      })}
    </>
  );
}
