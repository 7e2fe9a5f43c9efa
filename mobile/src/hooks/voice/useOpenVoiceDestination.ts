import type { ScreenName } from '@dayring/core/voice/voiceCommand';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { VoiceDestination } from '../../stores/voice/commandResult';
import { useRequirePro } from '../billing/useProAccess';

export function useOpenVoiceDestination(): (destination: VoiceDestination) => void {
  const navigation = useNavigation();
  const requirePro = useRequirePro();
  const openTab = (screen: string): void => navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  const screenOpeners: Record<ScreenName, () => unknown> = {
    home: () => openTab('Home'),
    food: () => openTab('Food'),
    workouts: () => openTab('Workouts'),
    arena: () => openTab('Arena'),
    me: () => openTab('Me'),
    coach: () => navigation.navigate('Coach'),
    settings: () => navigation.navigate('Settings'),
    water: () => navigation.navigate('Water'),
    recipes: () => navigation.navigate('Recipes'),
    search: () => navigation.navigate('FoodSearch'),
    barcode: () => navigation.navigate('Barcode'),
    camera: () => requirePro() && navigation.navigate('PlatePhoto'),
    streak: () => navigation.navigate('Streak'),
    wallet: () => navigation.navigate('Wallet'),
    strength: () => navigation.navigate('Strength'),
    day: () => navigation.navigate('Day'),
    steps: () => navigation.navigate('Steps'),
  };

  return (destination) => {
    if (typeof destination === 'string') screenOpeners[destination]();
    else navigation.navigate('Workout', destination);
  };
}
