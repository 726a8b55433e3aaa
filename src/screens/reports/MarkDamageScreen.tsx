import { useState } from 'react';

import { Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { BoxEditor } from '@/components/paint/BoxEditor';
import { DamageFields, DEFAULT_DAMAGE, type Damage } from '@/components/paint/DamageFields';
import { PhotoThumbnails } from '@/components/paint/PhotoThumbnails';
import { FULL_BOX, type Box } from '@/domain/common/geometry';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeArea } from '@/i18n/areaText';
import type { ScreenProps } from '@/navigation/routes';
import { databaseApi } from '@/store/databaseApi';
import { paintApi } from '@/store/paintApi';

/** Returns a box in the middle of `visibleBox`, a third of its size. */
function createInitialBox({ x, y, w, h }: Box): Box {
  return { x: x + w / 3, y: y + h / 3, w: w / 3, h: h / 3 };
}

export function MarkDamageScreen({ route: { params }, navigation }: ScreenProps<'MarkDamage'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { initialMark, visibleBox = FULL_BOX } = params;
  const { data: detail } = databaseApi.useGetReportDetailQuery(params.photo.reportId);
  const [addUserFinding, { isSuccess: isSaved }] = paintApi.useAddUserFindingMutation();
  const [photo, setPhoto] = useState(params.photo);
  const [box, setBox] = useState(initialMark?.box ?? createInitialBox(visibleBox));
  const [damage, setDamage] = useState<Damage>(initialMark ?? DEFAULT_DAMAGE);

  async function saveFinding() {
    await addUserFinding({
      mediaId: photo.id,
      box,
      kind: damage.kind,
      depthClass: damage.depthClass,
    }).unwrap();
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isClosable title={describeArea(localizer, photo)} />}
      footer={<Button label={t('markDamage.save')} disabled={isSaved} onPress={saveFinding} />}
    >
      <Paragraph align="center">{t('markDamage.hint')}</Paragraph>
      <TwoColumns
        first={
          <>
            <BoxEditor
              key={photo.id}
              photo={photo}
              initialVisibleBox={photo.id === params.photo.id ? visibleBox : FULL_BOX}
              kind={damage.kind}
              box={box}
              onChange={setBox}
            />
            {detail?.type === 'paint' && (
              <PhotoThumbnails
                report={detail.report}
                selectedIndex={detail.report.photos.findIndex(({ id }) => id === photo.id)}
                onSelect={(index) => setPhoto(detail.report.photos[index])}
              />
            )}
          </>
        }
        second={<DamageFields value={damage} onChange={setDamage} />}
      />
    </Screen>
  );
}
