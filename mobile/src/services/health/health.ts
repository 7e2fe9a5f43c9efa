import type { ActivityHistory } from '@dayring/core/health/activity';
import type { HealthSample, SampleKey, SampleKind } from '@dayring/core/health/healthSample';
import type { LocalDate } from '@dayring/core/time/localDate';

export const HEALTH_STATUSES = ['unavailable', 'undetermined', 'denied', 'granted'] as const;
export type HealthStatus = (typeof HEALTH_STATUSES)[number];

export interface HealthAccess {
  /** "granted" also covers partial access. */
  status: HealthStatus;
  writableKinds: SampleKind[];
}

/** HealthKit or Health Connect. */
export interface Health {
  platform: 'healthKit' | 'healthConnect';
  getAccess(): Promise<HealthAccess>;
  /** Shows the platform's permission sheet, unless the platform is unavailable. */
  requestAccess(): Promise<void>;
  /** Opens the place where the user changes access, or installs the platform. */
  openSettings(): Promise<void>;
  /** Returns the platform's totals, in which it counts overlapping sources once. Denied data is absent. */
  readActivity(startDate: LocalDate, endDate: LocalDate): Promise<ActivityHistory>;
  /** Creates the sample, or replaces a lower version with the same id. */
  saveSample(sample: HealthSample): Promise<void>;
  /** May reject when the platform has no such sample. */
  deleteSample(key: SampleKey): Promise<void>;
}
