import { useNavigation } from '@react-navigation/native';

import { useSelectedDate } from '../../context/SelectedDateContext';
import type { Destination } from '../../services/notifications/notifications';
import { useToday } from '../app/useClock';

/** Opens a destination on today's date, whichever day the user was looking at. */
export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useNavigation();
  const { selectDate } = useSelectedDate();
  const today = useToday();

  return (destination) => {
    selectDate(today);
    // A screen that is already open would keep its own state, such as another meal, so it is closed first.
    navigation.navigate(
      'Tabs',
      { screen: destination.screen === 'Workouts' ? 'Workouts' : 'Home' },
      { pop: true },
    );

    if (destination.screen === 'FoodSearch') {
      navigation.navigate('FoodSearch', { slot: destination.slot, query: destination.query });
    } else if (destination.screen === 'Water' || destination.screen === 'Recipes') {
      navigation.navigate(destination.screen);
    }
  };
}
