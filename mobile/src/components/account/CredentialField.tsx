import { type ReactNode, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { sizes } from '../../constants/tokens';
import { useIssueMessage } from '../../hooks/account/useAccountMessages';
import { FormField } from '../ui/FormField';
import { Icon } from '../ui/Icon';
import type { TextFieldProps } from '../ui/TextField';

interface FieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A form field whose schema reports a `CredentialIssue`. */
function CredentialField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string },
): ReactNode {
  const getIssueMessage = useIssueMessage();
  return <FormField {...props} autoCapitalize="none" autoCorrect={false} formatError={getIssueMessage} />;
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('account');
  return (
    <CredentialField
      label={t('email')}
      placeholder={t('address.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('account');
  return (
    <CredentialField
      label={t('phone')}
      placeholder={t('address.phonePlaceholder')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  const visibilityToggle = (
    <TextInput.Icon
      icon={() => <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />}
      accessibilityLabel={t(isVisible ? 'password.hide' : 'password.show')}
      forceTextInputFocus={false}
      style={styles.visibilityToggle}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <CredentialField
      label={t('password.label')}
      secureTextEntry={!isVisible}
      right={visibilityToggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visibilityToggle: { width: sizes.touchTarget, height: sizes.touchTarget, margin: 0 },
});
