import { useServices } from '../../context/services';
import type { Hundredths } from '../../domain/money';
import { LiveText } from '../../native/views/live';
import { useEditor } from './editorContext';
import type { ParsedForm } from './reading';

export function LiveAmount({ of }: { of(reading: ParsedForm): Hundredths | undefined }) {
  const { formats } = useServices();
  const { session } = useEditor();
  function read() {
    const value = of(session.getState().reading);
    return value === undefined ? '–' : formats.amount(value);
  }
  return <LiveText subscribe={session.subscribe} read={read} />;
}
