import {useEffect} from 'react';
import {create} from 'zustand';
import {useRouter} from '../../../shared';

// Screen params live in the URL, which cannot hold hundreds of serials.
const useSelectionStore = create<{serials: string[]}>(() => ({serials: []}));

/** Returns a function that opens the Labels screen prefilled with `serials`. */
export function useOpenLabels(): (serials: string[]) => void {
  const router = useRouter();
  return serials => {
    useSelectionStore.setState({serials});
    router.openScreen('Labels');
  };
}

/** Returns the serials given to `useOpenLabels`, and clears them on unmount. */
export function useLabelSelection(): string[] {
  useEffect(() => () => useSelectionStore.setState({serials: []}), []);
  return useSelectionStore(state => state.serials);
}
