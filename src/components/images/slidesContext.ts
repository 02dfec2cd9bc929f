import { createContext, type ReactNode } from 'react';
import type { SlidesProps } from './Slides';

/**
 * The app's root hands the viewer its slides, loaded on first use. Imported directly, their gesture
 * libraries would be shared by two lazy chunks, and Metro would move them into the first web load.
 */
export const SlidesContext = createContext<(props: SlidesProps) => ReactNode>(() => null);
