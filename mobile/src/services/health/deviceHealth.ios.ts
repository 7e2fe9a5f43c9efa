import { type DailyTotals, joinDailyTotals } from '@dayring/core/health/activity';
import { SAMPLE_KINDS } from '@dayring/core/health/healthSample';
import { addDays, getLocalDate, getTimestamp, type LocalDate } from '@dayring/core/time/localDate';
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { Health } from './health';

const STEPS = { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' } as const;
const ACTIVE_ENERGY = { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' } as const;

const SAMPLE_TYPES = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  height: { identifier: 'HKQuantityTypeIdentifierHeight', unit: 'cm' },
  water: { identifier: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL' },
} as const;

// Unlike most metadata keys, these two keep "MetadataKey" in their raw values, as Apple Health's XML
// exports show. The library passes keys through unchanged, though its generated types shorten them.
const SYNC_ID_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

const REQUESTED_TYPES = {
  toRead: [STEPS.identifier, ACTIVE_ENERGY.identifier],
  toShare: SAMPLE_KINDS.map((kind) => SAMPLE_TYPES[kind].identifier),
};

export const deviceHealth: Health = {
  platform: 'healthKit',

  async getAccess() {
    if (!isHealthDataAvailable()) return { status: 'unavailable', writableKinds: [] };

    const requestStatus = await getRequestStatusForAuthorization(REQUESTED_TYPES);
    // HealthKit never discloses that reading was denied: its queries just return nothing.
    return {
      status: requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined',
      writableKinds: SAMPLE_KINDS.filter(
        (kind) =>
          authorizationStatusFor(SAMPLE_TYPES[kind].identifier) === AuthorizationStatus.sharingAuthorized,
      ),
    };
  },

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(REQUESTED_TYPES);
  },

  openSettings: () => Linking.openURL('x-apple-health://'),

  readActivity: async (startDate, endDate) =>
    joinDailyTotals(
      await queryDailyTotals(STEPS, startDate, endDate),
      await queryDailyTotals(ACTIVE_ENERGY, startDate, endDate),
    ),

  async saveSample({ kind, id, version, value, measuredAt }) {
    const { identifier, unit } = SAMPLE_TYPES[kind];
    const time = new Date(measuredAt);
    const metadata = { [SYNC_ID_KEY]: id, [SYNC_VERSION_KEY]: version, HKWasUserEntered: true };
    const savedSample = await saveQuantitySample(identifier, unit, value, time, time, metadata);
    if (savedSample === undefined) throw new Error(`HealthKit did not save the sample "${id}"`);
  },

  async deleteSample({ kind, id }) {
    await deleteObjects(SAMPLE_TYPES[kind].identifier, {
      metadata: { withMetadataKey: SYNC_ID_KEY, value: id },
    });
  },
};

async function queryDailyTotals(
  { identifier, unit }: typeof STEPS | typeof ACTIVE_ENERGY,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotals> {
  const start = new Date(getTimestamp(startDate, 0));
  const end = new Date(getTimestamp(addDays(endDate, 1), 0));
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    start,
    { day: 1 },
    {
      unit,
      filter: { date: { startDate: start, endDate: end } },
    },
  );

  const totals: DailyTotals = {};
  for (const day of days) {
    if (day.startDate && day.sumQuantity)
      totals[getLocalDate(day.startDate.getTime())] = day.sumQuantity.quantity;
  }
  return totals;
}
