import { useDeferredValue, useMemo, useState } from 'react';

import { findMatchRanges } from '../../../../core/text/findMatchRanges';
import {
  findMatches,
  replaceMatches,
  type TranscriptMatch,
} from '../../../../core/transcripts/findAndReplace';
import { findParagraphIndex } from '../../../../core/transcripts/findParagraphIndex';
import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import type { ParagraphEdits } from '../../../../core/transcripts/draftStore';
import type { RootRoutes } from '../../../../state/routes';
import type { MarkedRange } from '../../../../ui/splitMarkedText';

/** The active match is the first one at or after this position, so that it survives a change of the text. */
type Cursor = Pick<TranscriptMatch, 'paragraphIndex' | 'start'>;

interface FindState {
  query: string;
  isWholeWord: boolean;
  cursor: Cursor;
}

interface FindInputs {
  paragraphs: readonly Paragraph[];
  edits: ParagraphEdits;
  params: RootRoutes['Workspace'];
  onEdit: (edits: ParagraphEdits) => void;
}

export type TranscriptFind = ReturnType<typeof useTranscriptFind>;

function createState(paragraphs: readonly Paragraph[], query: string, positionMs: number): FindState {
  return {
    query,
    isWholeWord: false,
    cursor: { paragraphIndex: findParagraphIndex(paragraphs, positionMs), start: 0 },
  };
}

/** The recordings search matches separate words and ignores accents, so its query may not occur literally. */
function createRouteState(paragraphs: readonly Paragraph[], { query, startMs = 0 }: RootRoutes['Workspace']) {
  const text = paragraphs[findParagraphIndex(paragraphs, startMs)]?.text ?? '';
  const [firstRange] = findMatchRanges(text, query ?? '');
  if (!query || !firstRange) return null;
  const isLiteral = findMatches([text], { query, isWholeWord: false }).length > 0;
  return createState(paragraphs, isLiteral ? query : text.slice(firstRange.start, firstRange.end), startMs);
}

function isAtOrAfter(match: TranscriptMatch, cursor: Cursor): boolean {
  return (match.paragraphIndex - cursor.paragraphIndex || match.start - cursor.start) >= 0;
}

export function useTranscriptFind({ paragraphs, edits, params, onEdit }: FindInputs) {
  const [state, setState] = useState(() => createRouteState(paragraphs, params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setState(createRouteState(paragraphs, params));
  }

  const query = useDeferredValue(state?.query ?? '');
  const isWholeWord = state?.isWholeWord ?? false;
  const texts = useMemo(() => paragraphs.map(({ id, text }) => edits[id] ?? text), [paragraphs, edits]);
  const matches = useMemo(() => findMatches(texts, { query, isWholeWord }), [texts, query, isWholeWord]);
  const activeIndex = Math.max(0, state ? matches.findIndex((match) => isAtOrAfter(match, state.cursor)) : 0);
  const activeMatch = state ? matches[activeIndex] : undefined;

  const markedRanges = useMemo(() => {
    const rangesById = new Map<string, MarkedRange[]>(paragraphs.map(({ id }) => [id, []]));
    for (const match of matches) {
      const paragraphId = paragraphs[match.paragraphIndex]?.id ?? '';
      rangesById.get(paragraphId)?.push({ ...match, isActive: match === activeMatch });
    }
    return rangesById;
  }, [paragraphs, matches, activeMatch]);

  function updateState(fields: Partial<FindState>): void {
    setState((earlierState) => earlierState && { ...earlierState, ...fields });
  }

  function applyReplacement(replacedMatches: readonly TranscriptMatch[], replacement: string): void {
    const newTexts = replaceMatches(texts, replacedMatches, replacement);
    onEdit(Object.fromEntries(Array.from(newTexts, ([index, text]) => [paragraphs[index]?.id ?? '', text])));
  }

  return {
    isOpen: state !== null,
    query: state?.query ?? '',
    isWholeWord,
    matchCount: matches.length,
    activeIndex,
    activeLocation: activeMatch && {
      paragraphIndex: activeMatch.paragraphIndex,
      fraction: activeMatch.start / (texts[activeMatch.paragraphIndex]?.length ?? 1),
    },
    markedRanges,
    open: (positionMs: number) => setState(createState(paragraphs, '', positionMs)),
    close: () => setState(null),
    setQuery: (newQuery: string) => updateState({ query: newQuery }),
    toggleWholeWord: () => updateState({ isWholeWord: !isWholeWord }),
    moveBy(step: 1 | -1): void {
      const cursor = matches.at((activeIndex + step) % matches.length);
      if (cursor) updateState({ cursor });
    },
    replaceActive(replacement: string): void {
      if (!activeMatch) return;
      applyReplacement([activeMatch], replacement);
      updateState({ cursor: { ...activeMatch, start: activeMatch.start + replacement.length } });
    },
    replaceAll: (replacement: string) => applyReplacement(matches, replacement),
  };
}
