import { answerMessage } from '@dayring/core/coach/answerMessage';
import type { CoachMessage } from '@dayring/core/coach/chatMessage';
import { coachMessageContract, type CoachRequest } from '@dayring/core/coach/coachContract';
import type { FoodCatalog } from '@dayring/core/food/foodCatalog';
import type { Locale } from '@dayring/core/language/locale';
import { putProfileFields } from '@dayring/core/profile/profile';
import { PROFILE } from '@dayring/core/test/fixtures';
import type { CoachDependencies } from '@dayring/mobile/src/stores/coach/coachDependencies';
import { sendCoachMessage } from '@dayring/mobile/src/stores/coach/sendMessage';
import { DiaryStore } from '@dayring/mobile/src/stores/diary/diaryStore';
import { getPartitionValue } from '@dayring/mobile/src/stores/diary/diaryValues';

import { createFakeApi } from '../fakeApi';
import { createStoppedClock, type FakeClock } from '../fakeClock';
import { createFakeStorage } from '../fakeStorage';
import { writeSampleDiary } from '../sampleData/sampleDiary';

/** A Thursday. The device's clock starts at 13:30 on it. */
export const TODAY = '2027-01-07';

const OWNER_ID = 'user';
const TARGETS = { kcal: 2000, proteinGrams: 120, fatGrams: 70, carbsGrams: 220 };
const MESSAGE_INTERVAL_MS = 1000;

export interface CoachDevice extends CoachDependencies {
  clock: FakeClock;
  /** What the server has received. */
  requests: CoachRequest[];
  sendText: (text: string) => Promise<CoachMessage>;
}

interface DeviceOptions {
  locale?: Locale;

  /** The days of sample diary. With 0 the diary has only a profile, with a target of 2,000 kcal and 120 g of protein. */
  sampleDayCount?: number;
}

/** Joins the app's stores to the server's handler in one process, for tests and benchmarks. */
export async function createCoachDevice(
  catalog: FoodCatalog,
  { locale = 'en', sampleDayCount = 0 }: DeviceOptions = {},
): Promise<CoachDevice> {
  const storage = createFakeStorage();
  const clock = createStoppedClock(`${TODAY}T13:30`);
  if (sampleDayCount > 0) await writeSampleDiary({ storage, clock, catalog }, OWNER_ID, sampleDayCount);
  const diary = await DiaryStore.open({ storage, clock }, OWNER_ID);
  if (sampleDayCount === 0) await diary.write(putProfileFields({ ...PROFILE, targets: TARGETS }));

  // Home keeps today in memory.
  await diary.values.load([getPartitionValue(TODAY)]);

  const requests: CoachRequest[] = [];
  const api = createFakeApi();
  api.setHandler(coachMessageContract, async (request) => {
    requests.push(request);
    return coachMessageContract.response.parse(await answerMessage(request, catalog));
  });

  const dependencies = { api, catalog, clock, diary, locale, createId: () => crypto.randomUUID() };
  return {
    ...dependencies,
    requests,
    async sendText(text) {
      clock.advance(MESSAGE_INTERVAL_MS);
      const { message } = await sendCoachMessage(dependencies, {
        id: dependencies.createId(),
        text,
        inputMethod: 'chat',
      });
      return message;
    },
  };
}
