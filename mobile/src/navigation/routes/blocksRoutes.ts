import { CalendarsScreen } from '../../screens/blocks/CalendarsScreen';
import { DayScreen } from '../../screens/blocks/DayScreen';

export const blocksRoutes = {
  Day: { screen: DayScreen, linking: 'day' },
  Calendars: CalendarsScreen,
};
