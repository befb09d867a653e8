import type { NavigationProp, ParamListBase } from '@react-navigation/native';

/** The tab that a job was started from. The screen of a failed start has none. */
export type Origin = NavigationProp<ParamListBase> | undefined;

/** A long job must not put a sheet over the sale that the user began meanwhile. */
export function waitForTabs(origin: Origin): Promise<void> {
  const tabs = origin?.getParent();
  if (!tabs || tabs.isFocused()) return Promise.resolve();
  return new Promise((resolve) => {
    const stopListening = tabs.addListener('focus', () => {
      stopListening();
      resolve();
    });
  });
}

/** Starts the lists afresh, since their searches and filters were about other records. */
export function resetLists(origin: Origin): void {
  if (!origin) return;
  const { index, routes } = origin.getState();
  origin.reset({
    index,
    routes: routes.map(({ name, key }) => (name === 'Settings' ? { name, key } : { name })),
  });
}
