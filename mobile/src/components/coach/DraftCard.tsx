import type { EntryDraft, ExchangeAddress } from '@dayring/core/coach/chatMessage';
import { type DraftLine, sumDraftLines } from '@dayring/core/meals/mealDraft';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoachBubble } from './Bubbles';
import { DraftLineRow, LoggedLineRow } from './DraftLineRow';
import { type DraftOccasion, OccasionSheet } from './OccasionSheet';
import { ResolvePartSheet, UnresolvedPartRow } from './UnresolvedPartRow';
import { sizes, spacing } from '../../constants/tokens';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useDraftActions } from '../../hooks/coach/useDraftActions';
import { createReplyFormatter } from '../../locales/replyFormatter';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DraftCardProps {
  draft: EntryDraft;
  address: ExchangeAddress;
  /** While a message is on its way, it may be a correction that replaces this draft. */
  isSending: boolean;
}

export function DraftCard(props: DraftCardProps): ReactNode {
  const { t } = useTranslation('coach');
  const { draft } = props;
  if (draft.status === 'open') return <OpenDraft {...props} />;
  if (draft.status === 'logged') return <LoggedDraft draft={draft} />;
  return (
    <CoachBubble>
      <Text color="textSecondary">{t(`draft.statuses.${draft.status}`)}</Text>
    </CoachBubble>
  );
}

function useOccasionText(): (occasion: DraftOccasion) => string {
  const { t } = useTranslation(['coach', 'common']);
  const { formatDayName } = createReplyFormatter(useFormat(), useToday());
  return ({ date, slot }) =>
    t('draft.occasion', { slot: t(`common:slots.${slot}`), day: formatDayName(date) });
}

function OpenDraft({ draft, address, isSending }: DraftCardProps): ReactNode {
  const { lines, unresolvedParts } = draft;
  const { t } = useTranslation('coach');
  const formatOccasion = useOccasionText();
  const { updateDraft, confirmDraft, discardDraft } = useDraftActions(address);
  const [isOccasionOpen, setIsOccasionOpen] = useState(false);
  const [searchedIndex, setSearchedIndex] = useState<number | null>(null);
  const searchedPart = searchedIndex === null ? undefined : unresolvedParts[searchedIndex];

  function replaceLine(lineIndex: number, newLine: DraftLine | null): Promise<boolean> {
    return updateDraft({
      lines: compact(lines.map((line, index) => (index === lineIndex ? newLine : line))),
    });
  }

  function resolveSearchedPart(line: DraftLine): void {
    setSearchedIndex(null);
    void updateDraft({
      lines: [...lines, line],
      unresolvedParts: unresolvedParts.filter((_, index) => index !== searchedIndex),
    });
  }

  return (
    <CoachBubble isWide>
      <Row gap="sm" justify="space-between">
        <Touchable
          aria-label={t('draft.changeOccasion', { occasion: formatOccasion(draft) })}
          onPress={() => setIsOccasionOpen(true)}
          style={styles.occasion}
        >
          <Text variant="cardTitle" style={styles.shrink}>
            {formatOccasion(draft)}
          </Text>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Touchable>
        <DraftTotal lines={lines} />
      </Row>
      {lines.map((line, index) => (
        <DraftLineRow
          key={index}
          line={line}
          occasionText={line.occasion && formatOccasion(line.occasion)}
          onChange={(newLine) => replaceLine(index, newLine)}
        />
      ))}
      {unresolvedParts.map((part, index) => (
        <UnresolvedPartRow key={index} part={part} onSearch={() => setSearchedIndex(index)} />
      ))}
      <Row gap="sm">
        <Button
          isCompact
          variant="secondary"
          label={t('draft.discard')}
          onPress={discardDraft}
          style={styles.button}
        />
        <Button
          isCompact
          label={t('draft.confirm')}
          disabled={isSending || lines.length === 0}
          onPress={confirmDraft}
          style={styles.button}
        />
      </Row>
      {isOccasionOpen && (
        <OccasionSheet occasion={draft} onChange={updateDraft} onClose={() => setIsOccasionOpen(false)} />
      )}
      {searchedPart && (
        <ResolvePartSheet
          part={searchedPart}
          onResolve={resolveSearchedPart}
          onClose={() => setSearchedIndex(null)}
        />
      )}
    </CoachBubble>
  );
}

function LoggedDraft({ draft }: { draft: EntryDraft }): ReactNode {
  const { t } = useTranslation('coach');
  const formatOccasion = useOccasionText();
  const navigation = useNavigation();
  const { selectDate } = useSelectedDate();

  function searchFood(query: string): void {
    selectDate(draft.date);
    navigation.navigate('FoodSearch', { query, slot: draft.slot });
  }

  return (
    <CoachBubble isWide>
      <Row gap="sm" justify="space-between">
        <Text variant="cardTitle" style={styles.shrink}>
          {formatOccasion(draft)}
        </Text>
        <DraftTotal lines={draft.lines} />
      </Row>
      {draft.lines.map((line, index) => (
        <LoggedLineRow
          key={index}
          line={line}
          occasionText={line.occasion && formatOccasion(line.occasion)}
        />
      ))}
      <Row gap="xs">
        <Icon name="checkmark-circle" size={18} color="successText" />
        <Text variant="captionStrong" color="successText">
          {t('draft.statuses.logged')}
        </Text>
      </Row>
      {draft.unresolvedParts.map((part, index) => (
        <UnresolvedPartRow key={index} part={part} onSearch={() => searchFood(part.text)} />
      ))}
    </CoachBubble>
  );
}

function DraftTotal({ lines }: { lines: readonly DraftLine[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Row gap="xs" align="baseline">
      <Text variant="cardTitle">{formatNumber(sumDraftLines(lines).kcal)}</Text>
      <Text variant="caption" color="textSecondary">
        {t('units.kcal')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the title, without adding to the card's height.
  occasion: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -10,
  },
  shrink: { flexShrink: 1 },
  button: { flex: 1 },
});
