import { issueCodeContract, verifyCodeContract } from '@dayring/core/account/accountContracts';
import type { Recipient } from '@dayring/core/account/credentials';
import { useTranslation } from 'react-i18next';

import { type AccountAction, useAccountAction, useSignInAction } from './useAccountAction';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../app/showToast';
import { useLocale } from '../app/useLocale';

export function useCodeRequest(onSent: (recipient: Recipient) => void): AccountAction<Recipient> {
  const { api } = useServices();
  const locale = useLocale();
  return useAccountAction(async (recipient: Recipient) => {
    await api.call(issueCodeContract, { recipient, locale });
    onSent(recipient);
  });
}

export function useCodeSignIn(recipient: Recipient): AccountAction<string> {
  const { t } = useTranslation('account');
  const { api, auth } = useServices();
  return useSignInAction(async (code: string) => {
    const { customToken, wasPasswordRevoked } = await api.call(verifyCodeContract, { recipient, code });
    await auth.signInWithCustomToken(customToken);
    if (wasPasswordRevoked) showToast({ message: t('code.passwordRevoked') });
  });
}
