import { useServices } from '../../context/services';
import type { Hundredths } from '../../domain/money';
import { LiveText } from '../../native/live';
import { useEditor } from './editorContext';
import type { Reading } from './reading';

export function LiveAmount({ of }: { of(reading: Reading): Hundredths | undefined }) {
  const { formats } = useServices();
  const { session } = useEditor();
  function read() {
    const value = of(session.getState().reading);
    return value === undefined ? '–' : formats.amount(value);
  }
  return <LiveText subscribe={session.subscribe} read={read} />;
}
