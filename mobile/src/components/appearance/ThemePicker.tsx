import { THEME_IDS, type ThemeId, themeSetting } from '@dayring/core/settings/appearance';
import { listOwnedThemeIds } from '@dayring/core/wallet/shop';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeOption } from './ThemeOption';
import { useTheme } from '../../context/ThemeContext';
import { useLibrary } from '../../hooks/diary/useRecords';
import { useSetting } from '../../hooks/settings/useSetting';
import { ListGroup, SwitchRow } from '../ui/List';
import { Column, Row } from '../ui/Stack';
import { PurchaseSheet } from '../wallet/PurchaseSheet';

export function ThemePicker(): ReactNode {
  const { t } = useTranslation('settings');
  const activeThemeId = useTheme().id;
  const [choice, saveChoice] = useSetting(themeSetting);
  const ownedThemeIds = useLibrary(listOwnedThemeIds);
  const [offeredThemeId, setOfferedThemeId] = useState<ThemeId | null>(null);

  function renderOption(themeId: ThemeId): ReactNode {
    const isOwned = ownedThemeIds.includes(themeId);
    return (
      <ThemeOption
        key={themeId}
        themeId={themeId}
        isOwned={isOwned}
        isSelected={themeId === activeThemeId}
        onPress={() => (isOwned ? saveChoice(themeId) : setOfferedThemeId(themeId))}
      />
    );
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="contrast-outline"
          title={t('system')}
          subtitle={t('appearance.systemDetail')}
          isOn={choice === 'system'}
          onChange={(isOn) => saveChoice(isOn ? 'system' : activeThemeId)}
        />
      </ListGroup>
      <Column gap="sm" role="radiogroup" aria-label={t('appearance.theme')}>
        {chunk(THEME_IDS, 2).map((themeIds) => (
          <Row key={themeIds[0]} gap="sm" align="stretch">
            {themeIds.map(renderOption)}
          </Row>
        ))}
      </Column>
      {offeredThemeId && (
        <PurchaseSheet
          item={{ kind: 'theme', themeId: offeredThemeId }}
          onClose={() => setOfferedThemeId(null)}
        />
      )}
    </>
  );
}
