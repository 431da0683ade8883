import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

function describeIssue(t, issue) {
  if (issue.code === 'too_big') return t('common.validation.tooLong', { limit: issue.maximum });
  if (issue.code === 'too_small' && issue.minimum > 1) {
    return t('common.validation.tooShort', { limit: issue.minimum });
  }
  return t('common.validation.required');
}

/** `useForm`, checked by one of the API's own schemas, with errors in the user's language. */
export function useSchemaForm(schema, options) {
  const { t } = useTranslation();
  const resolver = zodResolver(schema, { error: (issue) => describeIssue(t, issue) });
  return useForm({ resolver, ...options });
}
