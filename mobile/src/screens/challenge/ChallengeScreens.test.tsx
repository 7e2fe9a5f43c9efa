import { createRefusal } from '@dayring/core/api/apiError';
import { challengeVoiceOnSetting } from '@dayring/core/challenge/challenge';
import { putChallengeAttempt } from '@dayring/core/challenge/challengeAttempt';
import { submitAttemptContract } from '@dayring/core/challenge/challengeContracts';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { putSetting } from '@dayring/core/settings/setting';
import { REP_DURATION_MS } from '@dayring/dev/challenge/generateActionPose';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ChallengeAttemptScreen } from './ChallengeAttemptScreen';
import { ChallengeResultScreen } from './ChallengeResultScreen';
import { ChallengeCard } from '../../components/challenge/ChallengeCard';
import { ChallengeTask } from '../../components/challenge/ChallengeTask';
import { StandingCard } from '../../components/challenge/StandingCard';
import { readStreak } from '../../stores/streak/readStreak';
import { createTestServices, flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

const weekId = '2027-01-04';

function putSquats(repCount: number) {
  const at = new Date(`${TODAY}T08:00`).getTime();
  return putChallengeAttempt(`attempt-${repCount}`, {
    weekId,
    movement: 'squat',
    repCount,
    durationMs: 60_000,
    at,
  });
}

describe('an attempt', () => {
  async function performSquats(repCount: number, changes: RecordChange[] = []) {
    const services = createTestServices();
    services.permissions.setStatus('camera', 'granted');
    services.poseCamera.setLiveAction(null);
    const rendered = await renderScreen(<ChallengeAttemptScreen route={{ params: { weekId } }} />, {
      services,
      changes,
    });
    act(() => {
      services.poseCamera.playAction('rest', 4000);
      services.poseCamera.playAction('fullReps', repCount * REP_DURATION_MS);
    });

    async function pressButton(name: string) {
      await rendered.user.press(screen.getByRole('button', { name }));
      await flushUpdates();
    }
    return { ...rendered, pressButton, getOutcome: () => rendered.onNavigate.mock.lastCall?.[0].params };
  }

  it('speaks the count', async () => {
    const { services } = await performSquats(3);

    expect(services.speech.activity.getState().spokenText).toBe('3');
  });

  it('is silent when counting aloud is off', async () => {
    const { services } = await performSquats(3, [putSetting(challengeVoiceOnSetting, false)]);

    expect(services.speech.activity.getState().spokenText).toBeNull();
  });

  it.each([
    [1, true],
    [0, false],
  ])('of %i reps makes the day successful: %s', async (repCount, isTodaySuccessful) => {
    const { diary, services, pressButton } = await performSquats(repCount);

    await pressButton('Finish now');

    expect(await readStreak(diary, services.clock.getNow())).toMatchObject({ isTodaySuccessful });
  });

  it('is compared with the best from before it', async () => {
    const { pressButton, getOutcome } = await performSquats(3, [putSquats(2)]);

    await pressButton('Finish now');

    expect(getOutcome()).toMatchObject({ repCount: 3, previousBestRepCount: 2 });
  });

  it('keeps its reps when the user goes back', async () => {
    const { pressButton, getOutcome } = await performSquats(3);

    await pressButton('Back');

    expect(getOutcome()).toMatchObject({ repCount: 3 });
  });

  it('keeps its reps when the camera fails', async () => {
    const { services, getOutcome } = await performSquats(3);

    act(() => services.poseCamera.emitError());
    await flushUpdates();

    expect(getOutcome()).toMatchObject({ repCount: 3 });
  });

  it('keeps its reps when the app moves to the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { getOutcome } = await performSquats(3);

    act(() => addListener.mock.calls.forEach(([, listener]) => listener('background')));
    await flushUpdates();

    expect(getOutcome()).toMatchObject({ repCount: 3 });
  });

  it('can be saved again after a failed write', async () => {
    const { services, pressButton, getOutcome } = await performSquats(3);
    services.storage.isFull = true;
    await pressButton('Finish now');

    services.storage.isFull = false;
    await pressButton('Try again');

    expect(getOutcome()).toMatchObject({ repCount: 3 });
  });
});

describe('sending', () => {
  async function runTask(localTime: string) {
    const services = createTestServices();
    const submitAttempt = jest.fn(() => ({}));
    services.api.setHandler(submitAttemptContract, submitAttempt);
    services.clock.setNow(new Date(localTime).getTime());
    await renderScreen(<ChallengeTask />, {
      services,
      isSignedIn: true,
      changes: [putSquats(38), putSquats(20)],
    });
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    return submitAttempt;
  }

  it("sends the week's best once", async () => {
    const submitAttempt = await runTask(`${TODAY}T09:41`);

    expect(submitAttempt.mock.calls).toEqual([[{ weekId, repCount: 38, durationMs: 60_000 }]]);
  });

  it("sends last week's best early on Monday", async () => {
    expect(await runTask('2027-01-11T00:10')).toHaveBeenCalledTimes(1);
  });

  it('sends nothing for a settled week', async () => {
    expect(await runTask('2027-01-13T09:41')).not.toHaveBeenCalled();
  });

  it('says why the server refused a result', async () => {
    const services = createTestServices();
    services.api.setHandler(submitAttemptContract, () =>
      Promise.reject(createRefusal('weekClosed', 'weekId is settled')),
    );

    await renderScreen(<StandingCard weekId={weekId} />, {
      services,
      isSignedIn: true,
      changes: [putSquats(38)],
    });

    expect(screen.getByText('This week is not open')).toBeVisible();
  });
});

it('says that the standing needs a connection', async () => {
  await renderScreen(<StandingCard weekId={weekId} />, { isSignedIn: true });

  expect(screen.getByText('Needs connection')).toBeVisible();
});

it('shows how far a result is from the personal best', async () => {
  const params = { weekId, repCount: 35, halfRepCount: 0, previousBestRepCount: 38 };

  await renderScreen(<ChallengeResultScreen route={{ params }} />);

  expect(screen.getByText('3 reps short of your best')).toBeVisible();
});

it("shows the week's best on the Arena card", async () => {
  await renderScreen(<ChallengeCard />, { changes: [putSquats(38), putSquats(20)] });

  expect(screen.getByText('Your best: 38')).toBeVisible();
});
