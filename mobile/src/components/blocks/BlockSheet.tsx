import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { BLOCK_KINDS, type BlockKind, MAX_BLOCK_TITLE_LENGTH } from '@dayring/core/blocks/dayPlan';
import type { LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BLOCK_ART } from '../../constants/blockArt';
import { useServices } from '../../context/ServicesContext';
import { useMinuteOfDay } from '../../hooks/app/useClock';
import { useBlockActions } from '../../hooks/blocks/useBlockActions';
import { Button } from '../ui/Button';
import { Chip, ChipScroller } from '../ui/Chip';
import { ListGroup, SwitchRow } from '../ui/List';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { floorToWheelStep, TimeWheels } from '../ui/TimeWheels';

interface BlockSheetProps {
  date: LocalDate;
  /** Null adds a block. */
  block: DayBlock | null;
  plannedBlocks: DayBlock[];
  onClose: () => void;
}

export function BlockSheet(props: BlockSheetProps): ReactNode {
  const { t } = useTranslation('blocks');
  const { block, onClose } = props;
  return (
    <Sheet title={block === null ? t('add') : block.title || t(`kinds.${block.kind}`)} onClose={onClose}>
      <BlockForm {...props} />
    </Sheet>
  );
}

function BlockForm({ date, block, plannedBlocks, onClose }: BlockSheetProps): ReactNode {
  const { t } = useTranslation(['blocks', 'common']);
  const { createId } = useServices();
  const currentMinute = useMinuteOfDay();
  const { saveBlock, removeBlock } = useBlockActions(date);

  const [kind, setKind] = useState<BlockKind>(block?.kind ?? 'custom');
  const [title, setTitle] = useState(block?.title ?? '');
  const [minuteOfDay, setMinuteOfDay] = useState(floorToWheelStep(block?.minuteOfDay ?? currentMinute));
  const [isDaily, setIsDaily] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const availableKinds = BLOCK_KINDS.filter((option) => !plannedBlocks.some(({ id }) => id === option));
  const isTitleMissing = kind === 'custom' && title.trim() === '';

  async function submitBlock(): Promise<void> {
    setWasSubmitted(true);
    if (isTitleMissing) return;
    const identity =
      kind === 'custom' ? { id: block?.id ?? createId(), title: title.trim() } : { id: kind, title: '' };
    const isChecked = block?.isChecked ?? false;
    if (await saveBlock({ ...identity, kind, minuteOfDay, isChecked }, isDaily)) onClose();
  }

  async function submitRemoval(): Promise<void> {
    if (block !== null && (await removeBlock(block, isDaily))) onClose();
  }

  const footer = (
    <Row gap="sm">
      {block?.isPlanned && <Button variant="danger" label={t('editor.remove')} onPress={submitRemoval} />}
      <Button
        label={t(block === null ? 'common:add' : 'common:save')}
        onPress={submitBlock}
        style={styles.submit}
      />
    </Row>
  );

  return (
    <SheetBody footer={footer}>
      {block === null && (
        <ChipScroller>
          {availableKinds.map((option) => (
            <Chip
              key={option}
              variant="card"
              art={BLOCK_ART[option]}
              label={t(`kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipScroller>
      )}
      {kind === 'custom' && (
        <TextField
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          value={title}
          onChangeText={setTitle}
          maxLength={MAX_BLOCK_TITLE_LENGTH}
          returnKeyType="done"
          error={wasSubmitted && isTitleMissing ? t('editor.nameMissing') : null}
        />
      )}
      <TimeWheels minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
      <ListGroup>
        <SwitchRow
          icon="repeat"
          title={t(kind === 'workout' ? 'editor.everyTrainingDay' : 'editor.everyDay')}
          isOn={isDaily}
          onChange={setIsDaily}
        />
      </ListGroup>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
