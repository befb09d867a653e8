import { useOverlays } from './overlays';
import { useSettings } from './queries';

/** Gives the props of a control that only Pro may use: for a free user it opens the upgrade sheet. */
export function useProGate() {
  const { isPro } = useSettings();
  const { openUpgrade } = useOverlays();
  return (onPress: () => void) => ({
    locked: !isPro,
    onPress: isPro ? onPress : () => void openUpgrade(),
  });
}
