import { ApiError, hasErrorCode } from '@dayring/core/api/apiError';
import type { ArenaOverview } from '@dayring/core/arena/arenaContracts';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingClan } from './clan/MissingClan';
import { ARENA_ART } from '../../constants/arenaArt';
import { useAccount } from '../../hooks/account/useAccount';
import { useOverview } from '../../hooks/arena/useOverview';
import { SignInPrompt } from '../account/SignInPrompt';
import { Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';

interface GateProps<Data> {
  /** Cards amid other content, instead of states that fill the screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or the signed-out, loading or failure state that stands in its way. */
export function ArenaGate<Data>({
  query,
  isCompact,
  children,
}: GateProps<Data> & { query: UseQueryResult<Data> }): ReactNode {
  const { t } = useTranslation(['arena', 'common']);
  const { status } = useAccount();
  const { data, error, refetch } = query;

  if (status !== 'signedIn') return <SignInPrompt feature="arena" isCompact={isCompact} />;
  if (error === null) return data === undefined ? <SkeletonList /> : children(data);

  const refusal = error instanceof ApiError ? error.refusal : null;
  if (refusal === 'nicknameRequired') return <NicknamePrompt isCompact={isCompact} />;
  if (refusal === 'clanNotFound') return <MissingClan />;

  const Layout = isCompact ? Notice : StateMessage;
  const action = { label: t('common:retry'), onPress: () => refetch() };
  return hasErrorCode(error, 'needsConnection') ? (
    <Layout
      art={ARENA_ART.antenna}
      title={t('common:needsConnection.title')}
      message={t('common:needsConnection.message')}
      action={action}
    />
  ) : (
    <Layout
      art={ARENA_ART.barrier}
      title={t('unavailable')}
      message={t('failures.unknown')}
      action={action}
    />
  );
}

export function OverviewGate({ isCompact, children }: GateProps<ArenaOverview>): ReactNode {
  const query = useOverview();
  return (
    <ArenaGate query={query} isCompact={isCompact}>
      {({ overview }) => (overview ? children(overview) : <NicknamePrompt isCompact={isCompact} />)}
    </ArenaGate>
  );
}

function NicknamePrompt({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const Layout = isCompact ? Notice : StateMessage;
  return (
    <Layout
      art={ARENA_ART.swords}
      title={t('nickname.promptTitle')}
      message={t('nickname.promptMessage')}
      action={{
        label: t('nickname.choose'),
        onPress: () => navigation.navigate('Nickname', { nickname: '' }),
      }}
    />
  );
}
