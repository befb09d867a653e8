import type { FieldName } from './form';

interface Focusable {
  focus(): void;
}

/** Moves the focus to a field by name, even one that the list has yet to draw. */
export function createFocusKeeper() {
  const inputs = new Map<FieldName, Focusable>();
  let wanted: FieldName | null = null;
  let scrollTo: (name: FieldName) => unknown = () => undefined;

  /** Scrolls first, for a field that may be far out of view. */
  async function reveal(name: FieldName) {
    await scrollTo(name);
    inputs.get(name)?.focus();
  }

  return {
    reveal,

    /** Returns its undoing, as a ref callback does. */
    attach(name: FieldName, input: Focusable) {
      inputs.set(name, input);
      if (name === wanted) {
        wanted = null;
        input.focus();
      }
      return () => {
        if (inputs.get(name) === input) inputs.delete(name);
      };
    },

    focus(name: FieldName) {
      const input = inputs.get(name);
      if (input) return input.focus();
      // A new line takes the focus as it is drawn, so that the very next key reaches it.
      wanted = name;
      requestAnimationFrame(() => {
        if (wanted !== name) return;
        wanted = null;
        void reveal(name);
      });
    },

    onScrollRequest(listener: typeof scrollTo) {
      scrollTo = listener;
    },
  };
}

export type FocusKeeper = ReturnType<typeof createFocusKeeper>;
