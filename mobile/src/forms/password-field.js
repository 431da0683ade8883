import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@taxi-request/common';
import { IconButton } from '@/components/button';
import { FormField } from './form-field';

/** A FormField for a password, which can be shown. `isNew` when one is being chosen. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint', { limit: LIMITS.passwordMinLength }) : undefined}
      trailing={
        <IconButton
          plain
          tone="muted"
          icon={shown ? EyeOff : Eye}
          label={shown ? t('account.hideCharacters') : t('account.showCharacters')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
