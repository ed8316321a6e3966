import { isSentenceEnd } from '@/analysis/text/tokenize';
import type {
  BoundaryKind,
  LineLocale,
  Relation,
  Segment,
  Word,
} from '@/reflection/rewrites/types';

/** What segmentation needs to know about one language. */
export interface Grammar {
  connectors: ReadonlyMap<string, Relation>;
  /** Returns whether the word at `index` is a discourse word that may precede a clause. */
  isOpener(words: Word[], index: number): boolean;
  /** Returns the boundary before `index` in the clause that starts at `clauseStartIndex`. */
  findBoundary(words: Word[], index: number, clauseStartIndex: number): BoundaryKind | null;
  isCompleteClause(words: Word[]): boolean;
  getLocale(words: Word[]): LineLocale;
}

function splitSentences(words: Word[]): Word[][] {
  const sentences: Word[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || isSentenceEnd(words[index - 1])) sentences.push([]);
    sentences[sentences.length - 1].push(word);
  });
  return sentences;
}

function segmentSentence(words: Word[], grammar: Grammar): Segment[] {
  let segment: Segment = { boundaryBefore: 'sentence', openers: [], relation: null, words: [] };
  const segments = [segment];
  words.forEach((word, index) => {
    const clauseStartIndex = index - segment.words.length;
    const boundary =
      segment.words.length > 0 ? grammar.findBoundary(words, index, clauseStartIndex) : null;
    if (boundary) {
      segment = { boundaryBefore: boundary, openers: [], relation: null, words: [] };
      segments.push(segment);
    }
    const relation = grammar.connectors.get(word.normalized);
    if (segment.words.length === 0 && (relation || grammar.isOpener(words, index))) {
      segment.openers.push(word);
      // In "and so" and "but if", the last connector states the relation.
      segment.relation = relation ?? segment.relation;
    } else {
      segment.words.push(word);
    }
  });
  return segments;
}

/** Splits `words` at sentence ends and at the clause boundaries that `grammar` finds. */
export function segmentWords(words: Word[], grammar: Grammar): Segment[] {
  return splitSentences(words).flatMap((sentence) => segmentSentence(sentence, grammar));
}
