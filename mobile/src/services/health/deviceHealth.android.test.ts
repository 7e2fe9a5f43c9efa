import { deviceHealth } from './deviceHealth';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  getSdkStatus: jest.fn(async () => 3),
  initialize: async () => true,
  getGrantedPermissions: async () => [{ accessType: 'read', recordType: 'ActiveCaloriesBurned' }],
  aggregateGroupByPeriod: jest.fn(async () => [
    {
      startTime: '2027-01-07T00:00',
      result: {
        dataOrigins: ['phone', 'watch'],
        ACTIVE_CALORIES_TOTAL: { inKilocalories: 280, inCalories: 280_000 },
      },
    },
  ]),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
}));

const healthConnect = jest.requireMock('react-native-health-connect');
const SAMPLE = { kind: 'height', id: 'height', version: 7, value: 174, measuredAt: 1000 } as const;

it('counts the energy of a phone and a watch once, by taking the aggregate', async () => {
  expect(await deviceHealth.readActivity('2027-01-06', '2027-01-07')).toEqual({
    '2027-01-07': { steps: 0, activeKcal: 280 },
  });
});

it('does not query a type that it may not read', async () => {
  await deviceHealth.readActivity('2027-01-06', '2027-01-07');

  expect(healthConnect.aggregateGroupByPeriod).not.toHaveBeenCalledWith(
    expect.objectContaining({ recordType: 'Steps' }),
  );
});

it('is unavailable while Health Connect needs an update', async () => {
  healthConnect.getSdkStatus.mockResolvedValueOnce(2);

  expect((await deviceHealth.getAccess()).status).toBe('unavailable');
});

it('saves a sample under its client record id and version', async () => {
  await deviceHealth.saveSample(SAMPLE);

  expect(healthConnect.insertRecords.mock.lastCall[0]).toMatchObject([
    {
      recordType: 'Height',
      height: { value: 1.74, unit: 'meters' },
      metadata: { clientRecordId: 'height', clientRecordVersion: 7 },
    },
  ]);
});

it('deletes a sample by its client record id', async () => {
  await deviceHealth.deleteSample({ kind: 'water', id: 'water/2027-01-07/1', version: 8 });

  expect(healthConnect.deleteRecordsByUuids).toHaveBeenCalledWith('Hydration', [], ['water/2027-01-07/1']);
});
