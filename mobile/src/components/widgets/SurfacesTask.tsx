import type { ReactNode } from 'react';

import { useDiary } from '../../context/DiaryContext';
import { useHasProfile } from '../../hooks/profile/useProfile';
import { useActionInbox } from '../../hooks/widgets/useActionInbox';
import { usePublishSnapshot } from '../../hooks/widgets/usePublishSnapshot';
import { useFirstUseSnapshot, useSnapshot } from '../../hooks/widgets/useSnapshot';

/** Keeps the surfaces in step with the open diary. It also runs without a profile, to clear them. */
export function SurfacesTask(): ReactNode {
  const { ownerId } = useDiary();
  return useHasProfile() ? <DiarySurfaces key={ownerId} /> : <FirstUseSurfaces />;
}

function DiarySurfaces(): ReactNode {
  usePublishSnapshot(useSnapshot());
  useActionInbox();
  return null;
}

function FirstUseSurfaces(): ReactNode {
  usePublishSnapshot(useFirstUseSnapshot());
  return null;
}
