import type { Locale } from '@dayring/core/language/locale';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import type { NumberRange } from '@dayring/core/units/numberRange';
import type { ScreenName } from '@dayring/core/voice/voiceCommand';
import type { WorkoutAddress } from '@dayring/core/workouts/workout';

import { getI18n } from '../../locales/i18n';

export type VoiceDestination = ScreenName | WorkoutAddress;

export interface CommandResult {
  /** The line to speak. */
  text: string;
  undoChanges?: RecordChange[];
  destination?: VoiceDestination;
}

export function describeRange(
  locale: Locale,
  { min, max }: NumberRange,
  formatValue: (value: number) => string,
): string {
  return getI18n(locale).t('voice:replies.outOfRange', { min: formatValue(min), max: formatValue(max) });
}
