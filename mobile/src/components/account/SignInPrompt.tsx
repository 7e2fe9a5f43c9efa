import hourglassArt from '@lobehub/fluent-emoji-3d/assets/231b.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FEATURE_ART } from './featureArt';
import { useAccount } from '../../hooks/account/useAccount';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';

interface SignInPromptProps {
  feature: keyof typeof FEATURE_ART;
  /** A card amid other content, instead of a state that fills the screen. */
  isCompact?: boolean;
}

/** What a feature that needs an account shows while the user is signed out or the session has expired. */
export function SignInPrompt({ feature, isCompact }: SignInPromptProps): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isExpired = useAccount().status === 'expired';
  const textKey = isExpired ? 'expired' : feature;
  const Layout = isCompact ? Notice : StateMessage;

  return (
    <Layout
      art={isExpired ? hourglassArt : FEATURE_ART[feature]}
      title={t(`prompt.${textKey}.title`)}
      message={t(`prompt.${textKey}.message`)}
      action={{
        label: t(isExpired ? 'signInAgain' : 'signIn'),
        onPress: () => navigation.navigate('SignIn', isExpired ? { isReturning: true } : undefined),
      }}
    />
  );
}
