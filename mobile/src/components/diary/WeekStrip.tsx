import { addDays, listWeekDates } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayRing, WEEK_WIDTH_STYLE } from './DayRing';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { Column, Row } from '../ui/Stack';

const SWIPE_DISTANCE = 24;

/** The selected day's week. A swipe moves to the next or the previous one. */
export function WeekStrip(): ReactNode {
  const { date: selectedDate, selectDate } = useSelectedDate();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => selectDate(addDays(selectedDate, translationX < 0 ? 7 : -7)));

  return (
    <GestureDetector gesture={swipeGesture}>
      <Row collapsable={false} style={WEEK_WIDTH_STYLE}>
        {listWeekDates(selectedDate).map((date) => (
          <Column key={date} grow>
            <DayRing date={date} hasWeekday isSelected={date === selectedDate} onSelect={selectDate} />
          </Column>
        ))}
      </Row>
    </GestureDetector>
  );
}
