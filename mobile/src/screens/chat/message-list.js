import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { MessageBubble } from './message-bubble';

const START_AT_NEWEST = { startRenderingFromBottom: true };

/** Shows the newest message when one comes, and when the keyboard or a long draft takes room. */
export function MessageList({ messages }) {
  const list = useRef(null);
  // FlashList's own scrollToEnd waits a tick, and throws if the screen has closed by then.
  const showNewest = () =>
    void list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  useEffect(showNewest, [messages.length]);
  return (
    <FlashList
      ref={list}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageBubble message={item} />}
      maintainVisibleContentPosition={START_AT_NEWEST}
      onLayout={showNewest}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
