import { createContext, useContext } from 'react';
import { useUser } from '@/src/hooks/auth/useUser';
import type { AppFeature, Entry } from './feature';

/** Hub screens read the features from here. Importing the list would be a cycle, since they are on it. */
export const FeaturesContext = createContext<AppFeature[]>([]);

export function useFeatures(): AppFeature[] {
  return useContext(FeaturesContext);
}

export const byOrder = (a: { order: number }, b: { order: number }): number => a.order - b.order;

export function useEntries(place: Entry['place']): Entry[] {
  const { staff } = useUser();
  return useFeatures()
    .flatMap((feature) => feature.entries ?? [])
    .filter((entry) => entry.place === place && (staff || !entry.staffOnly))
    .sort(byOrder);
}
