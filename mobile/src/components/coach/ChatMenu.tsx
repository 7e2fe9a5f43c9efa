import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClearHistory } from '../../hooks/coach/useChatHistory';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { type MenuItem, MenuSheet } from '../workouts/MenuSheet';

export function ChatMenu({ hasMessages }: { hasMessages: boolean }): ReactNode {
  const { t } = useTranslation(['coach', 'common']);
  const navigation = useNavigation();
  const clearHistory = useClearHistory();
  const [overlay, setOverlay] = useState<'menu' | 'clear' | null>(null);

  const items = compact<MenuItem | false>([
    { icon: 'bookmark-outline', title: t('memory.title'), onPress: () => navigation.navigate('CoachMemory') },
    hasMessages && {
      icon: 'trash-outline',
      title: t('clear.action'),
      isDestructive: true,
      onPress: () => setOverlay('clear'),
    },
  ]);

  async function confirmClear(): Promise<void> {
    await clearHistory();
    setOverlay(null);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('menu')} onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <MenuSheet title={t('title')} items={items} onClose={() => setOverlay(null)} />}
      {overlay === 'clear' && (
        <ConfirmDialog
          isDestructive
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('common:clear')}
          onConfirm={confirmClear}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
