import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionHeader, StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { OptionList } from '@/components/common/OptionList';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { BoxEditor } from '@/components/paint/BoxEditor';
import type { Box } from '@/domain/common/geometry';
import {
  DAMAGE_KINDS,
  DEPTH_CLASSES,
  type DamageKind,
  type DepthClass,
} from '@/domain/paint/paint';
import type { ScreenProps } from '@/navigation/routes';
import { paintApi } from '@/store/paintApi';

const INITIAL_BOX: Box = { x: 0.35, y: 0.35, w: 0.3, h: 0.3 };

export function MarkDamageScreen({ route, navigation }: ScreenProps<'MarkDamage'>) {
  const { t } = useTranslation();
  const { photo, initialMark } = route.params;
  const [addUserFinding, { isSuccess: isSaved }] = paintApi.useAddUserFindingMutation();
  const [box, setBox] = useState(initialMark?.box ?? INITIAL_BOX);
  const [kind, setKind] = useState<DamageKind>(initialMark?.kind ?? 'scratch');
  const [scratchDepth, setScratchDepth] = useState<DepthClass>(
    initialMark?.depthClass ?? 'base-coat',
  );

  async function saveFinding() {
    const depthClass = kind === 'scratch' ? scratchDepth : null;
    await addUserFinding({ mediaId: photo.id, kind, box, depthClass }).unwrap();
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isClosable title={t('markDamage.title')} />}
      footer={<Button label={t('markDamage.save')} disabled={isSaved} onPress={saveFinding} />}
    >
      <Paragraph align="center">{t('markDamage.hint')}</Paragraph>
      <TwoColumns
        first={<BoxEditor photo={photo} kind={kind} box={box} onChange={setBox} />}
        second={
          <>
            <SegmentedControl
              isDense
              label={t('markDamage.kind')}
              segments={DAMAGE_KINDS.map((value) => ({ value, label: t(`paint.kinds.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
            {kind === 'scratch' && (
              <>
                <SectionHeader title={t('markDamage.depth')} />
                <OptionList
                  label={t('markDamage.depth')}
                  options={DEPTH_CLASSES.map((value) => ({
                    value,
                    label: t(`paint.depthClasses.${value}.name`),
                    description: t(`paint.depthClasses.${value}.test`),
                  }))}
                  value={scratchDepth}
                  onChange={setScratchDepth}
                />
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}
