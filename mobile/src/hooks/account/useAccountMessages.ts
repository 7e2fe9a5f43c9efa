import {
  CODE_LENGTH,
  type CredentialIssue,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@dayring/core/account/credentials';
import { ApiError } from '@dayring/core/api/apiError';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { useTranslation } from 'react-i18next';

import { account } from '../../locales/en/account';
import { AuthError } from '../../services/auth/authError';

/** Returns a function that words an issue of one of the credential schemas. */
export function useIssueMessage(): (issue: string | undefined) => string | null {
  const { t } = useTranslation('account');
  const limits = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH, length: CODE_LENGTH };
  return (issue) => (issue === undefined ? null : t(`issues.${issue as CredentialIssue}`, limits));
}

/** Words a failed account request for the user. */
export function useFailureMessage(error: Error | null): string | null {
  const { t } = useTranslation('account');
  if (error === null) return null;
  if (error instanceof AuthError && isKnownFailure(error.reason)) return t(`failures.${error.reason}`);
  if (!(error instanceof ApiError)) return t('failures.unknown');

  if (error.code === 'rateLimited' || error.code === 'quotaExceeded') {
    const waitMs = error.retryAfterMs ?? MS_PER_MINUTE;
    return waitMs > MS_PER_HOUR
      ? t('waitHours', { count: Math.ceil(waitMs / MS_PER_HOUR) })
      : t('waitMinutes', { count: Math.ceil(waitMs / MS_PER_MINUTE) });
  }
  const failure = error.refusal ?? error.code;
  return t(`failures.${isKnownFailure(failure) ? failure : 'unknown'}`);
}

function isKnownFailure(name: string): name is keyof typeof account.failures {
  return name in account.failures;
}
