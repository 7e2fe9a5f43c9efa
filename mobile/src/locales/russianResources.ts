import { account } from './ru/account';
import { arena } from './ru/arena';
import { billing } from './ru/billing';
import { blocks } from './ru/blocks';
import { bodyDiary } from './ru/bodyDiary';
import { challenge } from './ru/challenge';
import { coach } from './ru/coach';
import { common } from './ru/common';
import { diary } from './ru/diary';
import { food } from './ru/food';
import { health } from './ru/health';
import { hints } from './ru/hints';
import { label } from './ru/label';
import { onboarding } from './ru/onboarding';
import { photo } from './ru/photo';
import { profile } from './ru/profile';
import { progress } from './ru/progress';
import { recipes } from './ru/recipes';
import { reminders } from './ru/reminders';
import { settings } from './ru/settings';
import { streak } from './ru/streak';
import { sync } from './ru/sync';
import { voice } from './ru/voice';
import { wallet } from './ru/wallet';
import { water } from './ru/water';
import { widgets } from './ru/widgets';
import { workouts } from './ru/workouts';

export const russianResources = {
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
