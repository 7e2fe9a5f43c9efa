import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { createDeviceBilling } from './deviceBilling';
import { billingModule } from '../../../modules/billing/billingModule';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('../../../modules/billing/billingModule', () => ({
  billingModule: { getProductAsync: jest.fn(), getReceiptAsync: jest.fn() },
}));

const PRODUCT = { title: 'Dayring Pro', displayPrice: '399 ₽', term: 'P1M' };

const billing = createDeviceBilling({ termsOfUse: '', privacyPolicy: '' });

beforeEach(() => {
  jest.mocked(getItemAsync).mockResolvedValue('1000');
  jest.mocked(billingModule.getReceiptAsync).mockResolvedValue(null);
});

it("reads the plan from the store's product", async () => {
  jest.mocked(billingModule.getProductAsync).mockResolvedValue({ ...PRODUCT, freePeriod: 'P1W' });

  expect(await billing.getPlan()).toEqual({
    ...PRODUCT,
    term: { unit: 'month', count: 1 },
    freePeriod: { unit: 'day', count: 7 },
  });
});

it('offers no free period to a store account that has had one', async () => {
  jest.mocked(billingModule.getProductAsync).mockResolvedValue(PRODUCT);

  expect((await billing.getPlan()).freePeriod).toBeNull();
});

it('stores the trial start at the first launch', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);

  const { trialStart } = await billing.getEntitlement();

  expect(setItemAsync).toHaveBeenCalledWith('dayring.trialStart', String(trialStart), expect.anything());
});

it("labels the receipt with the platform's store", async () => {
  jest.mocked(billingModule.getReceiptAsync).mockResolvedValue('token');

  const { receipt } = await billing.getEntitlement();

  expect(receipt).toEqual({
    store: Platform.select({ ios: 'appStore', android: 'playStore' }),
    token: 'token',
  });
});

it('keeps the trial on a phone whose store is unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(billingModule.getReceiptAsync).mockRejectedValue(new Error('responseCode 3'));

  expect(await billing.getEntitlement()).toEqual({ trialStart: 1000, receipt: null });
});
