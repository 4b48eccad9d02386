import { Marked, type MarkedToken } from 'marked';

interface CitationToken {
  type: 'citation';
  raw: string;
  number: number;
}

export type AnswerToken = MarkedToken | CitationToken;

const matchNothing = () => undefined;

// An extension runs before the built-in rules, so "[1](…)" is a citation and not a link.
const markdown = new Marked({
  extensions: [
    {
      name: 'citation',
      level: 'inline',
      tokenizer(source): CitationToken | undefined {
        const match = /^\[(\d{1,3})\]/.exec(source);
        return match ? { type: 'citation', raw: match[0], number: Number(match[1]) } : undefined;
      },
    },
  ],
  // HTML stays text, and a line such as "[1]: fact" is not swallowed as a link definition.
  tokenizer: { html: matchNothing, tag: matchNothing, def: matchNothing },
});

/** A line can break after an inline chip, which would leave the full stop alone on the next line. */
function moveMarkersAfterPunctuation(text: string): string {
  return text.replace(/ ?((?:\[\d{1,3}\])+)([.,;!?](?=\s|$)|[。、！？])/g, '$2 $1');
}

export function lexAnswer(text: string): AnswerToken[] {
  return markdown.lexer(moveMarkersAfterPunctuation(text)) as AnswerToken[];
}

export function getChildTokens(token: object): AnswerToken[] {
  return 'tokens' in token ? ((token.tokens as AnswerToken[] | undefined) ?? []) : [];
}
