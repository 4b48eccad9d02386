import { atom } from 'jotai/vanilla';

import { ModelMissingError } from '../../models/InferenceScheduler';
import type { RecordingService } from '../../recordings/createRecordingService';
import { isAbortError } from '../../runtime/abort';
import type { CoreContext } from '../../runtime/CoreContext';
import { fail, type Outcome } from '../../runtime/outcome';
import type { RunnerDependencies, RunTranslation } from '../createTranslationRunner';
import type { LanguageCode, LanguagePair } from '../languages';
import type { TranslationAttempt, TranslationFailureCode, TranslationRequest } from '../Translation';
import { captureUtterance, type CaptureFailureCode, type CaptureProgress } from './captureUtterance';
import type { SpeechOutput } from './createSpeechOutput';
import { recognizeUtterance } from './recognizeUtterance';

/** Older utterances remain in the history. */
const MAX_UTTERANCE_COUNT = 50;

export type TurnFailureCode =
  | CaptureFailureCode
  | TranslationFailureCode
  | 'translation_in_progress'
  | 'recording_in_progress'
  | 'voice_missing'
  | 'nothing_heard'
  | 'speech_failed';

export type TurnResult = Outcome<unknown, TurnFailureCode>;

export interface ConversationDependencies extends RunnerDependencies {
  recordings: RecordingService;
}

export interface TurnState {
  phase: 'preparing' | 'listening' | 'recognizing' | 'translating';
  /** The speaker's language. */
  language: LanguageCode;
}

interface Turn {
  releaseController: AbortController;
  stopController: AbortController;
  isMuted: boolean;
}

/** Voice mode. A turn captures, recognizes and translates one utterance, which is then spoken. */
export function createConversation(
  context: CoreContext,
  { billing, inference, models, recordings }: ConversationDependencies,
  { runTranslation, speech }: { runTranslation: RunTranslation; speech: SpeechOutput },
) {
  const { adapters, store, tasks } = context;
  /** Oldest first. */
  const utterancesAtom = atom<TranslationAttempt[]>([]);
  /** Null between turns. */
  const turnAtom = atom<TurnState | null>(null);
  /** Changes ten times a second while listening. */
  const captureProgressAtom = atom<CaptureProgress | null>(null);
  let activeTurn: Turn | null = null;

  function setPhase(phase: TurnState['phase']): void {
    store.set(turnAtom, (turn) => (turn && turn.phase !== phase ? { ...turn, phase } : turn));
  }

  function upsertUtterance(attempt: TranslationAttempt): void {
    store.set(utterancesAtom, (utterances) =>
      utterances.some(({ id }) => id === attempt.id)
        ? utterances.map((utterance) => (utterance.id === attempt.id ? attempt : utterance))
        : [...utterances, attempt].slice(-MAX_UTTERANCE_COUNT),
    );
  }

  function translateUtterance(request: TranslationRequest & { id: string }, { stopController }: Turn) {
    setPhase('translating');
    return runTranslation(request, { signal: stopController.signal, onChange: upsertUtterance });
  }

  /** Runs before the microphone opens, so that no captured utterance is refused. */
  async function findRefusal({ to }: LanguagePair) {
    if (store.get(recordings.recorder.stateAtom)) return fail('recording_in_progress');
    const reservation = await billing.reserveQuota('translations');
    if (!reservation) return fail('quota_exceeded');
    reservation.release();
    if (!models.isSetReady('speech') || !models.isSetReady('language')) return fail('model_missing');
    return (await speech.listSpeakableLanguages()).includes(to) ? null : fail('voice_missing');
  }

  async function captureAndTranslate(pair: LanguagePair, turn: Turn) {
    const refusal = await findRefusal(pair);
    if (refusal) return refusal;
    await speech.stop();
    const { signal } = turn.stopController;
    const capture = await captureUtterance(context, {
      releaseSignal: turn.releaseController.signal,
      signal,
      onProgress(progress) {
        store.set(captureProgressAtom, progress);
        setPhase('listening');
      },
      onEnd() {
        store.set(captureProgressAtom, null);
        setPhase('recognizing');
      },
    });
    if (!capture.ok) return capture;
    const input = await recognizeUtterance(inference, capture.value, pair.from, signal);
    if (input === '') return fail('nothing_heard');
    return translateUtterance({ ...pair, id: adapters.idGenerator.createId(), mode: 'voice', input }, turn);
  }

  async function runTurn(
    initialState: TurnState,
    translate: (turn: Turn) => ReturnType<typeof captureAndTranslate>,
  ): Promise<TurnResult> {
    if (activeTurn) return fail('translation_in_progress');
    const turn = {
      releaseController: new AbortController(),
      stopController: new AbortController(),
      isMuted: false,
    };
    activeTurn = turn;
    store.set(turnAtom, initialState);
    const pendingResult = translate(turn).finally(() => {
      activeTurn = null;
      store.set(turnAtom, null);
    });
    // Shutdown waits for the capture file to be deleted.
    tasks.track(pendingResult);
    try {
      const result = await pendingResult;
      return result.ok && !turn.isMuted ? await speech.speak(result.value) : result;
    } catch (error) {
      if (isAbortError(error)) return fail('translation_stopped');
      if (error instanceof ModelMissingError) return fail('model_missing');
      throw error;
    }
  }

  /** Releases the microphone. What was said is still translated, but not spoken. */
  function leave(): void {
    if (activeTurn) activeTurn.isMuted = true;
    activeTurn?.releaseController.abort();
    tasks.run('stop speaking', speech.stop);
  }

  function stop(): void {
    activeTurn?.stopController.abort();
    activeTurn?.releaseController.abort();
  }

  tasks.onShutdown(stop);
  tasks.onShutdown(adapters.appLifecycle.subscribe((state) => state === 'background' && leave()));

  return {
    utterancesAtom,
    turnAtom,
    captureProgressAtom,
    /** Listens until `finishListening`. Resolves when the translation has been spoken. */
    listen: (pair: LanguagePair) =>
      runTurn({ phase: 'preparing', language: pair.from }, (turn) => captureAndTranslate(pair, turn)),
    /** Has no effect on a turn in another `language`, such as one that the other speaker is holding. */
    finishListening(language: LanguageCode): void {
      if (store.get(turnAtom)?.language === language) activeTurn?.releaseController.abort();
    },
    /** Translates what was heard again, after a failure. */
    retry: (utterance: TranslationAttempt) =>
      runTurn({ phase: 'translating', language: utterance.from }, (turn) =>
        translateUtterance(utterance, turn),
      ),
    stop,
    leave,
  };
}
