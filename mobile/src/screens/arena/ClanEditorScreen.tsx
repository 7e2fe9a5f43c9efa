import { emblemSchema } from '@dayring/core/arena/clan';
import { type ClanFields, createClanContract, updateClanContract } from '@dayring/core/arena/clanContracts';
import { CLAN_NAME_LENGTH_RANGE } from '@dayring/core/arena/names';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmblemPicker } from '../../components/arena/clan/EmblemPicker';
import { ArtTile } from '../../components/ui/Art';
import { FormField } from '../../components/ui/FormField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Column } from '../../components/ui/Stack';
import { EMBLEM_ART } from '../../constants/arenaArt';
import { useArenaMutation } from '../../hooks/arena/useArenaMutation';
import { useNameSchema } from '../../hooks/arena/useNameSchema';

const NEW_CLAN: ClanFields = { name: '', emblem: 'wolf' };

/** Edits the founder's clan, or creates one when the route has no params. */
export function ClanEditorScreen({
  route: { params },
}: StaticScreenProps<ClanFields | undefined>): ReactNode {
  const { t } = useTranslation('arena');
  const schema = z.object({ name: useNameSchema(CLAN_NAME_LENGTH_RANGE), emblem: emblemSchema });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: params ?? NEW_CLAN });
  const emblem = useWatch({ control: form.control, name: 'emblem' });
  const save = useArenaMutation(params ? updateClanContract : createClanContract, {
    onFailure: (message) => form.setError('name', { message }),
  });

  return (
    <FormScreen title={t(params ? 'clan.edit' : 'clan.new')} form={form} onSave={save.run}>
      <Column align="center">
        <ArtTile source={EMBLEM_ART[emblem]} size={104} />
      </Column>
      <FormField
        control={form.control}
        name="name"
        label={t('clan.name')}
        autoCorrect={false}
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="emblem"
        render={({ field }) => <EmblemPicker value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
