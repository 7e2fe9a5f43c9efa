import { ISO_WEEKDAYS, movePlanDay, putPlanDay } from '@dayring/core/workouts/planDay';
import { MAX_NAME_LENGTH, type Routine } from '@dayring/core/workouts/routine';
import { useNavigation } from '@react-navigation/native';
import { without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '../../../hooks/diary/useSave';
import { useWeekPlan } from '../../../hooks/workouts/useWorkouts';
import { IconButton } from '../../ui/IconButton';
import { type MenuItem, MenuSheet } from '../MenuSheet';
import { TextSheet } from '../TextSheet';
import { WeekdaySheet } from './WeekdaySheet';

export function PlanDayMenu({ weekday, routine }: { weekday: number; routine: Routine }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const plan = useWeekPlan();
  const save = useSave();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function moveDay(targetWeekday: number): Promise<void> {
    if (await save(movePlanDay(plan, weekday, targetWeekday), { undoMessage: t('plan.moved') }))
      navigation.goBack();
  }

  const items: MenuItem[] = [
    { icon: 'calendar-outline', title: t('plan.move'), onPress: () => setOpenSheet('move') },
    { icon: 'create-outline', title: t('plan.rename'), onPress: () => setOpenSheet('rename') },
    {
      icon: 'moon-outline',
      title: t('plan.clear'),
      isDestructive: true,
      onPress: () => save([putPlanDay(weekday, undefined)], { undoMessage: t('plan.cleared') }),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('plan.dayOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <MenuSheet title={t('plan.dayOptions')} items={items} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <WeekdaySheet
          title={t('plan.move')}
          weekdays={without(ISO_WEEKDAYS, weekday)}
          describeConflict={(title) => t('plan.swapsWith', { title })}
          onSelect={moveDay}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <TextSheet
          title={t('plan.rename')}
          label={t('routine.name')}
          placeholder={t(`focus.${routine.focus}`)}
          maxLength={MAX_NAME_LENGTH}
          initialText={routine.name}
          onSave={(name) => save([putPlanDay(weekday, { ...routine, name })])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
