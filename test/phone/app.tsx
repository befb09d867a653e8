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

const isGuarded = () => all('tap-guard').length > 0;

/** A closed line has no inputs, so a seller taps it first. */
async function openLine(id) {
  const [, row] = /^(line-\d+)-/.exec(id) ?? [];
  if (!row) return;
  await until(() => expect([...all(row), ...all(id)]).not.toEqual([]));
  if (all(row).length > 0) await app.tap(row);
}

/** Waits, as a thumb would, until the control is on, and its sheet has stopped sliding. */
async function press(query) {
  const target = await until(() => {
    const [element] = query();
    expect(element).toBeEnabled();
    expect(isInert(element)).toBe(false);
    expect(isGuarded()).toBe(false);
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
  /** The second tap lands on whatever has that id by then, unless something is in its way. */
  async tapTwice(id) {
    // Nothing here has a place, so a guard that knows of the tap covers all.
    await until(() => expect(isGuarded()).toBe(false));
    let guard = await find(id);
    while (!guard.props.onStartShouldSetResponderCapture) guard = guard.parent;
    guard.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 0, pageY: 0 } });
    await app.tap(id);
    const [again] = all(id);
    if (again && !isGuarded()) await fireEvent.press(again);
  },
  async typeAfterScrolling(id, text) {
    await openLine(id);
    const input = await find(id);
    await fireEvent(input, 'focus');
    await fireEvent.scroll(await find('editor-list'), {
      nativeEvent: { contentOffset: { y: 20_000 } },
    });
    await fireEvent.changeText(input, input.props.value + text);
  },
  /** Makes the database keep every write waiting, until the function that this returns is called. */
  async holdWrites() {
    const { promise, resolve } = Promise.withResolvers();
    phone.writing = promise;
    return () => act(async () => resolve());
  },
  lists: (id, texts) =>
    until(() => {
      expect(all(id)).toHaveLength(texts.length);
      texts.forEach((text, at) => expect(all(id)[at]).toHaveTextContent(text));
    }),
  isChecked: (id) => until(() => expect(all(id)[0]).toBeChecked()),
  hasTitle: (title) =>
    until(() =>
      expect(screen.container.queryAll((it) => it.props.title === title)).not.toEqual([]),
    ),
  async type(id, text) {
    await openLine(id);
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

  async exported(id, backupAnswer = 'confirm') {
    const file = await handedOver(async () => {
      await app.tap(id);
      if (!isIos) await app.tap('to-share');
    });
    if (id !== 'backup') return file;
    await app.tap(backupAnswer);
    await app.counts(backupAnswer, 0);
    return file;
  },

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
