import type { Receipt } from '@dayring/core/billing/billingContracts';
import { parseFreePeriod, parsePeriod, PRO_PRODUCT_ID } from '@dayring/core/billing/plan';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Billing } from './billing';
import { billingModule } from '../../../modules/billing/billingModule';

const TRIAL_START_KEY = 'dayring.trialStart';

export function createDeviceBilling(legalUrls: Billing['legalUrls']): Billing {
  return {
    legalUrls,

    async getPlan() {
      const { title, displayPrice, term, freePeriod } = await billingModule.getProductAsync(PRO_PRODUCT_ID);
      return {
        title,
        displayPrice,
        term: parsePeriod(term),
        freePeriod: freePeriod === undefined ? null : parseFreePeriod(freePeriod),
      };
    },

    purchase: () => billingModule.purchaseAsync(PRO_PRODUCT_ID),

    restore: () => billingModule.restoreAsync(),

    getEntitlement: async () => ({ trialStart: await readOrStartTrial(), receipt: await readReceipt() }),

    subscribe(listener) {
      const subscription = billingModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}

// The iOS keychain outlives a reinstall, so reinstalling does not restart the trial there.
async function readOrStartTrial(): Promise<number> {
  const storedStart = await getItemAsync(TRIAL_START_KEY);
  if (storedStart !== null) return Number(storedStart);

  const trialStart = Date.now();
  await setItemAsync(TRIAL_START_KEY, String(trialStart), { keychainAccessible: AFTER_FIRST_UNLOCK });
  return trialStart;
}

async function readReceipt(): Promise<Receipt | null> {
  try {
    const token = await billingModule.getReceiptAsync(PRO_PRODUCT_ID);
    return token ? { store: Platform.OS === 'ios' ? 'appStore' : 'playStore', token } : null;
  } catch (error) {
    // A phone without Google Play still has its trial, and a subscription that the account holds.
    console.warn('Reading the store receipt failed', error);
    return null;
  }
}
