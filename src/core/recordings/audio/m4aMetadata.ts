import { countBytes, createBox, encodeAscii, encodeUint32s, joinBytes, type Box } from './mp4Box';

export interface AacFormat {
  /** Also the time scale of every duration in the file. */
  sampleRateHz: number;
  channelCount: number;
  /** The AudioSpecificConfig of ISO/IEC 14496-3. */
  audioConfig: Uint8Array;
}

/** The first field of most boxes. */
const VERSION_0 = 0;
const VERSION_1 = 0x01000000;
const ENABLED_AND_IN_MOVIE_FLAGS = 3;
const SELF_CONTAINED_FLAG = 1;

const TRACK_ID = 1;
const NORMAL_RATE = 0x00010000;
const FULL_VOLUME = 0x01000000;
const UNDETERMINED_LANGUAGE = 0x55c40000;
const IDENTITY_MATRIX = [0x00010000, 0, 0, 0, 0x00010000, 0, 0, 0, 0x40000000];
const SAMPLE_SIZE_BITS = 16;

const DESCRIPTOR_TAGS = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5, syncLayerConfig: 6 };
const MPEG4_AUDIO_OBJECT_TYPE = 0x40;
const AUDIO_STREAM_TYPE = 0x15;
const MP4_SYNC_LAYER = 2;

export function createFileTypeBox(): Box {
  return createBox('ftyp', encodeAscii('M4A '), encodeUint32s([0]), encodeAscii('M4A isommp42'));
}

/** A descriptor of ISO/IEC 14496-1. Its length takes four bytes of seven bits, as in ffmpeg's and Apple's files. */
function createDescriptor(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const length = countBytes(parts);
  return joinBytes([Uint8Array.of(tag, 0x80, 0x80, 0x80 | (length >> 7), length & 0x7f), ...parts]);
}

function createSampleDescriptionBox({ sampleRateHz, channelCount, audioConfig }: AacFormat): Box {
  const unknownBufferSizeAndBitRates = new Uint8Array(11);
  const streamDescriptor = createDescriptor(
    DESCRIPTOR_TAGS.elementaryStream,
    Uint8Array.of(0, TRACK_ID, 0),
    createDescriptor(
      DESCRIPTOR_TAGS.decoderConfig,
      Uint8Array.of(MPEG4_AUDIO_OBJECT_TYPE, AUDIO_STREAM_TYPE),
      unknownBufferSizeAndBitRates,
      createDescriptor(DESCRIPTOR_TAGS.decoderSpecificInfo, audioConfig),
    ),
    createDescriptor(DESCRIPTOR_TAGS.syncLayerConfig, Uint8Array.of(MP4_SYNC_LAYER)),
  );
  const dataReferenceIndex = 1;
  // The field is 16.16 fixed point. Decoders take a higher rate from `audioConfig`.
  const fixedPointRate = sampleRateHz < 0x10000 ? sampleRateHz * 0x10000 : 0;
  const sampleEntry = createBox(
    'mp4a',
    encodeUint32s([0, dataReferenceIndex, 0, 0, (channelCount << 16) | SAMPLE_SIZE_BITS, 0, fixedPointRate]),
    createBox('esds', encodeUint32s([VERSION_0]), streamDescriptor),
  );
  return createBox('stsd', encodeUint32s([VERSION_0, 1]), sampleEntry);
}

/** Returns the `moov` box of a file with one AAC track. `duration` counts samples of `format.sampleRateHz`. */
export function createMovieBox(format: AacFormat, duration: number, sampleTableBoxes: Box[]): Box {
  // Version 1 has 64-bit times, and starts with the creation and modification times, which are left unset.
  const unsetTimes = [0, 0, 0, 0];
  const longDuration = [Math.floor(duration / 2 ** 32), duration % 2 ** 32];
  const timing = encodeUint32s([VERSION_1, ...unsetTimes, format.sampleRateHz, ...longDuration]);

  const movieHeader = createBox(
    'mvhd',
    timing,
    encodeUint32s([NORMAL_RATE, FULL_VOLUME, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
  );
  const trackHeader = createBox(
    'tkhd',
    encodeUint32s([VERSION_1 | ENABLED_AND_IN_MOVIE_FLAGS, ...unsetTimes, TRACK_ID, 0, ...longDuration]),
    encodeUint32s([0, 0, 0, FULL_VOLUME, ...IDENTITY_MATRIX, 0, 0]),
  );
  const dataReference = createBox('url ', encodeUint32s([SELF_CONTAINED_FLAG]));
  const media = createBox(
    'mdia',
    createBox('mdhd', timing, encodeUint32s([UNDETERMINED_LANGUAGE])),
    createBox(
      'hdlr',
      encodeUint32s([VERSION_0, 0]),
      encodeAscii('soun'),
      encodeUint32s([0, 0, 0]),
      encodeAscii('SoundHandler\0'),
    ),
    createBox(
      'minf',
      createBox('smhd', encodeUint32s([VERSION_0, 0])),
      createBox('dinf', createBox('dref', encodeUint32s([VERSION_0, 1]), dataReference)),
      createBox('stbl', createSampleDescriptionBox(format), ...sampleTableBoxes),
    ),
  );
  return createBox('moov', movieHeader, createBox('trak', trackHeader, media));
}
