import { createAdtsFrames } from '../../../dev/fakes/adtsFrames';
import { importAudio } from '../app/actions';
import { copyAndPickFile, writeAndPickFile } from '../app/externalFiles';
import type { Scenario } from '../Scenario';

export const audioImport: Scenario = {
  name: 'audioImport',
  steps: [
    {
      name: 'import an AAC stream, which is remuxed',
      run: async (app) => importAudio(app, await writeAndPickFile(app, 'Memo.aac', createAdtsFrames(100))),
    },
    {
      name: 'import a video whose audio track is copied',
      run: async (app) => importAudio(app, await copyAndPickFile(app, 'test/fixtures/video/aac-audio.mp4')),
    },
    {
      name: 'import a video whose audio track is decoded',
      run: async (app) => importAudio(app, await copyAndPickFile(app, 'test/fixtures/video/pcm-audio.mov')),
    },
  ],
};
