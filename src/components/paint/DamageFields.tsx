import { useTranslation } from 'react-i18next';

import { DAMAGE_KINDS, DEPTH_CLASSES, type PaintDetection } from '@/domain/paint/paint';

import { AppText, Paragraph } from '../common/AppText';
import { Column } from '../common/Layout';
import { OptionList } from '../common/OptionList';
import { SegmentedControl } from '../common/SegmentedControl';

export type Damage = Pick<PaintDetection, 'kind' | 'depthClass'>;

export const DEFAULT_DAMAGE = { kind: 'scratch', depthClass: 'base-coat' } as const;

/** The kind of damage and, for a scratch, its depth by the fingernail test. */
export function DamageFields({
  value,
  onChange,
}: {
  value: Damage;
  onChange: (damage: Damage) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        isDense
        label={t('markDamage.kind')}
        segments={DAMAGE_KINDS.map((kind) => ({ value: kind, label: t(`paint.kinds.${kind}`) }))}
        value={value.kind}
        onChange={(kind) =>
          onChange(kind === 'scratch' ? DEFAULT_DAMAGE : { kind, depthClass: null })
        }
      />
      {value.kind === 'scratch' && (
        <>
          <Column gap={2}>
            <AppText role="heading" variant="subheading">
              {t('markDamage.depth')}
            </AppText>
            <Paragraph>{t('markDamage.fingernailTest')}</Paragraph>
          </Column>
          <OptionList
            label={t('markDamage.depth')}
            options={DEPTH_CLASSES.map((depthClass) => ({
              value: depthClass,
              label: t(`paint.depthClasses.${depthClass}.name`),
              description: t(`paint.depthClasses.${depthClass}.test`),
            }))}
            value={value.depthClass}
            onChange={(depthClass) => onChange({ ...value, depthClass })}
          />
        </>
      )}
    </>
  );
}
