import { isSameDay } from 'date-fns/isSameDay';

import type { RecordingSummary } from '../../../core/recordings/listRecordings';

export type RecordingListItem =
  | { kind: 'day'; key: string; time: number }
  | { kind: 'recording'; key: string; recording: RecordingSummary; isFirst: boolean; isLast: boolean };

/** Flattens sorted recordings into list items, with a header before each local day. */
export function groupByDay(recordings: readonly RecordingSummary[]): RecordingListItem[] {
  return recordings.flatMap((recording, index): RecordingListItem[] => {
    const isOnSameDay = (other?: RecordingSummary) =>
      other !== undefined && isSameDay(other.createdAt, recording.createdAt);
    const isFirst = !isOnSameDay(recordings[index - 1]);
    const isLast = !isOnSameDay(recordings[index + 1]);
    const row = { kind: 'recording', key: recording.id, recording, isFirst, isLast } as const;
    return isFirst ? [{ kind: 'day', key: `day-${recording.id}`, time: recording.createdAt }, row] : [row];
  });
}
