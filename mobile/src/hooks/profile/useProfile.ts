import { type Profile, readProfile } from '@dayring/core/profile/profile';

import { useLibrary } from '../diary/useRecords';

export function useHasProfile(): boolean {
  return useLibrary((records) => readProfile(records) !== null);
}

export function useNeedsOnboarding(): boolean {
  return !useHasProfile();
}

/** For the screens that follow onboarding, where a profile always exists. */
export function useProfile(): Profile {
  const profile = useLibrary(readProfile);
  if (profile === null) throw new Error('useProfile was called before onboarding stored a profile');
  return profile;
}
