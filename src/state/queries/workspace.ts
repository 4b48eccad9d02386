import { useQuery } from '@tanstack/react-query';

import type { Services } from '../../core/createServices';
import type { Bookmark } from '../../core/recordings/recordingStore';
import { useServices } from '../services';

const NO_NUMBERS: readonly number[] = [];

export type WorkspaceContent = NonNullable<Awaited<ReturnType<typeof loadWorkspaceContent>>>;

async function loadWorkspaceContent(
  { recordings, transcription, transcripts }: Services,
  recordingId: string,
) {
  const recording = await recordings.getRecording(recordingId);
  if (!recording) return null;
  const job = await transcription.getJob(recordingId);
  const arrivingParagraphs =
    job && !job.failureCode ? await transcripts.listParagraphs(recordingId, job.revision) : [];
  // When transcribing again, the earlier transcript is shown until new text arrives, and after a failure.
  const paragraphs =
    arrivingParagraphs.length > 0 ? arrivingParagraphs : await transcripts.listParagraphs(recordingId);
  return { recording, job, paragraphs, draft: await transcripts.getDraft(recordingId) };
}

/** One query, so that the status and the paragraphs change in the same render. Null if the recording is deleted. */
export function useWorkspaceContent(recordingId: string) {
  const services = useServices();
  return useQuery({
    queryKey: ['recordings', 'workspace', recordingId],
    queryFn: () => loadWorkspaceContent(services, recordingId),
  });
}

export function useKnowledgeStatus(recordingId: string) {
  const { transcripts } = useServices();
  return useQuery({
    queryKey: ['recordings', 'knowledgeStatus', recordingId],
    queryFn: () => transcripts.getKnowledgeStatus(recordingId),
  });
}

export function useHighlights(recordingId: string) {
  const { highlights } = useServices();
  return useQuery({ queryKey: ['highlights', recordingId], queryFn: () => highlights.list(recordingId) });
}

/** Empty until the peaks are computed. */
export function useWaveformPeaks(recordingId: string): readonly number[] {
  const { recordings } = useServices();
  const { data } = useQuery({
    queryKey: ['recordings', 'waveform', recordingId],
    queryFn: () => recordings.getWaveform(recordingId),
  });
  return data ?? NO_NUMBERS;
}

function selectTimes(bookmarks: Pick<Bookmark, 'positionMs'>[]): number[] {
  return bookmarks.map((bookmark) => bookmark.positionMs);
}

export function useBookmarkTimes(recordingId: string): readonly number[] {
  const { recordings } = useServices();
  const { data } = useQuery({
    queryKey: ['recordings', 'bookmarks', recordingId],
    queryFn: () => recordings.listBookmarks(recordingId),
    select: selectTimes,
  });
  return data ?? NO_NUMBERS;
}
