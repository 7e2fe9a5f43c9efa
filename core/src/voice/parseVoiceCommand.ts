import { round } from 'es-toolkit';

import { convertToKg, parseSetCommand } from './parseSetCommand';
import { type CommandContext, scanCommand, type ScannedCommand } from './scanCommand';
import { ENGLISH_VOICE } from './vocabulary/english';
import { RUSSIAN_VOICE } from './vocabulary/russian';
import type { ScreenName, VoiceCommand } from './voiceCommand';
import { createPhraseReader } from '../language/phraseReader';
import { findSpans, removeSpans } from '../language/reader';
import { GRAMS_PER_UNIT, isMeasureUnit, type Quantity } from '../language/readQuantity';
import { createTextMatcher } from '../language/textMatcher';
import { joinTokens } from '../language/tokenize';
import { convertToMetric, DISPLAY_UNITS, type UnitSystem } from '../units/units';
import { getWaterPresetMl } from '../water/waterPresets';

/** A smaller bare number counts glasses when it is whole, and litres when it is not. */
const MIN_BARE_VOLUME = 6;
/** "Show my steps" asks for a figure. These screens have none, so "show" or the name alone opens them. */
// prettier-ignore
const SCREENS_WITHOUT_FIGURE: readonly ScreenName[] = [
  'home', 'arena', 'settings', 'recipes', 'search', 'barcode', 'camera', 'wallet',
];

const readScreen = createPhraseReader([ENGLISH_VOICE.screens, RUSSIAN_VOICE.screens]);
const readBlockKind = createPhraseReader([ENGLISH_VOICE.blocks, RUSSIAN_VOICE.blocks]);

function convertToMl(
  { value, unit }: Pick<Quantity, 'value' | 'unit'>,
  unitSystem: UnitSystem,
): number | null {
  if (unit === 'glass' || unit === 'cup') return value * getWaterPresetMl('glass', unitSystem);
  if (unit === 'bottle') return value * getWaterPresetMl('bottle', unitSystem);
  if (isMeasureUnit(unit)) return value * GRAMS_PER_UNIT[unit === 'oz' ? 'flOz' : unit];
  if (unit !== null) return null;
  if (value >= MIN_BARE_VOLUME) return convertToMetric(value, DISPLAY_UNITS[unitSystem].volume);
  return convertToMl({ value, unit: Number.isInteger(value) ? 'glass' : 'l' }, unitSystem);
}

function parseWater(
  { hasWord, listOtherTokens, quantities, date }: ScannedCommand,
  { unitSystem }: CommandContext,
): VoiceCommand | null {
  const quantity = quantities[0]?.value;
  // "I drank half a litre" means water, and "I drank a pint" may not.
  const isAboutWater = hasWord('water')
    ? quantity !== undefined || hasWord('log', 'drank')
    : hasWord('drank') && (quantity?.unit === 'ml' || quantity?.unit === 'l');
  const otherTokens = listOtherTokens('water', 'log', 'drank', 'check', 'done');
  if (!isAboutWater || quantities.length > 1 || otherTokens.length > 0) return null;

  const ml = convertToMl(quantity ?? { value: 1, unit: 'glass' }, unitSystem);
  return ml === null ? null : { kind: 'addWater', ml: Math.round(ml), date };
}

/** Returns what the second number adds in "72 и 5" or "72 kilos 300 grams", or null when it is neither. */
function convertFractionToKg({ value, unit }: Quantity): number | null {
  if (unit === null && value < 10) return value / 10;
  return (unit === 'g' || (unit === null && value >= 100)) && value < GRAMS_PER_UNIT.kg
    ? value / GRAMS_PER_UNIT.kg
    : null;
}

function parseWeight(
  { hasWord, listOtherTokens, quantities, date }: ScannedCommand,
  { unitSystem }: CommandContext,
): VoiceCommand | null {
  const [whole, fraction, ...otherQuantities] = quantities.map(({ value }) => value);
  if (whole === undefined || otherQuantities.length > 0) return null;
  const isAboutWeight = hasWord('weight') || (hasWord('iAm') && whole.unit !== null);
  if (!isAboutWeight || listOtherTokens('weight', 'log', 'check', 'times').length > 0) return null;

  const isInKg = whole.unit === 'kg' || (whole.unit === null && unitSystem === 'metric');
  if (fraction !== undefined && !isInKg) return null;
  const wholeKg = convertToKg(whole, unitSystem);
  const fractionKg = fraction === undefined ? 0 : convertFractionToKg(fraction);
  return wholeKg === null || fractionKg === null
    ? null
    : { kind: 'logWeight', kg: round(wholeKg + fractionKg, 3), date };
}

function parseOpenScreen({ hasWord, tokens, words }: ScannedCommand): VoiceCommand | null {
  // In "coach, open settings", the last name is the screen.
  const screen = findSpans(tokens, readScreen).at(-1);
  if (screen === undefined || removeSpans(tokens, [screen, ...words]).length > 0) return null;
  const isOpened =
    hasWord('open') ||
    (screen.value === 'coach'
      ? hasWord('show')
      : SCREENS_WITHOUT_FIGURE.includes(screen.value) && !hasWord('log'));
  return isOpened ? { kind: 'openScreen', screen: screen.value } : null;
}

function parseStartWorkout({ hasWord, listOtherTokens, quantities }: ScannedCommand): VoiceCommand | null {
  const nameTokens = listOtherTokens('start', 'open', 'times');
  const block = readBlockKind(nameTokens, 0);
  const namesWorkout = block?.value === 'workout' && block.end === nameTokens.length;
  return hasWord('start') && namesWorkout && quantities.length === 0 ? { kind: 'startWorkout' } : null;
}

function parseCheckBlock(
  { hasWord, listOtherTokens, quantities, date }: ScannedCommand,
  { today, blockTitles }: CommandContext,
): VoiceCommand | null {
  const nameTokens = listOtherTokens('check', 'done', 'performed', 'times');
  if (!hasWord('check', 'done', 'performed') || nameTokens.length === 0) return null;
  if (quantities.length > 0 || date !== today) return null;

  const name = joinTokens(nameTokens);
  const block = readBlockKind(nameTokens, 0);
  // "I did my workout" finishes a block, and "I got lunch" does not.
  const isFinished = hasWord('check', 'done') || block?.value === 'workout';
  if (block?.end === nameTokens.length && isFinished)
    return { kind: 'checkBlock', blockKind: block.value, name };
  return blockTitles.some(createTextMatcher(name)) ? { kind: 'checkBlock', blockKind: null, name } : null;
}

/** Returns the command that all of `text` expresses, or null when it is anything else, such as a question or a meal. */
export function parseVoiceCommand(text: string, context: CommandContext): VoiceCommand | null {
  const command = scanCommand(text, context);
  if (command.hasWord('question') || command.date > context.today) return null;

  if (command.hasWord('undo') && command.listOtherTokens('undo').length === 0) return { kind: 'undo' };
  return (
    parseStartWorkout(command) ??
    parseOpenScreen(command) ??
    parseWater(command, context) ??
    parseWeight(command, context) ??
    parseSetCommand(command, context) ??
    parseCheckBlock(command, context)
  );
}
