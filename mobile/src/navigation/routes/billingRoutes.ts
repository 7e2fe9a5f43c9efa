import { PaywallScreen } from '../../screens/billing/PaywallScreen';

export const billingRoutes = {
  Paywall: {
    screen: PaywallScreen,
    linking: 'pro',
    options: { presentation: 'transparentModal', animation: 'fade' },
  },
} as const;
