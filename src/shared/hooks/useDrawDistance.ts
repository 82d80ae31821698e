import {useEffect, useState} from 'react';
import {SEARCH_DELAY_MS} from '../../config';

const MIN_DISTANCE = 50;
const MAX_DISTANCE = 1550;
const STEP_DISTANCE = 500;
const STEP_DELAY_MS = 80;
// Longer than the search debounce, so that the distance stays minimal during typing.
const FIRST_STEP_DELAY_MS = SEARCH_DELAY_MS + 200;

/**
 * FlashList's `drawDistance` for a long list. A change of `resetKey` minimizes
 * it, so that new results paint quickly. It then grows in steps to a buffer
 * that a fling cannot outrun.
 */
export function useDrawDistance(resetKey: string): number {
  const [state, setState] = useState({resetKey, distance: MIN_DISTANCE});
  if (state.resetKey !== resetKey) {
    setState({resetKey, distance: MIN_DISTANCE});
  }

  useEffect(() => {
    if (state.distance >= MAX_DISTANCE) {
      return undefined;
    }
    const timer = setTimeout(
      () => setState({...state, distance: state.distance + STEP_DISTANCE}),
      state.distance === MIN_DISTANCE ? FIRST_STEP_DELAY_MS : STEP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return state.distance;
}
