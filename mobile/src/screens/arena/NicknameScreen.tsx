import { saveNicknameContract } from '@dayring/core/arena/arenaContracts';
import { NICKNAME_LENGTH_RANGE, normalizeName } from '@dayring/core/arena/names';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ArtTile } from '../../components/ui/Art';
import { FormField } from '../../components/ui/FormField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { getAvatarArt } from '../../constants/arenaArt';
import { useArenaMutation } from '../../hooks/arena/useArenaMutation';
import { useNameSchema } from '../../hooks/arena/useNameSchema';
import { useMarkJoined } from '../../hooks/arena/useOverview';

export function NicknameScreen({ route }: StaticScreenProps<{ nickname: string }>): ReactNode {
  const { t } = useTranslation('arena');
  const schema = z.object({ nickname: useNameSchema(NICKNAME_LENGTH_RANGE) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { nickname: route.params.nickname } });
  const nickname = useWatch({ control: form.control, name: 'nickname' });
  const save = useArenaMutation(saveNicknameContract, {
    onSuccess: useMarkJoined(),
    onFailure: (message) => form.setError('nickname', { message }),
  });

  return (
    <FormScreen title={t('nickname.title')} form={form} onSave={save.run}>
      <Column align="center">
        <ArtTile source={getAvatarArt(normalizeName(nickname))} size={104} />
      </Column>
      <FormField
        control={form.control}
        name="nickname"
        label={t('nickname.title')}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
      />
      <Text variant="caption" color="textSecondary">
        {t('nickname.privacy')}
      </Text>
    </FormScreen>
  );
}
