// Stands in for socket.io-client. A test plays the server's side through `socketServer`.
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

let sockets;
let handshakeError;
let answers;
let asked;

export const socketServer = {
  /** From now on, admits every socket and acknowledges every event with no result. */
  reset() {
    sockets = [];
    handshakeError = null;
    answers = {};
    asked = [];
  },

  /** Sends an event to the app. */
  tell: (event, payload) => act(async () => sockets.at(-1).events.emit(event, payload)),

  /** Answers an event with `answer(payload)`, which gives `{ result }` or `{ error }`, or throws if lost. */
  answer: (event, answer) => void (answers[event] = answer),

  /** The payloads that the app has sent with an event. */
  heard: (event) => asked.filter((ask) => ask.event === event).map(({ payload }) => payload),

  /** Drops the socket and turns new ones away: with the API's `code`, or as if out of reach. */
  goDown(code) {
    handshakeError = Object.assign(new Error(code), { data: code && { code } });
    return socketServer.tell('disconnect');
  },

  comeBack: () => void (handshakeError = null),
  attempts: () => sockets.length,
  openSockets: () => sockets.filter((socket) => socket.open),
};

socketServer.reset();

export function io(origin, { auth }) {
  const events = new EventEmitter();
  const socket = {
    auth,
    events,
    open: true,
    on: (event, handle) => events.on(event, handle),
    off: () => events.removeAllListeners() && socket,
    disconnect: () => void (socket.open = false),
    async emitWithAck(event, payload) {
      asked.push({ event, payload });
      return answers[event]?.(payload) ?? { result: null };
    },
  };
  sockets.push(socket);
  Promise.resolve().then(() =>
    handshakeError ? events.emit('connect_error', handshakeError) : events.emit('connect'),
  );
  return socket;
}
