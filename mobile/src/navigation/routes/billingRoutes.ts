import { PaywallScreen } from '../../screens/billing/PaywallScreen';

export const billingRoutes = {
  Paywall: {
    screen: PaywallScreen,
    linking: 'pro',
    // A contained modal stays inside the app's root view, under its toasts.
    options: { presentation: 'containedTransparentModal', animation: 'fade' },
  },
} as const;
