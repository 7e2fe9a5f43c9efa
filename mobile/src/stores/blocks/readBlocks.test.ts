import { completedDaysIndex } from '@dayring/core/blocks/completedDays';
import { putBlockCheck } from '@dayring/core/blocks/editBlocks';
import { putProfileFields } from '@dayring/core/profile/profile';
import { readDaySuccess } from '@dayring/core/streak/daySuccess';
import { PROFILE } from '@dayring/core/test/fixtures';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { expect, it } from 'vitest';

import { readDayBlocks } from './readBlocks';
import { DiaryStore } from '../diary/diaryStore';

const TODAY = '2027-01-07';

async function createDiaryWithChecks(checkedCount: number) {
  const clock = createStoppedClock(`${TODAY}T13:30`);
  const diary = await DiaryStore.open({ storage: createFakeStorage(), clock }, 'guest');
  await diary.write(putProfileFields(PROFILE));
  const blocks = await readDayBlocks({ diary, clock }, TODAY);
  await diary.write(blocks.slice(0, checkedCount).map((block) => putBlockCheck(TODAY, block, true)));
  return diary;
}

it('lists a date once all of its blocks are checked', async () => {
  const diary = await createDiaryWithChecks(5);

  expect(await diary.readIndex(completedDaysIndex, ['2026-12', '2027-01'])).toEqual({ [TODAY]: true });
});

it('counts one checked block for the streak', async () => {
  const diary = await createDiaryWithChecks(1);

  expect(readDaySuccess(await diary.readDay(TODAY))).not.toBeNull();
});
