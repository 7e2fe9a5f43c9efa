import { deviceHealth } from './deviceHealth';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unnecessary: 2 },
  AuthorizationStatus: { sharingAuthorized: 2 },
  isHealthDataAvailable: () => true,
  getRequestStatusForAuthorization: async () => 2,
  authorizationStatusFor: (identifier: string) => (identifier.endsWith('DietaryWater') ? 2 : 1),
  queryStatisticsCollectionForQuantity: jest.fn(),
  saveQuantitySample: jest.fn(async () => ({})),
  deleteObjects: jest.fn(),
}));

const healthKit = jest.requireMock('@kingstinct/react-native-healthkit');
const SAMPLE = { kind: 'water', id: 'water/2027-01-07/1', version: 7, value: 250, measuredAt: 1000 } as const;

it('counts the energy of a phone and a watch once, by taking the merged statistic', async () => {
  const day = { startDate: new Date('2027-01-07T00:00'), sources: [{ name: 'Phone' }, { name: 'Watch' }] };
  healthKit.queryStatisticsCollectionForQuantity
    .mockResolvedValueOnce([{ ...day, sumQuantity: { unit: 'count', quantity: 6420 } }])
    .mockResolvedValueOnce([{ ...day, sumQuantity: { unit: 'kcal', quantity: 280.4 } }]);

  expect(await deviceHealth.readActivity('2027-01-06', '2027-01-07')).toEqual({
    '2027-01-07': { steps: 6420, activeKcal: 280 },
  });
});

it('reports which kinds the user allowed it to write', async () => {
  expect(await deviceHealth.getAccess()).toEqual({ status: 'granted', writableKinds: ['water'] });
});

it('saves a sample under its sync identifier and version', async () => {
  await deviceHealth.saveSample(SAMPLE);

  expect(healthKit.saveQuantitySample).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierDietaryWater',
    'mL',
    250,
    new Date(1000),
    new Date(1000),
    expect.objectContaining({ HKMetadataKeySyncIdentifier: SAMPLE.id, HKMetadataKeySyncVersion: 7 }),
  );
});

it('deletes a sample by its sync identifier', async () => {
  await deviceHealth.deleteSample(SAMPLE);

  expect(healthKit.deleteObjects).toHaveBeenCalledWith('HKQuantityTypeIdentifierDietaryWater', {
    metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: SAMPLE.id },
  });
});
