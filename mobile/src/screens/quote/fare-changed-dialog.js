import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useFormat } from '@/i18n/format';
import { FareHeadline } from './fare-headline';

export function FareChangedDialog({ sending: { fareChange, send, dismiss } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ConfirmDialog
      title={t('quote.changed.title')}
      text={t('quote.changed.text', { fare: format.fare(fareChange.before) })}
      confirmLabel={t('quote.changed.confirm')}
      onConfirm={send}
      onCancel={dismiss}
    >
      <FareHeadline quote={fareChange.after} />
    </ConfirmDialog>
  );
}
