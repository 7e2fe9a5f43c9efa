import { MAX_MESSAGE_LENGTH } from '@dayring/core/coach/intent';
import type { Suggestion } from '@dayring/core/coach/suggestions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useSendMessage } from '../../hooks/coach/useSendMessage';
import { useSpeechInput } from '../../hooks/voice/useSpeechInput';
import { BareInput } from '../ui/BareInput';
import { Chip, ChipScroller } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useCardSurface } from '../ui/useCardSurface';
import { usePressGuard } from '../ui/usePressGuard';
import { ListenButton } from '../voice/ListenButton';
import { SpeechStatusCard } from '../voice/SpeechStatusCard';

export function Composer({ suggestions }: { suggestions: readonly Suggestion[] }): ReactNode {
  const { t } = useTranslation('coach');
  const { formatNumber } = useFormat();
  const surface = useCardSurface();
  const isOnline = useIsOnline();
  const { sendMessage } = useSendMessage();
  const guardPress = usePressGuard();
  const [text, setText] = useState('');
  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  /** A message that is refused, or cannot be stored, stays in the field. */
  async function submitText(messageText: string, inputMethod: 'chat' | 'voice'): Promise<void> {
    if (messageText.trim() === '') return;
    if (messageText.trim().length > MAX_MESSAGE_LENGTH) return setText(messageText);
    setText('');
    if (!(await sendMessage(messageText, inputMethod))) setText(messageText);
  }

  const speechInput = useSpeechInput((transcript) => submitText(transcript, 'voice'));
  const isListening = speechInput.state.status === 'listening';

  return (
    <>
      <SpeechStatusCard input={speechInput} />
      {!isOnline && <OfflineNote />}
      {isOnline && length === 0 && speechInput.state.status === 'idle' && suggestions.length > 0 && (
        <ChipScroller key={suggestions.join()}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={t(`suggestions.${suggestion}`)}
              onPress={() => guardPress(() => sendMessage(t(`suggestions.${suggestion}`), 'chat'))}
            />
          ))}
        </ChipScroller>
      )}
      {isTooLong && (
        <FieldError
          message={t('composer.tooLong', {
            max: formatNumber(MAX_MESSAGE_LENGTH),
            length: formatNumber(length),
          })}
        />
      )}
      <Row gap="sm" align="flex-end">
        <View style={[styles.field, surface]}>
          <BareInput
            multiline
            numberOfLines={length === 0 ? 1 : undefined}
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={text}
            readOnly={isListening}
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={() => submitText(text, 'chat')}
            style={styles.input}
          />
        </View>
        {length === 0 && speechInput.isOffered ? (
          <ListenButton input={speechInput} size={sizes.control} onPress={speechInput.toggleListening} />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            size={sizes.control}
            label={t('composer.send')}
            disabled={length === 0 || isTooLong}
            onPress={() => submitText(text, 'chat')}
          />
        )}
      </Row>
    </>
  );
}

function OfflineNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center">
      <Icon name="cloud-offline-outline" size={17} color="textSecondary" />
      <Text variant="captionStrong" color="textSecondary">
        {t('needsConnection.title')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: sizes.control / 2,
  },
  input: { maxHeight: 130, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.md },
});
