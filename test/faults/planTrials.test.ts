import { planTrials } from './planTrials';

const CALL_SITES = [
  { label: 'insert into chunks', kind: 'write', callCount: 500, isDivisible: false },
  { label: 'fileStore.move library', kind: 'write', callCount: 1, isDivisible: false },
  { label: 'embedder.embed', kind: 'engine', callCount: 80, isDivisible: false },
];
const OPTIONS = { seed: 7, killCount: 10, errorCount: 10 };

test('plans the same trials whatever order the calls were made in', () => {
  expect(planTrials([...CALL_SITES].reverse(), OPTIONS)).toEqual(planTrials(CALL_SITES, OPTIONS));
});

test('plans other trials for another seed', () => {
  expect(planTrials(CALL_SITES, { ...OPTIONS, seed: 8 })).not.toEqual(planTrials(CALL_SITES, OPTIONS));
});

test('hits every call site before it hits one twice', () => {
  const trials = planTrials(CALL_SITES, { seed: 7, killCount: 3, errorCount: 0 });

  expect(new Set(trials.map(({ fault }) => fault.label)).size).toBe(3);
});
