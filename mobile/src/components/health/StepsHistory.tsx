import { ACTIVITY_HISTORY_DAY_COUNT, calculateAverageActivity } from '@dayring/core/health/activity';
import { addDays, listDates } from '@dayring/core/time/localDate';
import shoeArt from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepsChartCard } from './StepsChartCard';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useActivityHistory } from '../../hooks/health/useActivity';
import { usePlatformName } from '../../hooks/health/useHealthSync';
import { Card } from '../ui/Card';
import { ListGroup, ListRow } from '../ui/List';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SkeletonList } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

const WEEK_DAY_COUNT = 7;

export function StepsHistory(): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const { formatDay, formatKcal, formatNumber } = useFormat();
  const { health } = useServices();
  const platform = usePlatformName();
  const today = useToday();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const startDate = addDays(today, 1 - dayCount);
  const history = useLastDefined(useActivityHistory(startDate, today));
  if (history === undefined) return <SkeletonList />;

  const latestDaysFirst = Object.entries(history).reverse();
  const average = calculateAverageActivity(history, today);

  return (
    <>
      <SegmentedControl
        label={t('period')}
        options={[WEEK_DAY_COUNT, ACTIVITY_HISTORY_DAY_COUNT].map((count) => ({
          value: count,
          label: t('common:dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {latestDaysFirst.length === 0 ? (
        <StateMessage
          art={shoeArt}
          title={t('empty.title')}
          message={t('empty.message', { platform })}
          action={{ label: t('settings.manage'), onPress: health.openSettings }}
        />
      ) : (
        <>
          <StepsChartCard dates={listDates(startDate, today)} history={history} />
          {average && (
            <Row gap="sm" align="stretch">
              <AverageCard value={formatNumber(average.steps)} caption={t('averageSteps')} />
              <AverageCard value={formatNumber(average.activeKcal)} caption={t('averageEnergy')} />
            </Row>
          )}
          <ListGroup title={t('history')}>
            {latestDaysFirst.map(([date, { steps, activeKcal }]) => (
              <ListRow
                key={date}
                title={formatDay(date, today)}
                subtitle={formatKcal(activeKcal)}
                trailing={
                  <Text variant="bodyStrong" isTabular>
                    {formatNumber(steps)}
                  </Text>
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function AverageCard({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <Card style={styles.average}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { flex: 1 },
});
