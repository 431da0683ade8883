import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { colours, radius, space, tint } from '@/design/tokens';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/state/session';

export function MessageBubble({ message: { senderId, body, sentAt, readAt } }) {
  const format = useFormat();
  const isOwn = senderId === useUser()?.id;
  return (
    <View accessible testID="message" style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
      <Text selectable>{body}</Text>
      <View style={styles.footnote}>
        <Text variant="caption" tone="soft" figures>
          {format.time(sentAt)}
        </Text>
        {isOwn && <ReadMark isRead={Boolean(readAt)} />}
      </View>
    </View>
  );
}

function ReadMark({ isRead }) {
  const { t } = useTranslation();
  const tone = isRead ? 'accent' : 'soft';
  return (
    <>
      <Icon icon={isRead ? CheckCheck : Check} tone={tone} size="sm" />
      <Text variant="caption" tone={tone}>
        {isRead ? t('chat.read') : t('chat.sent')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xxs,
    backgroundColor: tint('violet', 0.2),
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xxs,
    backgroundColor: colours.raised,
  },
  footnote: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xxs },
});
