import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { drainInbox } from '../../stores/widgets/drainInbox';
import { showErrorToast } from '../app/showToast';
import { useAppStateChange } from '../app/useAppStateChange';
import { useCoachDependencies } from '../coach/useCoachDependencies';

/** Applies the actions of Siri and the watch: at the start, on foreground and as each one arrives. */
export function useActionInbox(): void {
  const { t } = useTranslation('widgets');
  const { inbox } = useServices().surfaces;
  const dependencies = useCoachDependencies();
  const navigation = useNavigation();

  function applyActions(): void {
    drainInbox({
      ...dependencies,
      inbox,
      openScreen: (screen) =>
        screen === 'photo' ? navigation.navigate('PlatePhoto') : navigation.navigate('Coach'),
    }).catch(() => showErrorToast(t('inboxFailed')));
  }

  const onItems = useEffectEvent(applyActions);
  useEffect(() => {
    onItems();
    return inbox.subscribe(() => onItems());
  }, [inbox]);
  useAppStateChange((status) => {
    if (status === 'active') applyActions();
  });
}
