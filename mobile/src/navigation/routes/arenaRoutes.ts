import { AchievementsScreen } from '../../screens/arena/AchievementsScreen';
import { BattlesScreen } from '../../screens/arena/BattlesScreen';
import { BlockListScreen } from '../../screens/arena/BlockListScreen';
import { ClanEditorScreen } from '../../screens/arena/ClanEditorScreen';
import { ClanScreen } from '../../screens/arena/ClanScreen';
import { ClansScreen } from '../../screens/arena/ClansScreen';
import { DuelScreen } from '../../screens/arena/DuelScreen';
import { FriendsScreen } from '../../screens/arena/FriendsScreen';
import { LeaderboardsScreen } from '../../screens/arena/LeaderboardsScreen';
import { NicknameScreen } from '../../screens/arena/NicknameScreen';
import { ProfileScoreScreen } from '../../screens/arena/ProfileScoreScreen';

export const arenaRoutes = {
  Achievements: AchievementsScreen,
  Battles: BattlesScreen,
  BlockList: BlockListScreen,
  ClanEditor: ClanEditorScreen,
  Clan: { screen: ClanScreen, linking: 'clan/:code' },
  Clans: ClansScreen,
  Duel: { screen: DuelScreen, linking: 'duel' },
  Friends: { screen: FriendsScreen, linking: 'friend/:code?' },
  Leaderboards: LeaderboardsScreen,
  Nickname: NicknameScreen,
  ProfileScore: ProfileScoreScreen,
};
