import { createRefusal } from '@dayring/core/api/apiError';
import { saveNicknameContract, submitDayScoreContract } from '@dayring/core/arena/arenaContracts';
import { hasJoinedArenaSetting } from '@dayring/core/arena/arenaSettings';
import { putSetting } from '@dayring/core/settings/setting';
import { putTestEntry } from '@dayring/core/test/fixtures';
import { act, screen } from '@testing-library/react-native';

import { AchievementsScreen } from './AchievementsScreen';
import { BattlesScreen } from './BattlesScreen';
import { BlockListScreen } from './BlockListScreen';
import { ClanScreen } from './ClanScreen';
import { ClansScreen } from './ClansScreen';
import { DuelScreen } from './DuelScreen';
import { FriendsScreen } from './FriendsScreen';
import { LeaderboardsScreen } from './LeaderboardsScreen';
import { NicknameScreen } from './NicknameScreen';
import { ArenaTask } from '../../components/arena/ArenaTask';
import { createTestServices, flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

describe.each([
  ['Duel', () => <DuelScreen />],
  ['Clans', () => <ClansScreen />],
  ['Clan', () => <ClanScreen route={{ params: { code: 'K7QM4XPD' } }} />],
  ['Battles', () => <BattlesScreen route={{ params: { clanId: 'K7QM4XPD' } }} />],
  ['Leaderboards', () => <LeaderboardsScreen />],
  ['Friends', () => <FriendsScreen route={{ params: undefined }} />],
  ['Blocked', () => <BlockListScreen />],
])('%s', (_name, createElement) => {
  it('asks a signed-out user to sign in', async () => {
    await renderScreen(createElement());

    expect(screen.getByText('Join the Arena')).toBeOnTheScreen();
  });

  it('says that it needs a connection when the server is unreachable', async () => {
    await renderScreen(createElement(), { isSignedIn: true });

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

it('explains a broken invite link', async () => {
  await renderScreen(<ClanScreen route={{ params: { code: 'K7Q' } }} />, { isSignedIn: true });

  expect(screen.getByText('Clan not found')).toBeOnTheScreen();
});

it('shows beside the field that a nickname is taken', async () => {
  const { services, user } = await renderScreen(
    <NicknameScreen route={{ params: { nickname: 'Zesty' } }} />,
    { isSignedIn: true },
  );
  services.api.setHandler(saveNicknameContract, () => Promise.reject(createRefusal('nameTaken', 'reserved')));

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await flushUpdates();

  expect(screen.getByText('That name is taken. Try another.')).toBeOnTheScreen();
});

it('pays an achievement once, without an account', async () => {
  const { user } = await renderScreen(<AchievementsScreen />, { changes: [putTestEntry()] });

  await user.press(screen.getByRole('button', { name: 'Collect 25 coins' }));
  await flushUpdates();

  expect(screen.getByText('25 coins are in your wallet.')).toBeOnTheScreen();
  expect(screen.queryByText('Collect 25 coins', { includeHiddenElements: true })).toBeNull();
});

describe('score submission', () => {
  async function renderTask({ hasJoined = true, isOnline = true }) {
    const services = createTestServices();
    const handleCall = jest.fn(() => ({ rewards: [], hasMoreRewards: false }));
    services.api.setHandler(submitDayScoreContract, handleCall);
    services.network.setOnline(isOnline);
    const changes = [putSetting(hasJoinedArenaSetting, hasJoined), putTestEntry({ grams: 1000 })];
    await renderScreen(<ArenaTask />, { services, changes, isSignedIn: true });
    return { services, handleCall };
  }

  it('sends nothing before the user has chosen a nickname', async () => {
    const { handleCall } = await renderTask({ hasJoined: false });

    expect(handleCall).not.toHaveBeenCalled();
  });

  it('sends a score that was earned offline on reconnecting', async () => {
    const { services, handleCall } = await renderTask({ isOnline: false });
    expect(handleCall).not.toHaveBeenCalled();

    act(() => services.network.setOnline(true));
    await flushUpdates();

    expect(handleCall).toHaveBeenCalledWith({
      days: [{ date: TODAY, score: 51 }],
      profileScore: 1,
      rewardCursor: 0,
    });
  });
});
