import {
  DISCIPLINE_DAY_COUNT,
  FULL_STREAK_DAY_COUNT,
  MAX_PROFILE_POINTS,
  PROFILE_SCORE_PARTS,
  type ProfileScore,
  type ProfileScorePart,
} from '@dayring/core/arena/profileScore';
import { KEEP_FULL_PROGRESS_KG } from '@dayring/core/profile/goalWeight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementsRow } from '../../components/arena/achievements/AchievementsRow';
import { ScorePartRow } from '../../components/arena/score/ScorePartBar';
import { TierCard } from '../../components/arena/score/TierCard';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { useFormat } from '../../hooks/app/useFormat';
import { useProfileScore } from '../../hooks/arena/useProfileScore';
import { useProfile } from '../../hooks/profile/useProfile';

export function ProfileScoreScreen(): ReactNode {
  const { t } = useTranslation('arena');
  const score = useProfileScore();
  return (
    <Screen header={<ScreenHeader title={t('score.title')} />}>
      {score ? (
        <>
          <TierCard score={score} />
          <ScoreExplanation score={score} />
          <AchievementsRow />
        </>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

function ScoreExplanation({ score }: { score: ProfileScore }): ReactNode {
  const { t } = useTranslation('arena');
  const { formatMeasure } = useFormat();
  const { goal } = useProfile();
  const captions: Record<ProfileScorePart, string> = {
    goal:
      goal === 'keep'
        ? t('score.keepGoal', { tolerance: formatMeasure('bodyWeight', KEEP_FULL_PROGRESS_KG) })
        : t('score.goal', { percent: Math.floor(100 * score.goalProgress) }),
    streak: t('score.streak', { count: score.streakDayCount, fullCount: FULL_STREAK_DAY_COUNT }),
    discipline: t('score.discipline', {
      completedCount: score.completedDayCount,
      totalCount: DISCIPLINE_DAY_COUNT,
    }),
  };
  return (
    <Card gap="lg">
      {PROFILE_SCORE_PARTS.map((part) => (
        <ScorePartRow
          key={part}
          part={part}
          points={score.points[part]}
          maxPoints={MAX_PROFILE_POINTS[part]}
          caption={captions[part]}
        />
      ))}
    </Card>
  );
}
