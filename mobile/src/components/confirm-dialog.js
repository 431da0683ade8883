import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

/** Asks before an action, and shows its `error` in place. Shown while it is mounted. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      {!!text && <Text tone="soft">{text}</Text>}
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
