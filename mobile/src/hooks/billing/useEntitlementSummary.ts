import { getRemainingTime, isRenewalDue, resolveEntitlement } from '@dayring/core/billing/entitlement';
import { getLocalDate } from '@dayring/core/time/localDate';
import { useTranslation } from 'react-i18next';

import { useBillingStatus } from './useBillingStatus';
import { useClockValue } from '../app/useClock';
import { useFormat } from '../app/useFormat';

/** Returns one line about the user's access, such as the trial's remaining time. Empty while loading. */
export function useEntitlementSummary(): string {
  const { t } = useTranslation('billing');
  const { formatDate } = useFormat();
  const status = useBillingStatus();

  return useClockValue((now) => {
    if (status === null) return '';
    const { state, expiresAt } = resolveEntitlement(status, now);
    if (state === 'trial') {
      const { unit, count } = getRemainingTime(expiresAt, now);
      return t(`summary.trial.${unit}`, { count });
    }
    if (status.subscription === null) return t('summary.trialEnded');
    if (isRenewalDue(status, now)) return t('summary.renewalDue');
    if (state === 'expired') return t('summary.subscriptionEnded');

    const date = formatDate(getLocalDate(expiresAt), 'full');
    if (!status.subscription.willRenew) return t('summary.ends', { date });
    return t(state === 'promo' ? 'summary.freeUntil' : 'summary.renews', { date });
  });
}
