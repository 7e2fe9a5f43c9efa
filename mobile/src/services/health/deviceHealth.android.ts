import { type DailyTotals, joinDailyTotals } from '@dayring/core/health/activity';
import { type HealthSample, SAMPLE_KINDS } from '@dayring/core/health/healthSample';
import { addDays, getTimestamp, type LocalDate } from '@dayring/core/time/localDate';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  type AggregateResult,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { Health } from './health';

const STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const CM_PER_METER = 100;
/** A hydration record is an interval, which must not be empty. */
const DRINK_DURATION_MS = 1;

const RECORD_TYPES = { weight: 'Weight', height: 'Height', water: 'Hydration' } as const;

const PERMISSIONS: Permission[] = [
  { accessType: 'read', recordType: 'Steps' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
  ...SAMPLE_KINDS.map((kind): Permission => ({ accessType: 'write', recordType: RECORD_TYPES[kind] })),
];

export const deviceHealth: Health = {
  platform: 'healthConnect',

  async getAccess() {
    if (!(await initializeClient())) return { status: 'unavailable', writableKinds: [] };

    const readableTypes = await listGrantedTypes('read');
    const writableTypes = await listGrantedTypes('write');
    // Health Connect does not tell a refusal from a request that was never made.
    return {
      status: readableTypes.length + writableTypes.length > 0 ? 'granted' : 'denied',
      writableKinds: SAMPLE_KINDS.filter((kind) => writableTypes.includes(RECORD_TYPES[kind])),
    };
  },

  async requestAccess() {
    if (await initializeClient()) await requestPermission(PERMISSIONS);
  },

  async openSettings() {
    if (await initializeClient()) openHealthConnectSettings();
    else await Linking.openURL(STORE_URL);
  },

  readActivity: async (startDate, endDate) =>
    joinDailyTotals(
      await aggregateDailyTotals('Steps', startDate, endDate, (result) => result.COUNT_TOTAL),
      await aggregateDailyTotals(
        'ActiveCaloriesBurned',
        startDate,
        endDate,
        (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
      ),
    ),

  async saveSample(sample) {
    await insertRecords([createRecord(sample)]);
  },

  deleteSample: ({ kind, id }) => deleteRecordsByUuids(RECORD_TYPES[kind], [], [id]),
};

/** Resolves to false when Health Connect is not installed or needs an update. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function listGrantedTypes(accessType: Permission['accessType']): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter((permission) => permission.accessType === accessType)
    .map(({ recordType }) => recordType);
}

async function aggregateDailyTotals<Type extends 'Steps' | 'ActiveCaloriesBurned'>(
  recordType: Type,
  startDate: LocalDate,
  endDate: LocalDate,
  getTotal: (result: AggregateResult<Type>) => number,
): Promise<DailyTotals> {
  if (!(await listGrantedTypes('read')).includes(recordType)) return {};

  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(getTimestamp(startDate, 0)).toISOString(),
      endTime: new Date(getTimestamp(addDays(endDate, 1), 0)).toISOString(),
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A group's `startTime` is a local date and time without an offset, as in "2027-01-07T00:00".
  return Object.fromEntries(days.map(({ startTime, result }) => [startTime.slice(0, 10), getTotal(result)]));
}

function createRecord({ kind, id, version, value, measuredAt }: HealthSample): HealthConnectRecord {
  const time = new Date(measuredAt).toISOString();
  const metadata = {
    clientRecordId: id,
    clientRecordVersion: version,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };

  switch (kind) {
    case 'weight':
      return { recordType: 'Weight', time, weight: { value, unit: 'kilograms' }, metadata };
    case 'height':
      return {
        recordType: 'Height',
        time,
        height: { value: value / CM_PER_METER, unit: 'meters' },
        metadata,
      };
    case 'water':
      return {
        recordType: 'Hydration',
        startTime: time,
        endTime: new Date(measuredAt + DRINK_DURATION_MS).toISOString(),
        volume: { value, unit: 'milliliters' },
        metadata,
      };
  }
}
