import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NumberedFinding } from '@/domain/paint/paintNumbering';
import type { PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePaging } from '@/hooks/usePaging';
import { joinDetails } from '@/i18n/localizer';
import { describeFinding, describeRepair } from '@/i18n/paintText';
import { spacing } from '@/theme/tokens';

import { FindingNumber } from './FindingNumber';
import { FindingSheet } from './FindingSheet';
import { AppText, Caption } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ListCard } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { SheetPresence } from '../common/SheetPresence';
import { Touchable } from '../common/Touchable';
import { DefectThumbnail } from '../condition/DefectThumbnail';

interface FindingListProps {
  report: PaintReport;
  findings: readonly NumberedFinding[];
  onSelect: (finding: NumberedFinding) => void;
}

export function FindingList({ report, findings, onSelect }: FindingListProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { visibleItems, hiddenCount, showMore } = usePaging(findings);
  const [editedFinding, setEditedFinding] = useState<NumberedFinding | null>(null);

  function renderFinding(finding: NumberedFinding) {
    const { id, number, kind, box, photoIndex } = finding;
    const photo = report.photos[photoIndex];
    const title = describeFinding(localizer, finding);
    const repair = describeRepair(localizer, finding, photo);
    return (
      <Row key={id} style={styles.row}>
        <Touchable
          aria-label={joinDetails(String(number), title, repair)}
          onPress={() => onSelect(finding)}
          style={styles.finding}
        >
          <View>
            <DefectThumbnail photo={photo} box={box} icon="image-outline" />
            <View style={styles.number}>
              <FindingNumber number={number} kind={kind} />
            </View>
          </View>
          <Column fill gap={2}>
            <AppText variant="bodyStrong">{title}</AppText>
            <Caption>{repair}</Caption>
          </Column>
        </Touchable>
        <IconButton
          icon="create-outline"
          label={t('paint.correct', { number })}
          onPress={() => setEditedFinding(finding)}
        />
      </Row>
    );
  }

  return (
    <>
      {findings.length > 0 && (
        <ListCard>
          {visibleItems.map(renderFinding)}
          {hiddenCount > 0 && (
            <ListRow title={t('paint.showMore', { hiddenCount })} onPress={showMore} />
          )}
        </ListCard>
      )}
      <SheetPresence>
        {editedFinding && (
          <FindingSheet finding={editedFinding} onClose={() => setEditedFinding(null)} />
        )}
      </SheetPresence>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.cardGap },
  finding: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  number: { position: 'absolute', top: -spacing.sm, left: -spacing.sm },
});
