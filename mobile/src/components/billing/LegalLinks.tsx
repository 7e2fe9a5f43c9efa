import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Both stores require these links wherever a subscription is sold. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation('billing');
  const { billing, browser } = useServices();
  return (
    <Row justify="center" wrap>
      {(['termsOfUse', 'privacyPolicy'] as const).map((name) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => browser.openUrl(billing.legalUrls[name])}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t(`offer.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
