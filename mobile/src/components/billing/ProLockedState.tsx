import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PRO_FEATURE_ART, type ProFeature } from './proFeatures';
import type { Action } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';

interface ProLockedStateProps {
  feature: ProFeature;
  /** A card amid other content, in place of a state that fills the screen. */
  isCompact?: boolean;
  /** The free way to do the same, such as search. */
  secondaryAction?: Action;
}

export function ProLockedState({ feature, isCompact, secondaryAction }: ProLockedStateProps): ReactNode {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const Message = isCompact ? Notice : StateMessage;
  return (
    <Message
      art={PRO_FEATURE_ART[feature]}
      title={t(`features.${feature}.locked`)}
      message={t(`features.${feature}.description`)}
      action={{ label: t('seePro'), onPress: () => navigation.navigate('Paywall') }}
      secondaryAction={secondaryAction}
    />
  );
}
