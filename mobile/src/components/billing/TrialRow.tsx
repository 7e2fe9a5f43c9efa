import crownArt from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlementSummary } from '../../hooks/billing/useEntitlementSummary';
import { useProAccess } from '../../hooks/billing/useProAccess';
import { ListRow } from '../ui/List';

/** Says how long the trial lasts and what follows it. Outside the trial it renders nothing. */
export function TrialRow(): ReactNode {
  const { t } = useTranslation('billing');
  const summary = useEntitlementSummary();
  const isTrial = useProAccess().entitlement?.state === 'trial';
  return isTrial && <ListRow art={crownArt} title={summary} subtitle={t('afterTrial')} />;
}
