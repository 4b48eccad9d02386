export type SampleCategory = 'Psychology' | 'Thesis' | 'Meetings';

interface SampleNote {
  title: string;
  /** Null files the note under General. */
  category: SampleCategory | null;
  ageDays: number;
  topics: string[];
  body: string;
}

export const SAMPLE_NOTES: SampleNote[] = [
  {
    title: 'Questions for my supervisor',
    category: 'Thesis',
    ageDays: 3,
    topics: ['Study design'],
    body: `Is 64 participants still enough if a fifth of them drop out before the final test? The power analysis assumed no dropout.

Should the final test come after seven days or fourteen? Fourteen is closer to a real exam, but it runs into the spring break.

Can I use the sleep diaries from the lab exercise as pilot data, or does that need its own consent form?

Ask whether the department can lend eight activity trackers in February.`,
  },
  {
    title: 'Supervision with Dr Okafor',
    category: 'Meetings',
    ageDays: 5,
    topics: ['Study design'],
    body: `We agreed on two groups: one learns in the evening and relearns the next morning, and the other learns in the morning and relearns that evening. The gap is twelve hours for both.

The participant budget is 960 euros, which pays 64 people 15 euros each.

Actions
- Send the ethics application by 29 January.
- Pilot the word list with six volunteers.
- Draft the methods chapter before the next meeting on 10 February.`,
  },
  {
    title: 'Working memory, revision notes',
    category: 'Psychology',
    ageDays: 9,
    topics: ['Memory'],
    body: `Working memory holds a few items for a few seconds while we use them. Most people manage about four chunks.

The phonological loop keeps speech sounds active by rehearsal, which is why long words are harder to hold than short ones. The visuospatial sketchpad does the same for shapes and locations. The central executive divides attention between the two.

Chunking does not raise the limit. It packs more into each item, using what we already know.

Likely exam question: why does repeating a word aloud remove the word length effect?`,
  },
  {
    title: 'Study group: midterm plan',
    category: 'Meetings',
    ageDays: 11,
    topics: ['Spaced practice'],
    body: `We meet on Tuesdays at four in library room 2.14.

Each of us writes ten questions a week and we swap them, so that nobody only rereads. Priya covers attention, Tomás covers working memory, Hana covers forgetting and I cover sleep.

Any question that two of us get wrong comes back the following week. We sit a full mock exam on 23 February.`,
  },
  {
    title: 'Sleep diary, week one',
    category: 'Psychology',
    ageDays: 13,
    topics: ['Sleep'],
    body: `I slept six hours and fifty minutes a night on average. The shortest night was Wednesday, with five and a half hours, after coffee at five in the afternoon.

I recalled 17 of 20 flashcards after nights of more than seven hours, and 13 of 20 after shorter ones. One week is far too little to conclude anything.

Next week: no caffeine after two, and the same alarm at the weekend.`,
  },
  {
    title: 'Analysis plan',
    category: 'Thesis',
    ageDays: 16,
    topics: ['Statistics', 'Study design'],
    body: `The primary outcome is the number of word pairs recalled at the final test, out of forty.

I will fit a mixed logistic model with group as a fixed effect and random intercepts for participant and word pair. The secondary outcome is the number of trials needed to relearn the list.

Exclude anyone who naps between the two sessions or sleeps under five hours. Register this plan before the first participant is tested.`,
  },
  {
    title: 'Library and printing',
    category: null,
    ageDays: 20,
    topics: [],
    body: `The main library is open until midnight on weekdays and until six at the weekend. Loans last four weeks and renew automatically unless someone reserves the book.

Thesis binding takes three working days and costs 18 euros a copy. The department needs two copies.`,
  },
];
