import { getIsoWeekday } from '@dayring/core/time/localDate';
import { countTrainingDays, ISO_WEEKDAYS } from '@dayring/core/workouts/planDay';
import type { Routine } from '@dayring/core/workouts/routine';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useToday } from '../../../hooks/app/useClock';
import { useWeekdayName } from '../../../hooks/workouts/useWeekdayName';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { useWeekPlan } from '../../../hooks/workouts/useWorkouts';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/List';
import { SectionTitle } from '../../ui/SectionTitle';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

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
  const { colors } = useTheme();
  const { formatTitle, describeRoutine } = useWorkoutFormat();
  const getWeekdayName = useWeekdayName('weekdayShort');
  const isToday = getIsoWeekday(useToday()) === weekday;

  return (
    <Touchable onPress={() => navigation.navigate('PlanDay', { weekday })} style={styles.row}>
      <View style={[styles.weekday, { backgroundColor: isToday ? colors.primary : colors.fill }]}>
        <Text variant="captionStrong" color={isToday ? 'onPrimary' : 'text'}>
          {getWeekdayName(weekday)}
        </Text>
      </View>
      <Column grow>
        <Text variant="bodyStrong">{formatTitle(routine)}</Text>
        <Text variant="caption" color="textSecondary">
          {describeRoutine(routine)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  weekday: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
