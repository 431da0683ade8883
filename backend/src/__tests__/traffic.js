import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { nextDriverStep } from '@taxi-request/common';
import { MALAGA_CENTRE, requestRide } from '../testing/trips.js';

const QUICK_RECONNECTION = { reconnectionDelay: 50, reconnectionDelayMax: 200 };

/** Repeats one message, under one id, until it is acknowledged or the chat has closed: a person pressing Retry. */
async function chat(person, ride, acknowledged) {
  if (!person.socket.connected) return void (person.socket.active || person.socket.connect());
  if (person.draft?.rideId !== ride.id)
    person.draft = { rideId: ride.id, id: randomUUID(), body: randomUUID() };
  const { result } = await person.socket.timeout(2000).emitWithAck('chat.send', person.draft);
  if (!result) return;
  acknowledged.messages.push(result);
  person.draft = undefined;
}

const TURNS = {
  async passenger(person, ride) {
    if (!ride) return requestRide(person);
  },
  async driver(person, ride) {
    if (ride)
      return person.call(`POST /rides/${ride.id}/status`, { status: nextDriverStep(ride.status) });
    await person.call('POST /me/driver/position', MALAGA_CENTRE);
    const [offer] = await person.call('GET /offers');
    return offer && person.call(`POST /rides/${offer.rideId}/accept`);
  },
};

/**
 * Passengers and competing drivers who ride and chat without pause, whatever fails. `acknowledged` gathers all
 * that a server confirmed, and `faults` every answer that was a server error.
 */
export async function startTraffic(fleet, pairs) {
  const acknowledged = { rides: [], messages: [] };
  const faults = [];
  const people = [];
  for (let index = 0; index < pairs; index += 1) {
    people.push(
      await fleet.signUp(index),
      await fleet.signUp(index + 1, { role: 'driver', driver: { online: 1 } }),
    );
  }
  for (const person of people) person.socket = await person.connect(QUICK_RECONNECTION);

  async function takeTurn(person) {
    const { ride } = await person.call('GET /rides/active');
    if (ride?.chat === 'open') await chat(person, ride, acknowledged);
    const changed = await TURNS[person.role](person, ride);
    if (changed) acknowledged.rides.push(changed);
  }

  let running = true;
  const loops = people.map(async (person) => {
    while (running) {
      await takeTurn(person).catch((error) => error.code === 'server_error' && faults.push(error));
      await delay(20);
    }
  });

  async function stop() {
    running = false;
    await Promise.all(loops);
  }
  return { people, acknowledged, faults, stop };
}
