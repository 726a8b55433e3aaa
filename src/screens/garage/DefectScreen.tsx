import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { DisclaimerBar } from '@/components/common/DisclaimerBar';
import { StackHeader } from '@/components/common/Headers';
import { Column, Row, TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SheetPresence } from '@/components/common/SheetPresence';
import { Notice } from '@/components/common/Status';
import { DefectTimeline } from '@/components/condition/DefectTimeline';
import { MarkedPhoto } from '@/components/condition/MarkedPhoto';
import { ResolutionSheet } from '@/components/condition/ResolutionSheet';
import { DefectNoteCard } from '@/components/garage/DefectNoteCard';
import { AdviceCard } from '@/components/reports/AdviceCard';
import { Verdict } from '@/components/reports/Verdict';
import {
  getDefectImage,
  type Defect,
  type DefectResolution,
  type ResolutionOutcome,
} from '@/domain/condition/defect';
import type { DefectDetail } from '@/domain/condition/defectEvents';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeDefect, describeDefectAdvice, describeSubject } from '@/i18n/defectText';
import { joinDetails } from '@/i18n/localizer';
import { CAPTURE_ROUTES, type ScreenProps } from '@/navigation/routes';
import { conditionApi } from '@/store/conditionApi';

function OpenDefect({ vehicle, defect }: { vehicle: Vehicle; defect: Defect }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { title, detail, status } = describeDefect(localizer, defect);
  const { photo } = getDefectImage(defect);
  return (
    <>
      <Verdict headline={title} status={status} subtitle={detail} />
      {photo && (
        <MarkedPhoto
          label={joinDetails(title, detail)}
          photo={photo}
          finding={defect.type === 'paint' ? defect.finding : null}
        />
      )}
      <AdviceCard text={describeDefectAdvice(localizer, defect)} />
      <DefectNoteCard vehicle={vehicle} defect={defect} />
      {defect.subject.type === 'tire' && (
        <Button
          label={localizer.t('defect.recordNewTire')}
          icon="sync-outline"
          variant="outline"
          onPress={() => navigation.navigate('TireChange', { vehicleId: vehicle.id })}
        />
      )}
    </>
  );
}

function ResolutionNotice({
  resolution,
  isCheckNeeded,
}: {
  resolution: DefectResolution;
  isCheckNeeded: boolean;
}) {
  const { t, formatDate } = useLocalizer();
  const [undoResolution] = conditionApi.useUndoResolutionMutation();
  return (
    <Notice
      tone="fair"
      title={t(`defect.outcomeOn.${resolution.outcome}`, {
        date: formatDate(resolution.resolvedAt),
      })}
      text={t(isCheckNeeded ? 'defect.needsCheckHint' : 'defect.reopensHint')}
    >
      <Row>
        <Button
          label={t('defect.undo')}
          icon="arrow-undo-outline"
          variant="glass"
          size="small"
          locksTaps
          onPress={() => undoResolution(resolution.id).unwrap()}
        />
      </Row>
    </Notice>
  );
}

function ClosedDefect({ detail }: { detail: DefectDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { vehicle, subject, condition, events } = detail;
  const { title, kind } = describeSubject(localizer, detail);
  const resolution = events.find((event) => event.type === 'resolution')?.resolution;
  const check = subject.type === 'checklist' ? null : subject.type;
  const isCheckNeeded = check !== null && condition[check].status === 'uncertain';
  const statusText = t(resolution ? `defect.outcomes.${resolution.outcome}` : 'defect.closed');
  return (
    <>
      <Verdict
        headline={title}
        status={{ text: statusText, tone: 'fair' }}
        subtitle={joinDetails(kind, vehicle.nickname)}
      />
      {resolution && <ResolutionNotice resolution={resolution} isCheckNeeded={isCheckNeeded} />}
      {isCheckNeeded && (
        <Button
          label={t(`vehicle.startCheck.${check}`)}
          onPress={() => navigation.navigate(CAPTURE_ROUTES[check], { vehicleId: vehicle.id })}
        />
      )}
    </>
  );
}

function DefectContent({ detail }: { detail: DefectDetail }) {
  const { t } = useLocalizer();
  const [outcome, setOutcome] = useState<ResolutionOutcome | null>(null);
  const { vehicle, subject, defect } = detail;

  const footer = defect && (
    <Row align="stretch">
      <Column fill>
        <Button
          label={t('defect.dismiss')}
          variant="outline"
          onPress={() => setOutcome('dismissed')}
        />
      </Column>
      <Column fill>
        <Button label={t('defect.markRepaired')} onPress={() => setOutcome('repaired')} />
      </Column>
    </Row>
  );
  return (
    <Screen
      header={<StackHeader title={vehicle.nickname} />}
      footer={footer}
      bottomBar={<DisclaimerBar />}
    >
      <TwoColumns
        first={
          defect ? (
            <OpenDefect vehicle={vehicle} defect={defect} />
          ) : (
            <ClosedDefect detail={detail} />
          )
        }
        second={<DefectTimeline detail={detail} />}
      />
      <SheetPresence>
        {outcome && (
          <ResolutionSheet
            vehicleId={vehicle.id}
            subject={subject}
            outcome={outcome}
            onClose={() => setOutcome(null)}
          />
        )}
      </SheetPresence>
    </Screen>
  );
}

export function DefectScreen({ route }: ScreenProps<'Defect'>) {
  const query = conditionApi.useGetDefectDetailQuery(route.params);
  return (
    <QueryScreen query={query} title="">
      {(detail) => <DefectContent detail={detail} />}
    </QueryScreen>
  );
}
