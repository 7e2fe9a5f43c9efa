import { account } from './en/account';
import { arena } from './en/arena';
import { billing } from './en/billing';
import { blocks } from './en/blocks';
import { bodyDiary } from './en/bodyDiary';
import { challenge } from './en/challenge';
import { coach } from './en/coach';
import { common } from './en/common';
import { diary } from './en/diary';
import { food } from './en/food';
import { health } from './en/health';
import { hints } from './en/hints';
import { label } from './en/label';
import { onboarding } from './en/onboarding';
import { photo } from './en/photo';
import { profile } from './en/profile';
import { progress } from './en/progress';
import { recipes } from './en/recipes';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { streak } from './en/streak';
import { sync } from './en/sync';
import { voice } from './en/voice';
import { wallet } from './en/wallet';
import { water } from './en/water';
import { widgets } from './en/widgets';
import { workouts } from './en/workouts';

export const englishResources = {
  account,
  arena,
  billing,
  blocks,
  bodyDiary,
  challenge,
  coach,
  common,
  diary,
  food,
  health,
  hints,
  label,
  onboarding,
  photo,
  profile,
  progress,
  recipes,
  reminders,
  settings,
  streak,
  sync,
  voice,
  wallet,
  water,
  widgets,
  workouts,
};
