import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/navigation/TabBar';
import { ArenaScreen } from '../screens/arena/ArenaScreen';
import { FoodScreen } from '../screens/food/FoodScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { AboutMeScreen } from '../screens/profile/AboutMeScreen';
import { WorkoutsScreen } from '../screens/workouts/WorkoutsScreen';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: 'home' },
    Food: { screen: FoodScreen, linking: 'food' },
    Workouts: { screen: WorkoutsScreen, linking: 'workouts' },
    Arena: { screen: ArenaScreen, linking: 'arena' },
    Me: { screen: AboutMeScreen, linking: 'me' },
  },
});
