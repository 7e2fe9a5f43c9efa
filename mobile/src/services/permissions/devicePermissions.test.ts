import { devicePermissions } from './devicePermissions';
import { exactAlarmsModule } from '../../../modules/exact-alarms/exactAlarmsModule';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('../../../modules/exact-alarms/exactAlarmsModule', () => ({
  exactAlarmsModule: { isAllowed: () => false, openSettingsAsync: jest.fn() },
}));

it('reports exact alarms that are switched off as denied', async () => {
  expect(await devicePermissions.getStatus('exactAlarms')).toBe('denied');
});

it('requests exact alarms by opening their page of the settings', async () => {
  await devicePermissions.request('exactAlarms');

  expect(exactAlarmsModule!.openSettingsAsync).toHaveBeenCalledTimes(1);
});
