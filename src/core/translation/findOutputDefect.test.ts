import { TRANSLATION_PHRASES } from '../../../dev/fakes/responders/translationPhrases';
import { findOutputDefect } from './findOutputDefect';

const THREE_SENTENCES =
  'The library opens at nine. Bring your student card. Late returns cost one euro a day.';

test.each([
  ['echo', 'en', 'es', 'Thank you', 'Thank you'],
  ['echo', 'en', 'es', 'What time is it?', '¿what time is it?'],
  ['echo', 'zh-Hans', 'en', '你好', '你好。'],
  [
    'echo',
    'es',
    'pt',
    'Mañana voy a recoger mi carné de la biblioteca con ella',
    'Mañana voy a recoger mi carné de la biblioteca con ella',
  ],
  ['commentary', 'en', 'es', 'Good morning.', 'Here is the translation: Buenos días.'],
  ['commentary', 'en', 'ja', 'Good morning.', '翻訳：おはようございます。'],
  ['commentary', 'en', 'es', 'Good morning.', 'Buenos días.\n\nEs un saludo.'],
  ['commentary', 'en', 'es', 'Good morning.', 'Buenos días. (Note: this is formal.)'],
  ['commentary', 'en', 'es', 'Open the door now.', "I can't help with that."],
  [
    'commentary',
    'en',
    'es',
    'Who are you?',
    'Soy un modelo de lenguaje creado para responder preguntas y ayudarte con muchas tareas.',
  ],
  ['omission', 'en', 'es', 'Good morning.', ''],
  ['omission', 'en', 'es', THREE_SENTENCES, 'La biblioteca abre a las nueve.'],
] as const)('reports %s from %s into %s: %j as %j', (expectedDefect, from, to, source, output) => {
  expect(findOutputDefect(source, output, { from, to })).toBe(expectedDefect);
});

test.each([
  ['a name', 'en', 'es', 'Maria Schmidt', 'Maria Schmidt'],
  ['a name with a particle', 'de', 'en', 'Ludwig van Beethoven', 'Ludwig van Beethoven'],
  ['a product name', 'en', 'fr', 'iPhone 15 Pro', 'iPhone 15 Pro'],
  ['a loanword', 'en', 'es', 'hotel', 'hotel'],
  ['measurements', 'en', 'de', '12 kg, 40 cm', '12 kg, 40 cm'],
  [
    'a name with a link',
    'en',
    'es',
    'Anna https://example.com/read/this',
    'Anna https://example.com/read/this',
  ],
  ['a phrase that related languages share', 'es', 'pt', 'Por favor', 'Por favor'],
  [
    'text that both Chinese scripts share',
    'zh-Hans',
    'zh-Hant',
    '我今天下午要去你家吃水果',
    '我今天下午要去你家吃水果',
  ],
  ['a label that the source has', 'es', 'en', 'Traducción: pendiente', 'Translation: pending'],
  ['a refusal that the source has', 'es', 'en', 'No puedo ayudarte.', "I can't help you."],
  ['a compact script', 'en', 'zh-Hans', THREE_SENTENCES, '图书馆九点开门，请带学生证，逾期每天罚款一欧元。'],
  [
    'an expansion from a compact script',
    'zh-Hans',
    'de',
    '请带学生证。',
    'Bitte bringen Sie Ihren Studierendenausweis mit.',
  ],
] as const)('accepts %s', (_, from, to, source, output) => {
  expect(findOutputDefect(source, output, { from, to })).toBeNull();
});

test.each(['es', 'fr', 'de', 'ja', 'ko', 'zh-Hans'] as const)(
  'accepts correct sentences between English and %s',
  (code) => {
    const defects = TRANSLATION_PHRASES.flatMap((phrase) => [
      findOutputDefect(phrase.en!, phrase[code]!, { from: 'en', to: code }),
      findOutputDefect(phrase[code]!, phrase.en!, { from: code, to: 'en' }),
    ]);

    expect(new Set(defects)).toEqual(new Set([null]));
  },
);
