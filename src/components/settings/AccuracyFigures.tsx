import { MODEL_ACCURACY } from '@/analysis/modelAccuracy';
import type { CheckType } from '@/domain/common/check';
import { useLocalizer } from '@/hooks/useLocalizer';

import { AppText, Caption } from '../common/AppText';
import { Column, Row } from '../common/Layout';

export function AccuracyFigures({ type }: { type: CheckType }) {
  const { t } = useLocalizer();

  return MODEL_ACCURACY[type].map(({ name, metric }) => {
    const { value, interval, sampleCount } = metric;
    const formatValues = (...values: number[]) =>
      name === 'depthError'
        ? t('formats.depth.mm', { value: values.map((errorMm) => errorMm.toFixed(1)).join('–') })
        : `${values.map((rate) => Math.round(rate * 100)).join('–')}%`;
    return (
      <Row key={name} accessible>
        <Column fill gap={0}>
          <AppText variant="small">{t(`about.figures.${name}`)}</AppText>
          <Caption>
            {t('about.figureDetail', { sampleCount, range: formatValues(...interval) })}
          </Caption>
        </Column>
        <AppText variant="subheading">{formatValues(value)}</AppText>
      </Row>
    );
  });
}
