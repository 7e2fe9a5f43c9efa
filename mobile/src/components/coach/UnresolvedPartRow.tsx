import { type Amount, getDefaultAmount } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import type { DraftLine, UnresolvedPart } from '@dayring/core/meals/mealDraft';
import { parseFoodQuery } from '@dayring/core/meals/parseFoodQuery';
import { resolveAmount } from '@dayring/core/meals/resolveAmount';
import questionArt from '@lobehub/fluent-emoji-3d/assets/2753.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks/app/useLocale';
import { AmountSheet } from '../food/AmountSheet';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import { ArtTile } from '../ui/Art';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function UnresolvedPartRow({
  part,
  onSearch,
}: {
  part: UnresolvedPart;
  onSearch: () => void;
}): ReactNode {
  const { t } = useTranslation('coach');
  return (
    <Row gap="md">
      <ArtTile source={questionArt} />
      <Column grow>
        <Text variant="bodyStrong" numberOfLines={3}>
          {part.text}
        </Text>
        <Text variant="caption" color="dangerText">
          {t(`draft.reasons.${part.reason}`)}
        </Text>
      </Column>
      <IconButton
        variant="fill"
        icon="search"
        label={t('draft.searchPart', { text: part.text })}
        onPress={onSearch}
      />
    </Row>
  );
}

interface ResolvePartSheetProps {
  part: UnresolvedPart;
  onResolve: (line: DraftLine) => void;
  onClose: () => void;
}

/** Asks for the food and then the amount of a part that was not understood. */
export function ResolvePartSheet({ part, onResolve, onClose }: ResolvePartSheetProps): ReactNode {
  const { t } = useTranslation('coach');
  const { foodText, quantity } = parseFoodQuery(part.text, useLocale());
  const [food, setFood] = useState<Food | null>(null);
  if (food === null)
    return (
      <FoodPickerSheet
        title={t('draft.searchTitle')}
        initialQuery={foodText}
        onPick={setFood}
        onClose={onClose}
      />
    );

  const initialAmount = (quantity && resolveAmount(food, quantity)) ?? getDefaultAmount(food.portions);
  const submitAmount = (amount: Amount): void =>
    onResolve({ foodText, food, amount, alternatives: [], isApproximate: false });
  return <AmountSheet food={food} initialAmount={initialAmount} onSubmit={submitAmount} onClose={onClose} />;
}
