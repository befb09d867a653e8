import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import App from '../../App';
import { phone } from './phone';

export const isIos = Platform.OS === 'ios';
export const until = (check) => waitFor(check, { timeout: 20_000, interval: 15 });

const all = (id) => screen.queryAllByTestId(id);
const find = (id) => until(() => screen.getAllByTestId(id)[0]);

function isInert(element) {
  const style = [element?.props.style].flat(Infinity);
  return (
    Boolean(element) &&
    (style.some((it) => it?.pointerEvents === 'box-only') || isInert(element.parent))
  );
}

/** Waits, as a thumb would, until the control is on, and its sheet has stopped sliding. */
async function press(query) {
  const target = await until(() => {
    const [element] = query();
    expect(element).toBeEnabled();
    expect(isInert(element)).toBe(false);
    return element;
  });
  await fireEvent.press(target);
}

async function handedOver(tap) {
  const before = phone.shared.length;
  await tap();
  await until(() => expect(phone.shared).toHaveLength(before + 1));
  return phone.shared.at(-1);
}

export const app = {
  find,
  tap: (id) => press(() => screen.getAllByTestId(id)),
  tapNamed: (name) => press(() => screen.getAllByLabelText(name)),
  async type(id, text) {
    const input = await find(id);
    await fireEvent(input, 'focus');
    await fireEvent.changeText(input, text);
  },
  sees: (id, text) => until(() => expect(all(id)[0]).toHaveTextContent(text)),
  seesText: (text) => until(() => screen.getByText(text)),
  holds: (id, value) => until(() => expect(all(id)[0]).toHaveDisplayValue(value)),
  counts: (id, count) => until(() => expect(all(id).length).toBe(count)),
  isDisabled: (id) => until(() => expect(all(id)[0]).toBeDisabled()),

  /** The native stack's own back button or gesture. */
  async back() {
    const top = screen.container.queryAll((it) => Boolean(it.props.onDismissed)).at(-1);
    const event = top.props.preventNativeDismiss ? 'onNativeDismissCancelled' : 'onDismissed';
    await act(async () => top.props[event]({ nativeEvent: { dismissCount: 1 } }));
  },

  /** A kill: nothing more reaches the database from the app that was running. */
  async restart() {
    phone.beforeSql = () => {
      throw new Error('killed');
    };
    await screen.unmount();
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    phone.beforeSql = () => undefined;
    await render(<App />);
  },

  becomes: (state) =>
    act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    }),

  goOffline: () => (phone.store.isReachable = false),

  exported: (id) =>
    handedOver(async () => {
      await app.tap(id);
      if (!isIos) await app.tap('to-share');
    }),

  async picks(id, text) {
    phone.pickedText = text;
    await app.tap(id);
  },

  async printed(id) {
    const before = phone.shared.length;
    // A seller with no business name is asked for one, and here goes on without.
    const isAsked = () => !id.startsWith('business') && all('business-skip').length > 0;
    const { text } = await handedOver(async () => {
      await app.tap(id);
      await until(() => expect(isAsked() || phone.shared.length > before).toBe(true));
      if (isAsked()) await app.tap('business-skip');
    });
    return text.replace(/<[^>]*>/g, ' ');
  },
};

export async function launchApp() {
  await render(<App />);
  await app.tap('disclaimer-accept');
  await app.seesText('No receipts yet');
}
