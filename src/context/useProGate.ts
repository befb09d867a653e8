import { useOverlays } from './overlays';
import { useSettings } from './queries';

/** Gives the props of a control that needs Pro. A free user is offered it first, and then goes on. */
export function useProGate() {
  const { isPro } = useSettings();
  const { openUpgrade } = useOverlays();
  return (onPress: () => void) => ({
    locked: !isPro,
    onPress: isPro ? onPress : () => void openUpgrade().then((bought) => bought && onPress()),
  });
}
