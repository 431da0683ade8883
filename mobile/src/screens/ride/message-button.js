import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { colours, radius, space } from '@/design/tokens';
import { useUnreadMessages } from '@/state/chats';

export const openChat = (ride) => router.push(`/chat/${ride.id}`);

/** Opens the ride's chat, and counts the unread messages. `compact` is a square for beside a button. */
export function MessageButton({ ride, compact }) {
  const { t } = useTranslation();
  const count = useUnreadMessages(ride.id).length;
  const Control = compact ? IconButton : Button;
  return (
    <View>
      <Control
        {...(compact && { tall: true })}
        icon={MessageCircle}
        label={t('rides.message')}
        aria-label={count > 0 ? t('rides.unreadMessages', { count }) : t('rides.message')}
        onPress={() => openChat(ride)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" tone="page">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
});
