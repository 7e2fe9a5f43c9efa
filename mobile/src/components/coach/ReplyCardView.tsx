import type { ReplyCard } from '@dayring/core/coach/reply';
import type { LocalDate } from '@dayring/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IdeaList } from './IdeaList';
import { ReplyBars } from './ReplyBars';
import { ListRows, ProgressRows, ShareRows } from './ReplyRows';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/app/useFormat';
import { createReplyFormatter } from '../../locales/replyFormatter';
import { NutrientSummary } from '../food/NutrientSummary';
import { Button } from '../ui/Button';
import { LineChart } from '../ui/LineChart';

/** A directory of free helplines by country and topic. */
const HELPLINE_URL = 'https://findahelpline.com';

/** The chart, list or button under a reply that was given on `date`. */
export function ReplyCardView({ card, date }: { card: ReplyCard; date: LocalDate }): ReactNode {
  const { t } = useTranslation('coach');
  const { browser } = useServices();
  const navigation = useNavigation();
  const formatter = createReplyFormatter(useFormat(), date);

  switch (card.type) {
    case 'bars':
      return <ReplyBars card={card} formatter={formatter} />;
    case 'line':
      return (
        <LineChart
          label={t('trendChart')}
          points={card.points}
          color={card.unit === 'weightKg' ? 'fat' : 'accent'}
          formatValue={(value) => formatter.formatQuantity(card.unit, value)}
        />
      );
    case 'progress':
      return <ProgressRows card={card} formatter={formatter} />;
    case 'shares':
      return <ShareRows card={card} formatter={formatter} />;
    case 'list':
      return <ListRows card={card} formatter={formatter} />;
    case 'nutrients':
      return <NutrientSummary nutrients={card.nutrients} />;
    case 'ideas':
      return <IdeaList card={card} />;
    case 'facts':
      return (
        <Button
          isCompact
          variant="secondary"
          icon="bookmark-outline"
          label={t('memory.title')}
          onPress={() => navigation.navigate('CoachMemory')}
        />
      );
    case 'helpline':
      return (
        <Button
          isCompact
          icon="heart"
          label={t('findHelpline')}
          onPress={() => browser.openUrl(HELPLINE_URL)}
        />
      );
  }
}
