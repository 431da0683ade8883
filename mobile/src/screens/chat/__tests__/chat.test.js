import { CLIENT_EVENTS, LIMITS, SECOND_MS, SERVER_EVENTS } from '@taxi-request/common';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@/testing/fake-api';
import { socketServer } from '@/testing/fake-socket';
import { renderApp } from '@/testing/render-app';
import { DRIVER, PASSENGER, RIDE_ID, aMessage, aRide, holdRide } from '@/testing/ride-fixtures';
import { moveApp, passTime, press } from '@/testing/user-actions';

const stored = (draft) => aMessage({ ...draft, senderId: PASSENGER.id });
const acknowledge = (draft) => ({ result: stored(draft) });
const loseAnswer = () => Promise.reject(new Error('operation has timed out'));

const box = () => screen.getByPlaceholderText('Write a message');

async function openChat(answers) {
  fakeApi({ ...holdRide(aRide('arriving')).answers, ...answers });
  renderApp('/', { user: PASSENGER });
  await press('Message');
  await screen.findByText('No messages');
}

async function write(words) {
  fireEvent.changeText(box(), words);
  await press('Send');
}

test('check 9: chat', async () => {
  socketServer.answer(CLIENT_EVENTS.chatSend, acknowledge);
  await openChat();

  await write('At exit B');
  expect(await screen.findByTestId('message')).toHaveTextContent(/At exit B.*Sent/);
  expect(box()).toHaveDisplayValue('');

  const mark = { rideId: RIDE_ID, readerId: DRIVER.id, readAt: aMessage().sentAt };
  await socketServer.tell(SERVER_EVENTS.chatRead, mark);
  expect(screen.getByTestId('message')).toHaveTextContent(/At exit B.*Read/);

  await socketServer.tell(SERVER_EVENTS.chatMessage, aMessage({ body: 'Five minutes' }));
  await screen.findByText('Five minutes');
  expect(socketServer.heard(CLIENT_EVENTS.chatRead)).toEqual([{ rideId: RIDE_ID }]);
});

test('a message is not marked read while the app is behind another', async () => {
  await openChat();
  await moveApp('background');
  await socketServer.tell(SERVER_EVENTS.chatMessage, aMessage());
  expect(socketServer.heard(CLIENT_EVENTS.chatRead)).toEqual([]);

  await moveApp('active');
  expect(socketServer.heard(CLIENT_EVENTS.chatRead)).toContainEqual({ rideId: RIDE_ID });
});

test('a message past the limit is refused, and its text outlives the screen', async () => {
  const tooLong = 'a'.repeat(LIMITS.messageLength + 1);
  await openChat();
  await write(tooLong);
  expect(screen.getByText('Use at most 500 characters.')).toBeVisible();
  expect(socketServer.heard(CLIENT_EVENTS.chatSend)).toEqual([]);

  await press('Back');
  await press('Message');
  expect(box()).toHaveDisplayValue(tooLong);
});

test('Retry sends a message under the same id', async () => {
  socketServer.answer(CLIENT_EVENTS.chatSend, loseAnswer);
  await openChat();
  await write('At exit B');
  await screen.findByText(/can’t reach the server/);

  socketServer.answer(CLIENT_EVENTS.chatSend, acknowledge);
  await passTime(2 * SECOND_MS);
  expect(socketServer.heard(CLIENT_EVENTS.chatSend)).toHaveLength(1);
  await press('Retry');

  await screen.findByTestId('message');
  const [first, second] = socketServer.heard(CLIENT_EVENTS.chatSend);
  expect(second).toEqual(first);
  expect(first.id).toEqual(expect.any(String));
});

test('a message whose answer alone was lost turns up as sent', async () => {
  socketServer.answer(CLIENT_EVENTS.chatSend, loseAnswer);
  await openChat({
    [`GET /rides/${RIDE_ID}/messages`]: () =>
      socketServer.heard(CLIENT_EVENTS.chatSend).map(stored),
  });
  await write('At exit B');

  await screen.findByTestId('message');
  expect(box()).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
