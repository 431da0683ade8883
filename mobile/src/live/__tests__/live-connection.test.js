import { DURATIONS, MINUTE_MS, SECOND_MS } from '@taxi-request/common';
import { act, screen } from '@testing-library/react-native';
import { useRides } from '@/state/rides';
import { endSession, useSession } from '@/state/session';
import { fakeApi, refusal } from '@/testing/fake-api';
import { socketServer } from '@/testing/fake-socket';
import { renderApp } from '@/testing/render-app';
import { PASSENGER, RIDE_ID, aMessage, aRide, holdRide } from '@/testing/ride-fixtures';
import { moveApp, passTime } from '@/testing/user-actions';

const POLL = `GET /rides/${RIDE_ID}`;

const banner = () => screen.queryByTestId('connection-banner');

/** Returns the held ride, and `answerWith(answers)`, which starts the fake API afresh with more. */
async function openOnTrip() {
  const server = holdRide(aRide('arriving'));
  const answerWith = (answers) => fakeApi({ ...server.answers, ...answers }).sent;
  answerWith();
  renderApp('/', { user: PASSENGER });
  await screen.findByText('4821 LMT');
  await passTime(SECOND_MS);
  return { ...server, answerWith };
}

test('polls every ten seconds while the socket is down, and only then', async () => {
  const { set, answerWith } = await openOnTrip();
  const sent = answerWith();
  await passTime(MINUTE_MS);
  expect(sent(POLL)).toHaveLength(0);
  expect(banner()).toBeNull();

  await socketServer.goDown();
  set(aRide('arrived'));
  await passTime(3 * DURATIONS.pollMs);
  expect(sent(POLL)).toHaveLength(3);
  expect(banner()).toBeVisible();
  expect(screen.getByText('Your taxi is here')).toBeVisible();
});

test.each([undefined, 'unavailable', 'rate_limited'])(
  'after the refusal %s, tries again ever more slowly, and catches up',
  async (code) => {
    const { answerWith } = await openOnTrip();
    await socketServer.goDown(code);
    await passTime(MINUTE_MS);
    expect(socketServer.attempts()).toBeGreaterThan(5);
    expect(socketServer.attempts()).toBeLessThan(12);

    socketServer.comeBack();
    answerWith({ [`${POLL}/messages`]: [aMessage()] });
    await passTime(MINUTE_MS);
    expect(banner()).toBeNull();
    expect(screen.getByLabelText('Message: 1 unread')).toBeVisible();
    expect(socketServer.openSockets()).toHaveLength(1);
  },
);

test('catching up is repeated if it fails on a live socket', async () => {
  const { answerWith } = await openOnTrip();
  answerWith({
    [POLL]: jest
      .fn()
      .mockRejectedValueOnce(refusal('unavailable'))
      .mockResolvedValue(aRide('arrived')),
  });
  await moveApp('background');
  await moveApp('active');
  expect(screen.queryByText('Your taxi is here')).toBeNull();

  await passTime(DURATIONS.pollMs);
  expect(screen.getByText('Your taxi is here')).toBeVisible();
});

/** Drops the socket, and returns a function that answers the poll which that sets off. */
async function holdPoll(answerWith) {
  const waiting = [];
  answerWith({ [POLL]: () => new Promise((resolve) => waiting.push(resolve)) });
  await socketServer.tell('disconnect');
  await passTime(2 * SECOND_MS);
  expect(waiting).not.toEqual([]);
  return (ride) => act(async () => waiting.forEach((resolve) => resolve(ride)));
}

test('a slow older poll does not undo a newer status', async () => {
  const { announce, answerWith } = await openOnTrip();
  const answerPoll = await holdPoll(answerWith);

  await announce(aRide('arrived'));
  await answerPoll(aRide('arriving'));
  expect(screen.getByText('Your taxi is here')).toBeVisible();
});

test('signing out closes the socket and keeps no ride, not even from a late reply', async () => {
  const { answerWith } = await openOnTrip();
  const answerPoll = await holdPoll(answerWith);

  await act(async () => endSession());
  await answerPoll(aRide('arrived'));
  expect(useRides.getState().byId).toEqual({});
  expect(socketServer.openSockets()).toEqual([]);
});

test('a handshake refused as unauthorized ends the session', async () => {
  await openOnTrip();
  await socketServer.goDown('unauthorized');
  await passTime(2 * SECOND_MS);
  expect(useSession.getState()).toMatchObject({ token: null, expired: true });
  expect(banner()).toBeNull();
});
