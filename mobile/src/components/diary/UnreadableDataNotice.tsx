import { isDayPartition } from '@dayring/core/records/partition';
import warningArt from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { useUnreadablePartitions } from '../../hooks/diary/useUnreadablePartitions';
import { Notice } from '../ui/Notice';

export function UnreadableDataNotice(): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const { formatDate } = useFormat();
  const partitionIds = useUnreadablePartitions();
  const [dismissedCount, setDismissedCount] = useState(0);
  if (partitionIds.length <= dismissedCount) return null;

  const dates = partitionIds.filter(isDayPartition).map((date) => formatDate(date, 'full'));
  return (
    <Notice
      art={warningArt}
      title={t('quarantine.title')}
      message={dates.length > 0 ? t('quarantine.dates', { dates: dates.join(', ') }) : t('quarantine.other')}
      secondaryAction={{ label: t('common:close'), onPress: () => setDismissedCount(partitionIds.length) }}
    />
  );
}
