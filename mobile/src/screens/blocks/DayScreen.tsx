import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockProgressCard } from '../../components/blocks/BlockProgressCard';
import { BlockSheet } from '../../components/blocks/BlockSheet';
import { Timeline } from '../../components/blocks/Timeline';
import { DateSwitcher } from '../../components/diary/DateSwitcher';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { BLOCK_ART } from '../../constants/blockArt';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useSelectedCalendarIds } from '../../hooks/blocks/useCalendars';
import { useDayBlocks } from '../../hooks/blocks/useDayBlocks';

export function DayScreen(): ReactNode {
  const { t } = useTranslation('blocks');
  const navigation = useNavigation();
  const { date, selectDate } = useSelectedDate();
  const plannedBlocks = useDayBlocks(date)?.filter(({ isPlanned }) => isPlanned) ?? [];
  const hasCalendars = useSelectedCalendarIds().length > 0;
  const [editedBlock, setEditedBlock] = useState<DayBlock | 'new' | null>(null);
  const openCalendars = (): void => navigation.navigate('Calendars');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <IconButton icon="calendar-outline" label={t('calendars.title')} onPress={openCalendars} />
          }
        />
      }
      footer={<Button icon="add" label={t('add')} onPress={() => setEditedBlock('new')} />}
    >
      <DateSwitcher date={date} onChange={selectDate} />
      <BlockProgressCard plannedBlocks={plannedBlocks} />
      <Timeline date={date} onPressBlock={setEditedBlock} />
      {!hasCalendars && (
        <ListGroup>
          <ListRow
            art={BLOCK_ART.calendar}
            title={t('calendars.offer')}
            subtitle={t('calendars.offerMessage')}
            onPress={openCalendars}
          />
        </ListGroup>
      )}
      {editedBlock !== null && (
        <BlockSheet
          date={date}
          block={editedBlock === 'new' ? null : editedBlock}
          plannedBlocks={plannedBlocks}
          onClose={() => setEditedBlock(null)}
        />
      )}
    </Screen>
  );
}
