import { atom, useAtom } from 'jotai';
import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';

/** What must show above everything: the confirm dialog, the upsell sheet, toasts. */
export const OverlaysContext = createContext<ReactNode>(null);

const layersAtom = atom<string[]>([]);

/**
 * Draws the overlays if this is the newest layer. The root has one and so does every modal, because
 * iOS presents a second modal only from inside the first.
 */
export function TopLayer({ root }: { root?: boolean }): ReactNode {
  const id = useId();
  const overlays = useContext(OverlaysContext);
  const [layers, setLayers] = useAtom(layersAtom);

  useEffect(() => {
    if (root) return;
    setLayers((open) => [...open, id]);
    return () => setLayers((open) => open.filter((layer) => layer !== id));
  }, [id, root, setLayers]);

  return layers.at(-1) === (root ? undefined : id) ? overlays : null;
}
