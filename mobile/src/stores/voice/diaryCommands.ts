import { isBlockDone } from '@dayring/core/blocks/dayBlock';
import { putBlockCheck } from '@dayring/core/blocks/editBlocks';
import { createTextMatcher } from '@dayring/core/language/textMatcher';
import { putWeight, WEIGHT_KG_RANGE } from '@dayring/core/profile/weightLog';
import { putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { getLocalDate, type LocalDate } from '@dayring/core/time/localDate';
import { isInRange } from '@dayring/core/units/numberRange';
import { parseVoiceCommand } from '@dayring/core/voice/parseVoiceCommand';
import type { VoiceCommand } from '@dayring/core/voice/voiceCommand';
import { createWaterLog, WATER_ML_RANGE, waterLogRecordType } from '@dayring/core/water/waterLog';
import { setLogRecordType } from '@dayring/core/workouts/setLog';

import { type CommandResult, describeRange } from './commandResult';
import { logSpokenSet } from './logSpokenSet';
import { getI18n } from '../../locales/i18n';
import { readDayBlocks } from '../blocks/readBlocks';
import { type CoachDependencies, getUserFormatter } from '../coach/coachDependencies';
import { findExerciseByName } from '../coach/readTraining';
import type { DiaryStore } from '../diary/diaryStore';
import { restTimerValue } from '../workouts/restTimerValue';

const DIARY_COMMAND_KINDS = ['addWater', 'logWeight', 'logSet', 'checkBlock'] as const;

type CommandOfKind<Kind extends VoiceCommand['kind']> = Extract<VoiceCommand, { kind: Kind }>;
/** A command that only writes to the diary, and so also works in the chat. */
type DiaryCommand = CommandOfKind<(typeof DIARY_COMMAND_KINDS)[number]>;

export async function parseCommand(
  dependencies: CoachDependencies,
  text: string,
  today: LocalDate,
): Promise<VoiceCommand | null> {
  const { locale, unitSystem } = getUserFormatter(dependencies);
  return parseVoiceCommand(text, {
    locale,
    unitSystem,
    today,
    blockTitles: (await readDayBlocks(dependencies, today)).map(({ title }) => title),
    findExercise: (name) => findExerciseByName(dependencies, name),
  });
}

export function isDiaryCommand(command: VoiceCommand): command is DiaryCommand {
  return DIARY_COMMAND_KINDS.some((kind) => kind === command.kind);
}

async function addWater(
  dependencies: CoachDependencies,
  { ml, date }: CommandOfKind<'addWater'>,
): Promise<CommandResult> {
  const { diary, clock, createId, locale } = dependencies;
  const formatVolume = (volumeMl: number): string =>
    getUserFormatter(dependencies).formatMeasure('volume', volumeMl);
  if (!isInRange(ml, WATER_ML_RANGE)) return { text: describeRange(locale, WATER_ML_RANGE, formatVolume) };

  const undoChanges = await diary.write([
    putRecord(waterLogRecordType, { id: createId(), date }, createWaterLog(ml, clock.getNow())),
  ]);
  return { text: getI18n(locale).t('voice:replies.waterAdded', { amount: formatVolume(ml) }), undoChanges };
}

async function logWeight(
  dependencies: CoachDependencies,
  { kg, date }: CommandOfKind<'logWeight'>,
): Promise<CommandResult> {
  const { diary, clock, locale } = dependencies;
  const formatWeight = (weightKg: number): string =>
    getUserFormatter(dependencies).formatMeasure('bodyWeight', weightKg);
  if (!isInRange(kg, WEIGHT_KG_RANGE)) return { text: describeRange(locale, WEIGHT_KG_RANGE, formatWeight) };

  const undoChanges = await diary.write([putWeight(date, { kg, loggedAt: clock.getNow() })]);
  return { text: getI18n(locale).t('voice:replies.weightLogged', { weight: formatWeight(kg) }), undoChanges };
}

async function checkBlock(
  dependencies: CoachDependencies,
  command: CommandOfKind<'checkBlock'>,
): Promise<CommandResult> {
  const { diary, clock, locale } = dependencies;
  const { t } = getI18n(locale);
  const today = getLocalDate(clock.getNow());
  const matchesName = createTextMatcher(command.name);
  const block = (await readDayBlocks(dependencies, today)).find(
    ({ kind, title }) => kind === command.blockKind || matchesName(title),
  );
  if (block === undefined) return { text: t('voice:replies.noSuchBlock', { name: command.name }) };

  const name = block.title || t(`blocks:kinds.${block.kind}`);
  if (isBlockDone(block)) return { text: t('voice:replies.blockAlreadyDone', { name }) };
  return {
    text: t('voice:replies.blockChecked', { name }),
    undoChanges: await diary.write([putBlockCheck(today, block, true)]),
  };
}

export function runDiaryCommand(
  dependencies: CoachDependencies,
  command: DiaryCommand,
): Promise<CommandResult> {
  switch (command.kind) {
    case 'addWater':
      return addWater(dependencies, command);
    case 'logWeight':
      return logWeight(dependencies, command);
    case 'logSet':
      return logSpokenSet(dependencies, command);
    case 'checkBlock':
      return checkBlock(dependencies, command);
  }
}

/** Reverts a command, and stops the rest timer that a logged set started. */
export async function undoCommand(
  diary: DiaryStore,
  undoChanges: readonly RecordChange[],
): Promise<RecordChange[]> {
  if (undoChanges.some(({ type }) => type === setLogRecordType.name))
    await diary.values.write(restTimerValue, null);
  return diary.write(undoChanges);
}
