import { getIsoWeekday } from '@dayring/core/time/localDate';
import { countTrainingDays, ISO_WEEKDAYS } from '@dayring/core/workouts/planDay';
import type { Routine } from '@dayring/core/workouts/routine';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/app/useClock';
import { useWeekdayName } from '../../../hooks/workouts/useWeekdayName';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { useWeekPlan } from '../../../hooks/workouts/useWorkouts';
import { ListGroup } from '../../ui/List';
import { SectionTitle } from '../../ui/SectionTitle';
import { WorkoutRow } from '../WorkoutRow';

export function WeekPlanList(): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const plan = useWeekPlan();
  if (countTrainingDays(plan) === 0) return null;

  return (
    <>
      <SectionTitle
        title={t('plan.title')}
        action={{ label: t('plan.rebuild'), onPress: () => navigation.navigate('PlanSetup') }}
      />
      <ListGroup>
        {ISO_WEEKDAYS.map(
          (weekday) =>
            plan[weekday] && <PlanDayRow key={weekday} weekday={weekday} routine={plan[weekday]} />,
        )}
      </ListGroup>
    </>
  );
}

function PlanDayRow({ weekday, routine }: { weekday: number; routine: Routine }): ReactNode {
  const navigation = useNavigation();
  const { formatTitle, describeRoutine } = useWorkoutFormat();
  const getWeekdayName = useWeekdayName('weekdayShort');
  const isToday = getIsoWeekday(useToday()) === weekday;

  return (
    <WorkoutRow
      day={getWeekdayName(weekday)}
      isToday={isToday}
      title={formatTitle(routine)}
      subtitle={describeRoutine(routine)}
      onPress={() => navigation.navigate('PlanDay', { weekday })}
    />
  );
}
