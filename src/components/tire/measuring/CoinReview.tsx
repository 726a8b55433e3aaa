import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeCoinDepth, findCoinProblem } from '@/domain/tire/coinGeometry';
import type { Coin } from '@/domain/tire/coins';
import type { TreadZone } from '@/domain/tire/tire';
import type { MarkedCoinPhoto } from '@/hooks/useCoinPhotos';
import { useWindowClass } from '@/hooks/useLayout';
import { describeError } from '@/i18n/errorText';
import type { CoinPhoto } from '@/services/tires/coinPhotos';

import { CoinEditor } from './CoinEditor';
import { SquareFrame } from './SquareFrame';
import { AppText, Paragraph } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { TwoColumns } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { Notice } from '../../common/Status';
import { ButtonPair } from '../ButtonPair';
import { DepthResult } from '../DepthResult';

interface CoinReviewProps {
  header: ReactNode;
  coinField: ReactNode;
  coinPhoto: CoinPhoto;
  coin: Coin | null;
  /** Null when one groove is measured. */
  zone: TreadZone | null;
  alertThresholdMm: number;
  confirmLabel: string;
  onRetake: () => void;
  onConfirm: (coinPhoto: MarkedCoinPhoto, coin: Coin) => unknown;
}

/** Shows the depth that the marks give, for the user to confirm, correct or retake. */
export function CoinReview({ coinPhoto, coin, zone, ...props }: CoinReviewProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const { photo } = coinPhoto;
  const [marks, setMarks] = useState(coinPhoto.marks);
  const problem = marks ? findCoinProblem(marks) : 'COIN_NOT_FOUND';
  const depth =
    marks && coin && !problem ? computeCoinDepth({ ...marks, diameterMm: coin.diameterMm }) : null;

  const hint = <Paragraph>{t('coin.reviewHint')}</Paragraph>;
  const buttons = (
    <ButtonPair
      first={
        <Button
          label={t('capture.retake')}
          icon="camera-outline"
          variant={problem ? 'primary' : 'outline'}
          locksTaps
          onPress={props.onRetake}
        />
      }
      second={
        <Button
          label={props.confirmLabel}
          variant={problem ? 'outline' : 'primary'}
          disabled={!depth}
          locksTaps
          onPress={() => marks && coin && props.onConfirm({ photo, marks }, coin)}
        />
      }
    />
  );

  return (
    <Screen header={props.header} footer={buttons}>
      <TwoColumns
        first={
          <SquareFrame>
            {(side) => (
              <CoinEditor photo={photo} side={side} initialMarks={marks} onChange={setMarks} />
            )}
          </SquareFrame>
        }
        second={
          <>
            {problem ? (
              <Notice tone="attention" {...describeError(t, problem)} />
            ) : (
              <>
                {!isShort && hint}
                <Card aria-live="polite">
                  {zone && (
                    <AppText variant="smallStrong">{t(`measure.grooveSteps.${zone}`)}</AppText>
                  )}
                  <DepthResult
                    depthMm={depth?.depthMm ?? null}
                    marginMm={depth?.marginMm}
                    alertThresholdMm={props.alertThresholdMm}
                  />
                </Card>
                {isShort && hint}
              </>
            )}
            {props.coinField}
          </>
        }
      />
    </Screen>
  );
}
