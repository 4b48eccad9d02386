import { useFocusEffect } from '@react-navigation/native';
import { atom, type Atom } from 'jotai';
import { useCallback, useEffect, useMemo } from 'react';

import type { RootRoutes } from '../../../../state/routes';
import { useServices } from '../../../../state/services';

/**
 * Loads the recording while its workspace is the focused screen, and pauses it on leaving, because no other screen
 * has a player. Returns an atom with this recording's position, which is never that of another recording.
 */
export function usePlaybackSession(params: RootRoutes['Workspace']): Atom<number> {
  const { playback } = useServices();
  const { recordingId } = params;

  // Each navigation has a new params object, so a second tap on the same citation seeks again.
  useEffect(() => {
    void playback.open(params.recordingId, { startMs: params.startMs, shouldPlay: params.autoplay });
  }, [playback, params]);

  useFocusEffect(
    useCallback(() => {
      void playback.open(recordingId);
      return () => void playback.pause(recordingId);
    }, [playback, recordingId]),
  );

  return useMemo(
    () =>
      atom((get) =>
        get(playback.stateAtom)?.recordingId === recordingId ? get(playback.positionMsAtom) : 0,
      ),
    [playback, recordingId],
  );
}
