import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Waits for a button, presses it, and lets all that it sets off at once happen. */
export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Lets fake time pass. */
export const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Puts the app in the `background`, or makes it `active` again. */
export const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    const { calls, results } = AppState.addEventListener.mock;
    const isSubscribed = (call, index) => results[index].value.remove.mock.calls.length === 0;
    for (const [, listener] of calls.filter(isSubscribed)) listener(state);
  });
