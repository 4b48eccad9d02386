// Every tunable value of chunking and retrieval. None depends on the language. `npm run eval:retrieval` and
// `npm run bench -- search` measure the effect of a change.

export const CHUNKING = {
  maxLength: 1200,
  /** For text that is mostly Han, kana or Hangul, where a character carries about a token. */
  maxDenseLength: 600,
  /** A shorter paragraph, such as a heading, joins the text after it. */
  minParagraphTokenCount: 45,
  /** Longer sentences are cut at spaces. */
  maxSentenceLength: 400,
};

export const KEYWORDS = {
  maxQuestionLength: 1000,
  maxTermCount: 96,
  /** A word selects the chunks that hold a word with the same first characters. */
  stemLength: 5,
  minStemLength: 4,
  /** Reranking compares words by their character n-grams, which match inflections and compounds. */
  rerankGramLength: 4,
  /** The rarest terms select the candidates, until their chunk counts add up to this. */
  maxPostingCount: 3000,
  /** Counting the chunks that hold a term stops here, and the term is treated as a stop word. */
  maxCountedChunkCount: 4000,
  /** The share of all chunks that a stop word is assumed to be in. */
  stopWordChunkShare: 0.3,
  candidateCount: 24,
  titleMatchCount: 3,
  titleCandidateCount: 6,
  /** The weight of a term of the previous question, relative to one of the current question. */
  previousQuestionWeight: 0.4,
  /** A shorter word counts in proportion to its length. */
  fullWeightWordLength: 7,
  /** A long chunk holds more terms by chance. */
  lengthPenaltyExponent: 0.2,
  /** Raises the score of BM25's first candidate by this share, of its second by half of it, and so on. */
  bm25RankBonus: 0.15,
};

export const VECTORS = {
  /** The nearest chunks by Hamming distance that are rescored by cosine. */
  rescoreCount: 160,
  candidateCount: 10,
  previousQuestionWeight: 0.5,
};

export const RANK_FUSION_CONSTANT = 10;

export const RELEVANCE = {
  /** Below this many chunks keyword scores mean little, so the model decides whether it can answer. */
  minScopeChunkCount: 100,
  /** Keyword search hits if a chunk holds this weighted share of the question's terms. */
  minCoverage: 0.27,
  /** A miss in a small scope sends more passages instead of refusing, so a hit needs more evidence there. */
  minSmallScopeCoverage: 0.4,
  /** Above 1, so that function words add little to the coverage. */
  rarityExponent: 1.5,
  /** An n-gram that no chunk holds often just spans two words, so it counts less against the coverage. */
  absentGramFactor: 0.6,
};

export const SELECTION = {
  maxPassageCount: 5,
  /** A passage is sent if its keyword score is at least this share of the best one. */
  minKeywordScoreRatio: 0.56,
  /** A passage is also sent if its cosine similarity is within this distance of the best one. */
  maxSimilarityGap: 0.05,
  /** The tokens that the prompt spends on a passage's number and separators. */
  passageOverheadTokenCount: 8,
};

export const RELATED_SOURCES = {
  sampledChunkCount: 6,
  /** Admits words of six letters or more. */
  minLengthFactor: 0.8,
  countedTermCount: 48,
  termCount: 16,
  minSharedTermCount: 3,
  sourceCount: 5,
};
