import type { EventBlock } from '@dayring/core/blocks/calendarEvent';
import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { getMinuteOfDay, type LocalDate } from '@dayring/core/time/localDate';
import { sortBy } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NowLine, TimelineRow } from './TimelineRow';
import { BLOCK_ART } from '../../constants/blockArt';
import { spacing } from '../../constants/tokens';
import { useClockValue, useToday } from '../../hooks/app/useClock';
import { useBlockActions } from '../../hooks/blocks/useBlockActions';
import { useDayEvents } from '../../hooks/blocks/useCalendars';
import { useDayBlocks } from '../../hooks/blocks/useDayBlocks';
import { useDescribeBlock } from '../../hooks/blocks/useDescribeBlock';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';

interface TimelineProps {
  date: LocalDate;
  onPressBlock: (block: DayBlock) => void;
}

/** A day's blocks and calendar events in time order. */
export function Timeline({ date, onPressBlock }: TimelineProps): ReactNode {
  const { t } = useTranslation(['blocks', 'common']);
  const today = useToday();
  const blocks = useDayBlocks(date);
  const { events, hasFailed, retry } = useDayEvents(date);
  const describeBlock = useDescribeBlock(date);
  const { toggleCheck } = useBlockActions(date);

  const rows = sortBy([...events, ...(blocks ?? [])], ['minuteOfDay']);
  const nextRowIndex = useClockValue((now) =>
    rows.findIndex(({ minuteOfDay }) => minuteOfDay > getMinuteOfDay(now)),
  );
  const canCheck = date <= today;

  function pressRow(block: DayBlock | EventBlock): unknown {
    if (block.kind !== 'calendar') return onPressBlock(block);
    return canCheck && toggleCheck(block);
  }

  if (blocks === undefined) return <SkeletonList rowCount={5} />;
  return (
    <>
      {rows.length === 0 ? (
        <Notice art={BLOCK_ART.custom} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <Card style={styles.card}>
          {rows.map((block, index) => (
            <Fragment key={block.id}>
              {date === today && index > 0 && index === nextRowIndex && <NowLine />}
              <TimelineRow
                block={block}
                {...describeBlock(block)}
                isFirst={index === 0}
                isLast={index === rows.length - 1}
                onPress={() => pressRow(block)}
                onToggle={canCheck ? () => toggleCheck(block) : undefined}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {hasFailed && (
        <Notice
          art={BLOCK_ART.calendar}
          title={t('calendars.failedTitle')}
          message={t('calendars.failedMessage')}
          secondaryAction={{ label: t('common:retry'), onPress: retry }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
