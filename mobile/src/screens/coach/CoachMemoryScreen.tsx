import { deleteFact, type Fact, selectFacts } from '@dayring/core/coach/fact';
import heartArt from '@lobehub/fluent-emoji-3d/assets/1f49b.webp';
import prohibitedArt from '@lobehub/fluent-emoji-3d/assets/1f6ab.webp';
import brainArt from '@lobehub/fluent-emoji-3d/assets/1f9e0.webp';
import warningArt from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { type PressHandler, usePressGuard } from '../../components/ui/usePressGuard';
import { FOOD_ART } from '../../constants/foodArt';
import { useLibrary } from '../../hooks/diary/useRecords';
import { useSave } from '../../hooks/diary/useSave';

const FACT_ART: Record<Fact['kind'], number> = {
  avoidFood: prohibitedArt,
  allergy: warningArt,
  likeFood: heartArt,
  vegetarian: FOOD_ART.broccoli,
  vegan: FOOD_ART.seedling,
};

export function CoachMemoryScreen(): ReactNode {
  const { t } = useTranslation('coach');
  const guardPress = usePressGuard();
  const facts = useLibrary(selectFacts);
  return (
    <Screen header={<ScreenHeader title={t('memory.title')} />}>
      {facts.length === 0 ? (
        <StateMessage art={brainArt} title={t('memory.empty.title')} message={t('memory.empty.message')} />
      ) : (
        <ListGroup footnote={t('memory.footnote')}>
          {facts.map((fact) => (
            <FactRow key={fact.id} fact={fact} guardPress={guardPress} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

interface FactRowProps {
  fact: Fact;
  guardPress: (handlePress: PressHandler) => void;
}

function FactRow({ fact: { id, kind, subject }, guardPress }: FactRowProps): ReactNode {
  const { t } = useTranslation(['coach', 'recipes']);
  const save = useSave();
  const [name, subtitle] =
    kind === 'vegetarian' || kind === 'vegan'
      ? [t(`recipes:diets.${kind}`), t('memory.eatingStyle')]
      : [upperFirst(subject), t(`memory.kinds.${kind}`)];

  return (
    <ListRow
      art={FACT_ART[kind]}
      title={name}
      subtitle={subtitle}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('memory.forget', { name })}
          onPress={() =>
            guardPress(() => save([deleteFact(id)], { undoMessage: t('memory.forgotten', { name }) }))
          }
        />
      }
    />
  );
}
