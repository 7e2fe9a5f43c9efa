import { readBlockKind, readScreen } from './normalizeTranscript';
import { parseSetCommand } from './parseSetCommand';
import { parseWaterCommand } from './parseWaterCommand';
import { parseWeightCommand } from './parseWeightCommand';
import { type CommandContext, scanCommand, type ScannedCommand } from './scanCommand';
import type { ScreenName, VoiceCommand } from './voiceCommand';
import { findSpans, removeSpans } from '../language/reader';
import { createTextMatcher } from '../language/textMatcher';
import { joinTokens } from '../language/tokenize';

/** "Show my steps" asks for a figure. These screens have none, so "show" or the name alone opens them. */
// prettier-ignore
const SCREENS_WITHOUT_FIGURE: readonly ScreenName[] = [
  'home', 'arena', 'settings', 'recipes', 'search', 'barcode', 'camera', 'wallet',
];

/** "Undo the water" would undo the last command, which may be another. */
function parseUndo({ hasWord, listOtherTokens, quantities }: ScannedCommand): VoiceCommand | null {
  const isUndo = hasWord('undo') && quantities.length === 0 && listOtherTokens('undo', 'no').length === 0;
  return isUndo ? { kind: 'undo' } : null;
}

function parseOpenScreen({ hasWord, tokens, words }: ScannedCommand): VoiceCommand | null {
  // In "coach, open settings", the last name is the screen.
  const screen = findSpans(tokens, readScreen).at(-1);
  if (screen === undefined || hasWord('no') || removeSpans(tokens, [screen, ...words]).length > 0)
    return null;
  const isOpened =
    hasWord('open') ||
    (screen.value === 'coach'
      ? hasWord('show')
      : SCREENS_WITHOUT_FIGURE.includes(screen.value) && !hasWord('log'));
  return isOpened ? { kind: 'openScreen', screen: screen.value } : null;
}

function parseStartWorkout(
  { hasWord, listOtherTokens, quantities, date }: ScannedCommand,
  { today }: CommandContext,
): VoiceCommand | null {
  const nameTokens = listOtherTokens('start', 'open', 'times');
  const block = readBlockKind(nameTokens, 0);
  const namesWorkout = block?.value === 'workout' && block.end === nameTokens.length;
  const isNow = quantities.length === 0 && date === today;
  return hasWord('start') && namesWorkout && isNow ? { kind: 'startWorkout' } : null;
}

function parseCheckBlock(
  { hasWord, listOtherTokens, quantities, date }: ScannedCommand,
  { today, blockTitles }: CommandContext,
): VoiceCommand | null {
  const nameTokens = listOtherTokens('check', 'done', 'performed', 'took', 'drank', 'times');
  if (!hasWord('check', 'done', 'performed', 'took', 'drank') || nameTokens.length === 0) return null;
  if (quantities.length > 0 || date !== today) return null;

  const name = joinTokens(nameTokens);
  const block = readBlockKind(nameTokens, 0);
  // "I did my workout" finishes a block, and "I got lunch" does not.
  const isFinished = hasWord('check', 'done') || (hasWord('performed') && block?.value === 'workout');
  if (block?.end === nameTokens.length && isFinished)
    return { kind: 'checkBlock', blockKind: block.value, name };
  return blockTitles.some(createTextMatcher(name)) ? { kind: 'checkBlock', blockKind: null, name } : null;
}

/** Returns the command that all of `text` expresses, or null when it is anything else, such as a question or a meal. */
export function parseVoiceCommand(text: string, context: CommandContext): VoiceCommand | null {
  const command = scanCommand(text, context);
  if (command.hasWord('question', 'negation') || command.date > context.today) return null;

  return (
    parseUndo(command) ??
    parseStartWorkout(command, context) ??
    parseOpenScreen(command) ??
    parseWaterCommand(command, context) ??
    parseWeightCommand(command, context) ??
    parseSetCommand(command, context) ??
    parseCheckBlock(command, context)
  );
}
