import { getRandomBytes } from 'expo-crypto';
import { v4 as uuidFrom } from 'uuid';
import { useUser } from './session';
import { createUserStore } from './user-store';

const EMPTY_CHAT = { messages: [], draft: { id: null, body: '' } };

/** Each ride's `{ messages, draft }`, by the ride's id. A draft outlives the chat screen. */
const useChats = createUserStore({});

export const useChat = (rideId) => useChats((chats) => chats[rideId] ?? EMPTY_CHAT);

/** The other side's messages that this user has not read. */
export function useUnreadMessages(rideId) {
  const userId = useUser()?.id;
  return useChat(rideId).messages.filter(({ senderId, readAt }) => senderId !== userId && !readAt);
}

function changeChat(rideId, change) {
  const chat = useChats.getState()[rideId] ?? EMPTY_CHAT;
  useChats.setState({ [rideId]: { ...chat, ...change(chat) } });
}

// A browser has `randomUUID` only over HTTPS, which a server on the local network lacks.
const newId = () => uuidFrom({ random: getRandomBytes(16) });

/** The id stays with the text, so that sending the same draft twice stores one message. */
export const writeDraft = (rideId, body) =>
  changeChat(rideId, () => ({ draft: { id: newId(), body } }));

/** One copy of each message, in the order first met. A late copy never makes one unread again. */
function withMessages({ draft }, copies) {
  const byId = new Map();
  for (const message of copies) {
    if (!byId.get(message.id)?.readAt) byId.set(message.id, message);
  }
  return { messages: [...byId.values()], draft: byId.has(draft.id) ? EMPTY_CHAT.draft : draft };
}

export const storeMessage = (message) =>
  changeChat(message.rideId, (chat) => withMessages(chat, [...chat.messages, message]));

/** Takes in the server's list, which sets the order. Messages that came meanwhile follow it. */
export const reconcileMessages = (rideId, messages) =>
  changeChat(rideId, (chat) => withMessages(chat, [...messages, ...chat.messages]));

export function storeReadMark({ rideId, readerId, readAt }) {
  const wasSeen = (message) => message.senderId !== readerId && message.sentAt <= readAt;
  changeChat(rideId, ({ messages }) => ({
    messages: messages.map((message) => (wasSeen(message) ? { ...message, readAt } : message)),
  }));
}
