import { useAtomValue, type Atom } from 'jotai';
import { useCallback, useMemo, useState } from 'react';

import type { Highlight } from '../../../../core/highlights/HighlightService';
import type { Paragraph } from '../../../../core/recordings/paragraphStore';
import { useBookmarkTimes, useHighlights } from '../../../../state/queries/workspace';
import { useServices } from '../../../../state/services';
import type { MarkedRange } from '../../../../ui/splitMarkedText';
import type { TranscriptEditor } from '../editor/useTranscriptEditor';
import type { TranscriptFind } from '../editor/useTranscriptFind';
import { ParagraphSheet } from './ParagraphSheet';
import { TranscriptList, type MarkedRangesById } from './TranscriptList';

interface TranscriptTabProps {
  recordingId: string;
  paragraphs: readonly Paragraph[];
  positionMsAtom: Atom<number>;
  isFinished: boolean;
  editor: TranscriptEditor;
  find: TranscriptFind;
}

function groupQuoteRanges(highlights: readonly Highlight[] = []): MarkedRangesById {
  const rangesById = new Map<string, MarkedRange[]>();
  for (const { paragraphId, range } of highlights) {
    if (paragraphId && range) rangesById.set(paragraphId, [...(rangesById.get(paragraphId) ?? []), range]);
  }
  return rangesById;
}

export function TranscriptTab({
  recordingId,
  paragraphs,
  positionMsAtom,
  isFinished,
  editor,
  find,
}: TranscriptTabProps) {
  const { playback } = useServices();
  const { data: highlights } = useHighlights(recordingId);
  const bookmarkTimesMs = useBookmarkTimes(recordingId);
  const quoteRanges = useMemo(() => groupQuoteRanges(highlights), [highlights]);
  const [selectedParagraph, setSelectedParagraph] = useState<Paragraph | null>(null);
  const isPlaying = useAtomValue(playback.stateAtom)?.isPlaying === true;
  const { isEditing } = editor;

  const seekTo = useCallback(
    (positionMs: number) => {
      void playback.seekTo(positionMs);
      if (isEditing) void playback.play();
    },
    [playback, isEditing],
  );

  return (
    <>
      <TranscriptList
        paragraphs={paragraphs}
        positionMsAtom={positionMsAtom}
        edits={editor.edits}
        markedRanges={find.isOpen ? find.markedRanges : quoteRanges}
        bookmarkTimesMs={bookmarkTimesMs}
        match={find.activeLocation}
        isPlaying={isPlaying}
        onSeek={seekTo}
        onShowActions={isFinished && !isEditing ? setSelectedParagraph : undefined}
        // An input cannot mark matches, so paragraphs are text while the find bar is open.
        onChangeText={isEditing && !find.isOpen ? editor.changeText : undefined}
      />
      <ParagraphSheet
        paragraph={selectedParagraph}
        highlights={highlights ?? []}
        onClose={() => setSelectedParagraph(null)}
      />
    </>
  );
}
