import { LIMITS, messageBodySchema } from '@taxi-request/common';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSendMessage } from '@/api/chat';
import { ErrorBanner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { TextField } from '@/components/text-field';
import { size, space } from '@/design/tokens';
import { useChat, writeDraft } from '@/state/chats';

const COUNT_FROM_LENGTH = LIMITS.messageLength * 0.8;

/** The text stays in the box until the server has stored it. */
export function Composer({ rideId }) {
  const { t } = useTranslation();
  const { draft } = useChat(rideId);
  const { mutate, isPending, error, variables } = useSendMessage(rideId);

  const { success: isValid, error: invalidity } = messageBodySchema.safeParse(draft.body);
  const canSend = isValid && !isPending;
  const send = () => canSend && mutate(draft);

  const problems = {
    too_big: t('common.validation.tooLong', { limit: LIMITS.messageLength }),
    custom: t('common.validation.invalid'),
  };

  return (
    <>
      {variables?.id === draft.id && <ErrorBanner error={error} onRetry={send} />}
      <TextField
        hideLabel
        label={t('chat.message')}
        placeholder={t('chat.placeholder')}
        value={draft.body}
        onChangeText={(body) => writeDraft(rideId, body)}
        error={problems[invalidity?.issues[0].code]}
        limit={draft.body.length >= COUNT_FROM_LENGTH ? LIMITS.messageLength : undefined}
        multiline
        contentStyle={styles.text}
        trailing={
          <IconButton
            plain
            icon={SendHorizontal}
            tone="accent"
            label={t('chat.send')}
            disabled={!canSend}
            onPress={send}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    maxHeight: 132,
    paddingTop: space.md,
    paddingBottom: space.md,
    paddingRight: size.button,
    // A phone's box grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
