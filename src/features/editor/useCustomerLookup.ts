import { useServices } from '../../context/services';
import { useEditor } from './editorContext';

/** Returns a function that brings in the details of a saved customer whose whole name was typed. */
export function useCustomerLookup(): () => Promise<void> {
  const { store } = useServices();
  const editor = useEditor();
  return async () => {
    const { form, needsCustomerLookup } = editor.getState();
    if (!needsCustomerLookup) return;
    editor.applyCustomerLookup(
      form.customerName,
      await store.findCustomersByName(form.customerName),
    );
  };
}
