import warningArt from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { useUnreadableData } from '../../hooks/diary/useUnreadableData';
import { Notice } from '../ui/Notice';

export function UnreadableDataNotice(): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const { formatDate } = useFormat();
  const unreadableData = useUnreadableData();
  if (unreadableData === null) return null;

  const dates = unreadableData.dates.map((date) => formatDate(date, 'full')).join(', ');
  const sentences = [
    dates !== '' && t('quarantine.dates', { dates }),
    unreadableData.hasUndatedData && t('quarantine.other'),
  ];
  return (
    <Notice
      art={warningArt}
      title={t('quarantine.title')}
      message={compact(sentences).join(' ')}
      secondaryAction={{ label: t('common:close'), onPress: unreadableData.dismiss }}
    />
  );
}
