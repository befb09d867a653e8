import type { FieldName } from './form';

interface Focusable {
  focus(): void;
}

/** Moves the focus to a field by name, even one that the list has yet to draw. */
export function createFocusKeeper() {
  const inputs = new Map<FieldName, Focusable>();
  let wanted: FieldName | null = null;
  let scrollTo: (name: FieldName) => unknown = () => undefined;

  /** A field that isn't there takes the focus as it is drawn, so that the very next key reaches it. */
  function want(name: FieldName) {
    const input = inputs.get(name);
    wanted = input ? null : name;
    input?.focus();
  }

  /** Scrolls first, for a field that may be far out of view. */
  async function reveal(name: FieldName) {
    wanted = null;
    await scrollTo(name);
    want(name);
  }

  return {
    reveal,

    /** Returns its undoing, as a ref callback does. */
    attach(name: FieldName, input: Focusable) {
      inputs.set(name, input);
      if (name === wanted) want(name);
      return () => {
        if (inputs.get(name) === input) inputs.delete(name);
      };
    },

    focus(name: FieldName) {
      want(name);
      if (wanted) requestAnimationFrame(() => wanted === name && void reveal(name));
    },

    onScrollRequest(listener: typeof scrollTo) {
      scrollTo = listener;
    },
  };
}

export type FocusKeeper = ReturnType<typeof createFocusKeeper>;
