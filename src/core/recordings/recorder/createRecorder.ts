import { atom } from 'jotai/vanilla';

import { normalizeTitle } from '../../knowledge/names';
import type { CoreContext } from '../../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../../runtime/outcome';
import { removeRecording } from '../recordingStore';
import { saveCapture } from './captureFiles';
import { monitorCapture, type CaptureMonitor } from './monitorCapture';
import { openCapture, type Capture, type RecorderStartFailureCode } from './openCapture';
import {
  getLowStorageMinutes,
  LEVEL_HISTORY_LENGTH,
  type AutoStopReason,
  type RecorderState,
} from './recorderState';

type StartResult = Outcome<string, RecorderStartFailureCode>;
type ActiveCapture = Capture & { monitor: CaptureMonitor };

/** Owns the one recording in progress. It outlives every screen. */
export function createRecorder(context: CoreContext, onSaved: () => void) {
  const { adapters, db, store, tasks } = context;
  /** Null when idle. Changes about once a second. */
  const stateAtom = atom<RecorderState | null>(null);
  /** Recent input levels from 0 to 1, oldest first. Changes ten times a second. */
  const levelsAtom = atom<number[]>([]);
  /** Says why the last recording ended without the user, until they dismiss it or record again. */
  const autoStopAtom = atom<{ recordingId: string; reason: AutoStopReason } | null>(null);
  let activeCapture: ActiveCapture | null = null;
  let pendingStart: Promise<StartResult> | null = null;

  function updateState(fields: Partial<RecorderState>): void {
    const state = store.get(stateAtom);
    const isChanged = Object.entries(fields).some(
      ([key, value]) => state?.[key as keyof RecorderState] !== value,
    );
    if (state && isChanged) store.set(stateAtom, { ...state, ...fields });
  }

  async function startCapture(title: string): Promise<StartResult> {
    store.set(autoStopAtom, null);
    const outcome = await openCapture(context, title);
    if (!outcome.ok) return outcome;
    const capture = outcome.value;
    const monitor = monitorCapture(context, capture, {
      onStateChange: updateState,
      onLevel: (level) => store.set(levelsAtom, (levels) => [...levels, level].slice(-LEVEL_HISTORY_LENGTH)),
      onAutoStop: (reason) => tasks.run('stop the recorder', () => stop(reason)),
    });
    activeCapture = { ...capture, monitor };
    store.set(levelsAtom, []);
    store.set(stateAtom, {
      recordingId: capture.recordingId,
      title,
      phase: 'recording',
      durationMs: 0,
      bookmarkCount: 0,
      isInputSilent: false,
      isBackgroundDenied: capture.session.isBackgroundDenied ?? false,
      remainingStorageMinutes: getLowStorageMinutes(capture.remainingStorageMs),
    });
    return succeed(capture.recordingId);
  }

  /** Releases the microphone. Returns null if another call already did. */
  async function endCapture() {
    if (!activeCapture) return null;
    const { monitor, recordingId, session } = activeCapture;
    activeCapture = null;
    monitor.stop();
    const durationMs = monitor.getDurationMs();
    // The file is decodable without being finalized, so a failed stop must not prevent saving it.
    await session
      .stop()
      .catch((error: unknown) => adapters.errorReporter.report(error, 'stop the recorder session'));
    return { id: recordingId, filePath: session.path, durationMs };
  }

  async function stop(autoStopReason?: AutoStopReason): Promise<Outcome<string, 'nothing_recorded'>> {
    const capture = await endCapture();
    if (!capture) return fail('nothing_recorded');
    try {
      if (!(await saveCapture(context, { ...capture, isRecovered: 0 }))) return fail('nothing_recorded');
      if (autoStopReason) store.set(autoStopAtom, { recordingId: capture.id, reason: autoStopReason });
      onSaved();
      return succeed(capture.id);
    } finally {
      store.set(stateAtom, (state) => (state?.recordingId === capture.id ? null : state));
    }
  }

  // The row stays `capturing`, so the next session recovers the recording.
  tasks.onShutdown(async () => {
    await pendingStart;
    await endCapture();
  });

  return {
    stateAtom,
    levelsAtom,
    autoStopAtom,
    /** Resolves with the recording's id. While a recording runs, that one is returned. */
    async start(title: string): Promise<StartResult> {
      if (activeCapture) return succeed(activeCapture.recordingId);
      pendingStart ??= startCapture(normalizeTitle(title)).finally(() => (pendingStart = null));
      return pendingStart;
    },
    pause: async () => activeCapture?.monitor.setPaused(true),
    resume: async () => activeCapture?.monitor.setPaused(false),
    async addBookmark(): Promise<void> {
      if (!activeCapture) return;
      const { recordingId, monitor } = activeCapture;
      const bookmark = {
        id: adapters.idGenerator.createId(),
        recordingId,
        positionMs: monitor.getDurationMs(),
      };
      await db.insertInto('bookmarks').values(bookmark).execute();
      store.set(stateAtom, (state) => state && { ...state, bookmarkCount: state.bookmarkCount + 1 });
    },
    /** Saves the recording and resolves with its id. */
    stop: () => stop(),
    async discard(): Promise<void> {
      const capture = await endCapture();
      if (!capture) return;
      store.set(stateAtom, null);
      await removeRecording(context, capture.id);
    },
    dismissAutoStop: () => store.set(autoStopAtom, null),
  };
}
