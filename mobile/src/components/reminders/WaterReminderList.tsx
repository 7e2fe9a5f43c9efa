import { MAX_WATER_REMINDER_COUNT, waterRemindersSetting } from '@dayring/core/reminders/reminderSettings';
import { toMinuteOfDay } from '@dayring/core/time/minuteOfDay';
import { union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimeSheet } from './TimeSheet';
import { BLOCK_ART } from '../../constants/blockArt';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useSetting } from '../../hooks/settings/useSetting';
import { Chip } from '../ui/Chip';
import { ListGroup, SwitchRow } from '../ui/List';
import { Row } from '../ui/Stack';

const SUGGESTED_MINUTE = toMinuteOfDay(14);

export function WaterReminderList(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatTime } = useFormat();
  const [water, saveWater] = useSetting(waterRemindersSetting);
  const [editedMinute, setEditedMinute] = useState<number | 'new' | null>(null);

  function replaceEditedMinute(minuteOfDay: number | null): Promise<boolean> {
    const otherMinutes = water.minutesOfDay.filter((minute) => minute !== editedMinute);
    const minutes = union(otherMinutes, minuteOfDay === null ? [] : [minuteOfDay]);
    return saveWater({ ...water, minutesOfDay: minutes.sort((left, right) => left - right) });
  }

  return (
    <ListGroup title={t('water.title')} footnote={t('water.footnote')}>
      <SwitchRow
        art={BLOCK_ART.water}
        title={t('water.switch')}
        isOn={water.isOn}
        onChange={(isOn) => saveWater({ ...water, isOn })}
      />
      {water.isOn && (
        <Row wrap style={styles.times}>
          {water.minutesOfDay.map((minute) => (
            <Chip key={minute} label={formatTime(minute)} onPress={() => setEditedMinute(minute)} />
          ))}
          {water.minutesOfDay.length < MAX_WATER_REMINDER_COUNT && (
            <Chip label={t('water.add')} trailingIcon="add" onPress={() => setEditedMinute('new')} />
          )}
        </Row>
      )}
      {editedMinute !== null && (
        <TimeSheet
          title={t('water.title')}
          initialMinuteOfDay={editedMinute === 'new' ? SUGGESTED_MINUTE : editedMinute}
          removeLabel={editedMinute === 'new' ? undefined : t('common:delete')}
          onSave={replaceEditedMinute}
          onClose={() => setEditedMinute(null)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  times: { columnGap: spacing.sm, paddingBottom: spacing.sm },
});
