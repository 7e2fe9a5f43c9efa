import { MACRO_NAMES } from '@dayring/core/food/nutrients';
import { summarizeWeek, type WeekNutrition } from '@dayring/core/progress/weekNutrition';
import { addDays, getWeekStart, listDates } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalorieBars } from './CalorieBars';
import { MACRO_APPEARANCE } from '../../constants/macros';
import { radius } from '../../constants/tokens';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useDaySummaries } from '../../hooks/diary/useDaySummaries';
import { useProfile } from '../../hooks/profile/useProfile';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function WeekNutritionCard(): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const { targets } = useProfile();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const startDate = addDays(getWeekStart(today), 7 * weekOffset);
  const endDate = addDays(startDate, 6);
  const week = useLastDefined(
    useDaySummaries(startDate, endDate, (summaries) =>
      summarizeWeek({ dates: listDates(startDate, endDate), summaries, currentTargets: targets, today }),
    ),
  );

  return (
    <Card gap="md">
      <Row gap="xs">
        <Column grow>
          <Text role="heading" variant="cardTitle">
            {t('week.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          variant="fill"
          label={t('week.previous')}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="fill"
          label={t('week.next')}
          disabled={weekOffset === 0}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </Row>
      {week ? <WeekFigures {...week} /> : <Skeleton height={240} borderRadius={radius.field} />}
    </Card>
  );
}

function WeekFigures({ days, average }: WeekNutrition): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const { formatKcal, formatGrams, formatNumber } = useFormat();
  if (average === null)
    return (
      <>
        <Text variant="caption" color="textSecondary">
          {t('week.empty')}
        </Text>
        <CalorieBars days={days} />
      </>
    );

  const { eaten, targets, dayCount } = average;
  return (
    <>
      <Column accessible>
        <Text variant="heading">{formatKcal(eaten.kcal)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('week.average', { count: dayCount, target: formatKcal(targets.kcal) })}
        </Text>
      </Column>
      <CalorieBars days={days} />
      <Row gap="md" align="flex-start">
        {MACRO_NAMES.map((name) => (
          <Column key={name} grow gap="xs">
            <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
              {t(`common:nutrients.${name}`)}
            </Text>
            <ProgressBar
              progress={eaten[name] / Math.max(targets[name], 1)}
              color={MACRO_APPEARANCE[name].color}
              label={t(`common:nutrients.${name}`)}
            />
            <Text variant="captionStrong">
              {formatNumber(eaten[name])}
              <Text variant="caption" color="textSecondary">{` /\u00A0${formatGrams(targets[name])}`}</Text>
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}
