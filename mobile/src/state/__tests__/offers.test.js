import { anId } from '@/testing/fixtures';
import { anOffer } from '@/testing/ride-fixtures';
import { addOffer, closeOffer, reconcileOffers, settleOffer, useOffers } from '../offers';

const [first, second, third] = [1, 2, 3].map((number) => anOffer({ rideId: anId(number) }));
const shown = () => useOffers.getState().offers;

jest.useFakeTimers();
beforeEach(() => useOffers.setState(useOffers.getInitialState()));

test('the server’s list drops what has closed unheard, and adds the rest at the end', () => {
  [first, second].forEach(addOffer);
  reconcileOffers([third, second], shown());
  expect(shown()).toEqual([second, third]);
});

test('a slow list does not drop an offer that came meanwhile', () => {
  const shownWhenAsked = shown();
  addOffer(first);
  reconcileOffers([], shownWhenAsked);
  expect(shown()).toEqual([first]);
});

test('a slow list does not bring back what was taken or dismissed meanwhile', () => {
  closeOffer({ rideId: first.rideId, reason: 'taken' });
  settleOffer(second.rideId);
  reconcileOffers([first, second], []);
  expect(shown()).toEqual([]);
});
