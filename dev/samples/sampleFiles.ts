import type { ExternalFile } from '../../src/ports/FileStore';
import { describeBrowserFile } from '../browser/fileExchange';

export const SAMPLE_FILES = {
  lecture: { url: '/samples/lecture/lecture.wav', name: 'Lecture 7: Memory and sleep.wav' },
  paper: { url: '/samples/documents/paper.pdf', name: 'Spacing effects in learning.pdf' },
  reader: { url: '/samples/documents/reader.pdf', name: 'Course reader, part two.pdf' },
  whiteboard: { url: '/samples/documents/whiteboard.jpg', name: 'Whiteboard, study design.jpg' },
};

export type SampleFileId = keyof typeof SAMPLE_FILES;

export async function fetchSampleFile(id: SampleFileId): Promise<ExternalFile> {
  const { url, name } = SAMPLE_FILES[id];
  const blob = await (await fetch(url)).blob();
  return describeBrowserFile(new File([blob], name, { type: blob.type }));
}
