import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { useServices } from './services';

/** Unlike the recorder's state, this does not change with the elapsed time. */
export function useIsRecording(): boolean {
  const { stateAtom } = useServices().recordings.recorder;
  return useAtomValue(useMemo(() => atom((get) => get(stateAtom) !== null), [stateAtom]));
}
