import { atom } from 'jotai/vanilla';

import type { CoreContext } from '../runtime/CoreContext';
import type { AnswerProgress, CitedText } from './Turn';

/** Streamed text reaches the atom at most this often. */
const STREAM_INTERVAL_MS = 80;

export interface ActiveAnswer {
  answerId: string;
  controller: AbortController;
  /** Publishes `changes` at once. */
  setProgress(changes: Partial<AnswerProgress>): void;
  /** Publishes the text of `parseText()`, throttled. */
  streamText(parseText: () => CitedText): void;
  /** Returns everything streamed so far, published or not. */
  getStreamedText(): CitedText;
  end(): void;
}

export type ActiveAnswers = ReturnType<typeof createActiveAnswers>;

/** Tracks the answers being generated: at most one per thread. */
export function createActiveAnswers({ adapters, store }: CoreContext) {
  const answersByThreadId = new Map<string, ActiveAnswer>();
  const progressAtom = atom<Readonly<Record<string, AnswerProgress>>>({});

  function beginAnswer(threadId: string, answerId: string): ActiveAnswer {
    let progress: AnswerProgress = { phase: 'searching', passages: [], text: '', section: null };
    let parseLatestText = (): CitedText => ({ text: '', passages: [] });
    let cancelTimer: (() => void) | null = null;

    function setProgress(changes: Partial<AnswerProgress>): void {
      progress = { ...progress, ...changes };
      store.set(progressAtom, (entries) => ({ ...entries, [threadId]: progress }));
    }

    function publishText(): void {
      cancelTimer = null;
      const { text } = parseLatestText();
      if (text === progress.text) return;
      setProgress({ text, phase: text ? 'writing' : 'reading' });
      cancelTimer = adapters.clock.setTimer(publishText, STREAM_INTERVAL_MS);
    }

    const answer: ActiveAnswer = {
      answerId,
      controller: new AbortController(),
      setProgress,
      streamText(parseText) {
        parseLatestText = parseText;
        if (!cancelTimer) publishText();
      },
      getStreamedText: () => parseLatestText(),
      end() {
        cancelTimer?.();
        answersByThreadId.delete(threadId);
        const entries = { ...store.get(progressAtom) };
        delete entries[threadId];
        store.set(progressAtom, entries);
      },
    };
    answersByThreadId.set(threadId, answer);
    setProgress({});
    return answer;
  }

  return {
    progressAtom,
    beginAnswer,
    getAnswer: (threadId: string) => answersByThreadId.get(threadId),
  };
}
