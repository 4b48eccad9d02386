import { splitWords } from '../text/analyzer';
import { foldText } from '../text/foldText';

// The patterns match folded text: lower case, without diacritics or punctuation.
const SUMMARY_PATTERNS = [
  /\b(summari[sz]e|sum (it |this )?up|recap|tl ?dr|an? (\w+ )?(summary|overview)|summary of|(main|key) (points|ideas|takeaways))\b|^summary( please)?$|^what( is| s) (this|it)( \w+)? about$/,
  /^(por favor )?resum[ae]\b|\b(resum(ir|eme|elo|ela|en)|(puntos|ideas) (principales|clave))\b|^de que (se )?trata\b/,
  /^(s il (te|vous) plait )?resume\b|\b(resume[rz]|(un|le|bref|court) resume|synthetise[rz]?|une synthese|(points|idees) (cles|principa(ux|les)))\b|^de quoi (ca )?parle\b/,
  /\bfass(e|t|en)?\b.* zusammen\b|\b(zusammen(zu)?fass(en|ung)|wichtigsten punkte|kernaussagen)\b|^worum geht/,
  /要約|まとめて|概要|要点/,
  /요약|정리해|핵심 ?내용/,
  /总结|總結|概括|概述|摘要|主要内容/,
];

// A request that names a subject or a part is a question for retrieval.
const NARROWING_PATTERNS = [
  /\b(about|regarding|concerning|sobre|acerca|concernant|a propos|au sujet|uber|zum thema) \S/,
  /\b(chapter|section|page|capitulo|seccion|pagina|chapitre|kapitel|abschnitt|seite)s? \d/,
  /(?<!こ[のれ].{0,6})(について|に関する)|에 ?(대해|대한|관한)|关于|有关|(第|제) ?\S+ ?(章|节|節|页|장)/,
];

function toSearchableText(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** Returns `question` without its mention of `title` or of the part before a colon or dash, or null if it has none. */
function removeTitle(question: string, title: string): string | null {
  const toWordSequence = (text: string) =>
    splitWords(text)
      .map((word) => (word.gramLength ? word.text : ` ${word.text} `))
      .join('')
      .replace(/ +/g, ' ');
  const questionWords = toWordSequence(question);
  const mention = [title, title.split(/[:：]| [-–—] /)[0] ?? '']
    .map(toWordSequence)
    .find((titleWords) => titleWords !== '' && questionWords.includes(titleWords));
  return mention === undefined ? null : questionWords.replace(mention, ' ');
}

export function mentionsTitle(question: string, title: string): boolean {
  return removeTitle(question, title) !== null;
}

/** Recognizes a request for a summary, of anything, in the seven interface languages. */
export function asksForSummary(question: string): boolean {
  const text = toSearchableText(question);
  return SUMMARY_PATTERNS.some((pattern) => pattern.test(text));
}

/** True if `question` asks for a summary of all of the source named `title`, not of one subject or part. */
export function asksForWholeSummary(question: string, title: string): boolean {
  const text = toSearchableText(removeTitle(question, title) ?? question);
  return asksForSummary(text) && !NARROWING_PATTERNS.some((pattern) => pattern.test(text));
}
