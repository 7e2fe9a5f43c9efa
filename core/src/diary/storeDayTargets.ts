import { isEqual } from 'es-toolkit';

import { putDayTargets, readDayTargets } from './dayTargets';
import { readProfile } from '../profile/profile';
import type { WriteTrigger } from '../records/writeTrigger';

/** Copies the profile's targets to a day at its first write. Only today's copy is kept current. */
export const storeDayTargets: WriteTrigger = ({ date, today, records, libraryRecords }) => {
  const storedTargets = readDayTargets(records);
  if (date > today || (date < today && storedTargets !== null)) return [];

  const profile = readProfile(libraryRecords);
  if (profile === null || isEqual(profile.targets, storedTargets)) return [];
  return [putDayTargets(date, profile.targets)];
};
