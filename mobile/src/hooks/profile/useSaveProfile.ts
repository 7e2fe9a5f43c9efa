import { putDayTargets } from '@dayring/core/diary/dayTargets';
import { type Profile, putProfileFields } from '@dayring/core/profile/profile';

import { useToday } from '../app/useClock';
import { useSave } from '../diary/useSave';

/** New targets apply from today. Earlier days keep their own. */
export function useSaveProfile(): (fields: Partial<Profile>, undoMessage?: string) => Promise<boolean> {
  const save = useSave();
  const today = useToday();
  return (fields, undoMessage) => {
    const dayChanges = fields.targets ? [putDayTargets(today, fields.targets)] : [];
    return save([...putProfileFields(fields), ...dayChanges], { undoMessage });
  };
}
