import { parseInviteCode } from '@dayring/core/arena/inviteCode';
import { requestFriendContract } from '@dayring/core/arena/socialContracts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../hooks/app/showToast';
import { useArenaMutation } from '../../../hooks/arena/useArenaMutation';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Sheet, SheetBody } from '../../ui/Sheet';

interface AddFriendProps {
  initialCode: string;
  onClose: () => void;
}

export function AddFriendSheet(props: AddFriendProps): ReactNode {
  const { t } = useTranslation('arena');
  return (
    <Sheet title={t('friends.add')} onClose={props.onClose}>
      <AddFriendForm {...props} />
    </Sheet>
  );
}

function AddFriendForm({ initialCode, onClose }: AddFriendProps): ReactNode {
  const { t } = useTranslation('arena');
  const form = useForm({ defaultValues: { text: initialCode } });
  const showError = (message: string): void => form.setError('text', { message });
  const request = useArenaMutation(requestFriendContract, {
    onSuccess: ({ nickname, isFriend }) => {
      showToast({ message: t(isFriend ? 'friends.added' : 'friends.requested', { nickname }) });
      onClose();
    },
    onFailure: showError,
  });

  const submitForm = form.handleSubmit(async ({ text }) => {
    const code = parseInviteCode(text);
    if (code === null) showError(t('friends.invalidCode'));
    else await request.run({ code });
  });

  return (
    <SheetBody
      footer={<Button label={t('friends.send')} isLoading={request.isPending} onPress={submitForm} />}
    >
      <FormField
        control={form.control}
        name="text"
        label={t('friends.codeLabel')}
        autoFocus={initialCode === ''}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </SheetBody>
  );
}
