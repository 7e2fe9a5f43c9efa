import bellArt from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemindersOffer } from '../../hooks/reminders/useRemindersOffer';
import { Notice } from '../ui/Notice';

/** Asks for the permission that reminders, hints and the streak rescue need. */
export function RemindersOffer(): ReactNode {
  const { t } = useTranslation('reminders');
  const offer = useRemindersOffer();
  if (offer === null) return null;

  return (
    <Notice
      art={bellArt}
      title={t('offer.title')}
      message={t('offer.message')}
      action={{ label: t('offer.accept'), onPress: offer.accept }}
      secondaryAction={{ label: t('offer.decline'), onPress: offer.decline }}
    />
  );
}
