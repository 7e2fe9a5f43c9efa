import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the action that replaces a photo screen with the food search. */
export function useSearchInstead(): { label: string; onPress: () => void } {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  return {
    label: t('searchInstead'),
    onPress: () => navigation.dispatch(StackActions.replace('FoodSearch')),
  };
}
