/** Invented coursework. The studies and their figures are not real. Each section is one page. */
export interface SampleDocument {
  title: string;
  byline: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const PAPER: SampleDocument = {
  title: 'Spacing effects in learning',
  byline: 'Seminar paper, Cognitive Psychology II',
  sections: [
    {
      heading: '1. Introduction',
      paragraphs: [
        'Students who spread their practice over several days remember more than students who spend the same time in one sitting. This is the spacing effect. It holds for vocabulary, for mathematics and for motor skills, and it grows as the final test moves further away.',
        'Massed practice remains popular because it feels effective. Material that was read a minute ago comes to mind easily, and learners mistake that ease for lasting knowledge.',
        'Most gaps of a day or more also contain a night of sleep. This paper asks how much of the benefit comes from the passing of time, and how much from the sleep inside it.',
      ],
    },
    {
      heading: '2. Method',
      paragraphs: [
        'Sixty undergraduates learned the English meanings of twenty-four Finnish nouns. None had studied Finnish. Each practised with feedback until every word had been translated correctly once.',
        'They were assigned at random to three groups. The massed group relearned the list after ten minutes. The wake group learned at nine in the morning and relearned at nine that evening. The sleep group learned at nine in the evening and relearned at nine the next morning.',
        'We counted the trials needed to relearn the list, and tested recall without warning one week later.',
      ],
    },
    {
      heading: '3. Results',
      paragraphs: [
        'Sessions separated by sleep needed half as much relearning. The sleep group reached the criterion in three trials on average, and the wake group needed six.',
        'After one week the sleep group recalled 75 per cent of the words, the wake group 58 per cent and the massed group 37 per cent. The groups did not differ in the first session, so the time of day is an unlikely explanation.',
        'The massed group was the most confident. Its members predicted that they would recall 70 per cent, nearly twice their actual score.',
      ],
    },
    {
      heading: '4. Discussion',
      paragraphs: [
        'A night between two sessions works better than the same gap within one day. Time alone helped, but sleep added almost as much again.',
        'The study has two main limitations. Sleep was reported by the participants and not measured, and word pairs are simpler than most of what students must learn.',
        'The practical advice is to study new material in the evening, test yourself the next morning, and then review at growing intervals of three days, one week and one month.',
      ],
    },
  ],
};

export const READER: SampleDocument = {
  title: 'Course reader, part two',
  byline: 'Introduction to Psychology: learning and memory',
  sections: [
    {
      heading: 'Chapter 6. Attention',
      paragraphs: [
        'Attention selects a small part of what reaches the senses for further processing. What is not attended to leaves little trace, so many failures of memory are really failures of attention.',
        'People do not carry out two demanding tasks at once. They switch between them, and each switch costs time and accuracy. Reading messages during a lecture lowers later recall even when the student feels that nothing was missed.',
      ],
    },
    {
      heading: 'Chapter 7. Encoding',
      paragraphs: [
        'Encoding turns an experience into a memory trace. Thinking about what a word means produces a stronger trace than noticing how it looks or sounds. This is known as depth of processing.',
        'Elaboration links new material to what is already known. Explaining an idea in your own words, finding an example and asking why it is true all create additional routes to the same memory.',
      ],
    },
    {
      heading: 'Chapter 8. Forgetting and retrieval',
      paragraphs: [
        'The forgetting curve is steep at first and then flattens. Much of an unrehearsed list is lost within a day, while what survives a week tends to survive a month.',
        'Interference is a major cause. In proactive interference old learning disrupts new learning, as when you type last year’s password. In retroactive interference new learning disrupts the old.',
        'Retrieval practice slows forgetting. Recalling an answer strengthens it more than reading it again, especially when the attempt is effortful and followed by feedback.',
      ],
    },
    {
      heading: 'Chapter 9. Sleep',
      paragraphs: [
        'Adults need seven to nine hours of sleep. Two processes set its timing: sleep pressure, which builds with every waking hour, and the circadian rhythm, which follows daylight.',
        'Caffeine masks sleep pressure by blocking adenosine receptors. Its half-life is about five hours, so an afternoon coffee is still active at bedtime.',
        'Sleep deprivation harms memory twice. It weakens the consolidation of what was learned the day before, and it reduces the capacity to encode on the day after.',
      ],
    },
    {
      heading: 'Chapter 10. False memories',
      paragraphs: [
        'Remembering is reconstruction. We rebuild an event from fragments and fill the gaps with what usually happens, so a vivid memory can still be wrong.',
        'Leading questions can alter a witness’s account. Interviewers are therefore trained to ask open questions, and to record the witness’s confidence at the first interview.',
      ],
    },
  ],
};
