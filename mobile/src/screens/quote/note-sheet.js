import { LIMITS, rideRequestSchema } from '@taxi-request/common';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { FormField } from '@/forms/form-field';
import { useSchemaForm } from '@/forms/use-schema-form';
import { draftTrip } from '@/state/trip-draft';

const noteFormSchema = rideRequestSchema.pick({ note: true });

/** Every way of closing it keeps the note, so one that is too long has to be shortened first. */
export function NoteSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, {
    mode: 'onChange',
    defaultValues: { note: draft.note },
  });
  const keep = handleSubmit(({ note }) => {
    draftTrip({ note });
    onClose();
  });

  return (
    <Sheet
      title={t('quote.note.title')}
      onClose={keep}
      footer={<Button label={t('quote.note.done')} onPress={keep} />}
    >
      <FormField
        control={control}
        name="note"
        hideLabel
        autoFocus
        multiline
        numberOfLines={4}
        label={t('quote.note.title')}
        placeholder={t('quote.note.placeholder')}
        hint={t('quote.note.hint')}
        limit={LIMITS.noteLength}
      />
    </Sheet>
  );
}
