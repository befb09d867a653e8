import { useStackNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';

/** Makes a Draft, blank or as a copy, and opens it. At the free limit it offers Pro. */
export function useNewReceipt(): (originalId?: string) => void {
  const { store } = useServices();
  const navigation = useStackNavigation();
  const task = useTask<'new'>();
  return (originalId) =>
    task.run('new', async () => {
      // A screen can still be tapped while the editor slides in.
      if (!navigation.isFocused()) return;
      const id = await (originalId ? store.duplicate(originalId) : store.createDraft());
      // The user went elsewhere meanwhile, and a Draft that no editor shows must not stay.
      if (navigation.isFocused()) navigation.navigate('Editor', { id });
      else await store.abandonEdit(id);
    });
}
