import { MEAL_SLOTS, type MealSlot } from '@dayring/core/diary/mealSlot';
import { mealRemindersSetting } from '@dayring/core/reminders/reminderSettings';
import { toMinuteOfDay } from '@dayring/core/time/minuteOfDay';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeSheet } from './TimeSheet';
import { BLOCK_ART } from '../../constants/blockArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useSetting } from '../../hooks/settings/useSetting';
import { ListGroup, ListRow } from '../ui/List';

const SUGGESTED_SNACK_MINUTE = toMinuteOfDay(16);

export function MealReminderList(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatTime } = useFormat();
  const [meals, saveMeals] = useSetting(mealRemindersSetting);
  const [editedSlot, setEditedSlot] = useState<MealSlot | null>(null);

  return (
    <ListGroup title={t('meals.title')} footnote={t('meals.footnote')}>
      {MEAL_SLOTS.map((slot) => (
        <ListRow
          key={slot}
          art={BLOCK_ART[slot]}
          title={t(`common:slots.${slot}`)}
          value={meals[slot] === null ? t('off') : formatTime(meals[slot])}
          onPress={() => setEditedSlot(slot)}
        />
      ))}
      {editedSlot !== null && (
        <TimeSheet
          title={t(`common:slots.${editedSlot}`)}
          initialMinuteOfDay={
            meals[editedSlot] ?? mealRemindersSetting.defaultValue[editedSlot] ?? SUGGESTED_SNACK_MINUTE
          }
          removeLabel={meals[editedSlot] === null ? undefined : t('meals.turnOff')}
          onSave={(minuteOfDay) => saveMeals({ ...meals, [editedSlot]: minuteOfDay })}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </ListGroup>
  );
}
