import { ChallengeAttemptScreen } from '../../screens/challenge/ChallengeAttemptScreen';
import { ChallengeResultScreen } from '../../screens/challenge/ChallengeResultScreen';
import { ChallengeScreen } from '../../screens/challenge/ChallengeScreen';

export const challengeRoutes = {
  Challenge: { screen: ChallengeScreen, linking: 'challenge' },
  // A swipe back would discard the reps.
  ChallengeAttempt: {
    screen: ChallengeAttemptScreen,
    options: { animation: 'fade' as const, gestureEnabled: false },
  },
  ChallengeResult: { screen: ChallengeResultScreen, options: { animation: 'fade' as const } },
};
