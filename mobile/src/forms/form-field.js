import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/text-field';

/** A TextField bound to a form. `formatError` says what a well-formed value looks like. */
export function FormField({ control, name, formatError, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { error } = fieldState;
  // The schemas word these two kinds of error themselves, in English.
  const isMalformed = error?.type === 'invalid_format' || error?.type === 'custom';
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={isMalformed ? (formatError ?? t('common.validation.invalid')) : error?.message}
      {...props}
    />
  );
}
