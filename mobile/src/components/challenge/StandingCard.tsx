import type { WeekId } from '@dayring/core/arena/week';
import { type Standing, summarizeStanding } from '@dayring/core/challenge/standing';
import flagArt from '@lobehub/fluent-emoji-3d/assets/1f3c1.webp';
import antennaArt from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import hourglassArt from '@lobehub/fluent-emoji-3d/assets/231b.webp';
import warningArt from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StandingChart } from './StandingChart';
import { StandingSignInRow } from './StandingSignInRow';
import { useFormat } from '../../hooks/app/useFormat';
import { type StandingFailure, useStanding } from '../../hooks/challenge/useStanding';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const FAILURE_ART: Record<StandingFailure, number> = {
  unsent: antennaArt,
  needsConnection: antennaArt,
  unavailable: warningArt,
  impossibleCount: warningArt,
  weekClosed: hourglassArt,
};

export function StandingCard({ weekId }: { weekId: WeekId }): ReactNode {
  const { t } = useTranslation(['challenge', 'common']);
  const state = useStanding(weekId);

  switch (state.status) {
    case 'signedOut':
      return <StandingSignInRow />;
    case 'loading':
      return <SkeletonList rowCount={2} />;
    case 'failed':
      return (
        <Notice
          art={FAILURE_ART[state.failure]}
          title={t(`standing.failures.${state.failure}.title`)}
          message={t(`standing.failures.${state.failure}.message`)}
          secondaryAction={
            state.failure === 'impossibleCount'
              ? undefined
              : { label: t('common:retry'), onPress: state.retry }
          }
        />
      );
    case 'ready':
      return <LoadedStanding standing={state.standing} />;
  }
}

function LoadedStanding({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation('challenge');
  const { formatNumber } = useFormat();
  const { rank, playerCount, topRepCount, repsToNextRank } = summarizeStanding(standing);
  if (playerCount === 0)
    return <Notice art={flagArt} title={t('standing.empty.title')} message={t('standing.empty.message')} />;

  const total = formatNumber(playerCount);
  const goal =
    repsToNextRank === null ? t('standing.leading') : t('standing.toNextRank', { count: repsToNextRank });
  return (
    <Card gap="md">
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          {t('standing.title')}
        </Text>
        <Text variant="heading">
          {rank === null
            ? t('standing.players', { count: playerCount, total })
            : t('standing.rank', { rank: formatNumber(rank), total })}
        </Text>
      </Column>
      <StandingChart standing={standing} />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {rank === null ? t('standing.notEntered') : goal}
        </Text>
        <Text variant="captionStrong">{t('standing.top', { repCount: topRepCount })}</Text>
      </Row>
    </Card>
  );
}
