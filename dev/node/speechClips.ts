import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeWithFfmpeg } from './ffmpeg';

export interface SpeechClip {
  samples: Int16Array;
  referenceText: string;
}

/** Reads the clips that `speech/references.tsv` lists as lines of a file name, a tab and the spoken text. */
export function readSpeechClips(dataDirectory: string): SpeechClip[] {
  const readFile = (fileName: string) => readFileSync(path.join(dataDirectory, 'speech', fileName));
  const lines = readFile('references.tsv').toString().trim().split('\n');
  return lines.map((line) => {
    const [fileName = '', referenceText = ''] = line.split('\t');
    return { samples: decodeWithFfmpeg(readFile(fileName)), referenceText };
  });
}
