import { WorkoutsScreen } from '../screens/workouts/WorkoutsScreen';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/navigation/TabBar';
import { FoodScreen } from '../screens/food/FoodScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { AboutMeScreen } from '../screens/profile/AboutMeScreen';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: 'home' },
    Food: { screen: FoodScreen, linking: 'food' },
    Workouts: { screen: WorkoutsScreen, linking: 'workouts' },
    Me: { screen: AboutMeScreen, linking: 'me' },
  },
});
