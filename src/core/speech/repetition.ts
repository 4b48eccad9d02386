// People repeat a sentence two or three times, and a short word more often. A decoding loop exceeds both limits.
const MIN_REPEAT_COUNT = 4;
const MIN_LOOP_LENGTH = 40;

/** Detects a phrase that repeats back to back, whatever its case, spacing and punctuation. */
export function hasRepetitionLoop(text: string): boolean {
  const characters = text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  for (let period = 1; period * MIN_REPEAT_COUNT <= characters.length; period++) {
    const loopLength = Math.max(MIN_LOOP_LENGTH, period * MIN_REPEAT_COUNT);
    let periodicLength = period;
    for (let index = period; index < characters.length; index++) {
      periodicLength = characters[index] === characters[index - period] ? periodicLength + 1 : period;
      if (periodicLength >= loopLength) return true;
    }
  }
  return false;
}
