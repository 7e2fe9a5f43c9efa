import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow, ListGroup } from '../../components/ui/List';
import { PermissionGate } from '../../components/ui/PermissionGate';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Column, Row } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { BLOCK_ART } from '../../constants/blockArt';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useCalendarList, useSelectedCalendarIds, useToggleCalendar } from '../../hooks/blocks/useCalendars';

export function CalendarsScreen(): ReactNode {
  const { t } = useTranslation('blocks');
  return (
    <Screen header={<ScreenHeader title={t('calendars.title')} />}>
      <PermissionGate
        name="calendar"
        art={BLOCK_ART.calendar}
        title={t('calendars.permissionTitle')}
        message={t('calendars.permissionMessage')}
      >
        <CalendarChoices />
      </PermissionGate>
    </Screen>
  );
}

function CalendarChoices(): ReactNode {
  const { t } = useTranslation(['blocks', 'common']);
  const { data: calendars, isPending, isError, refetch } = useCalendarList();
  const { colors } = useTheme();
  const selectedIds = useSelectedCalendarIds();
  const toggleCalendar = useToggleCalendar();

  if (isPending) return <SkeletonList rowCount={3} />;
  if (isError || calendars.length === 0) {
    return (
      <StateMessage
        art={BLOCK_ART.calendar}
        title={t(isError ? 'calendars.failedTitle' : 'calendars.emptyTitle')}
        message={t(isError ? 'calendars.failedMessage' : 'calendars.emptyMessage')}
        action={{ label: t('common:retry'), onPress: () => refetch() }}
      />
    );
  }

  return (
    <ListGroup footnote={t('calendars.footnote')}>
      {calendars.map(({ id, title, accountName, color }) => (
        <Row key={id} gap="md">
          <View style={[styles.dot, { backgroundColor: color ?? colors.border }]} />
          <Column grow>
            <ChoiceRow
              isMultiple
              title={title}
              subtitle={accountName}
              isSelected={selectedIds.includes(id)}
              onPress={() => toggleCalendar(id)}
            />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.md, height: spacing.md, borderRadius: radius.round },
});
