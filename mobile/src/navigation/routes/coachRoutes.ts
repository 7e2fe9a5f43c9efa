import { CoachMemoryScreen } from '../../screens/coach/CoachMemoryScreen';
import { CoachScreen } from '../../screens/coach/CoachScreen';

export const coachRoutes = {
  Coach: { screen: CoachScreen, linking: 'coach' },
  CoachMemory: CoachMemoryScreen,
};
