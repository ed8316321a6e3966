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
  /** Returns the relation that the word at `index` states when it opens a clause. */
  findRelation(words: Word[], index: number): Relation | null;
  /** Returns whether the word at `index` is a discourse word that may precede a clause. */
  isOpener(words: Word[], index: number): boolean;
  /** Returns the boundary before `index` in the clause that starts at `clauseStartIndex`. */
  findBoundary(words: Word[], index: number, clauseStartIndex: number): BoundaryKind | null;
  /** Returns whether a statement that holds on its own starts at `index` inside a segment. */
  startsClause(words: Word[], index: number): boolean;
  isCompleteClause(words: Word[]): boolean;
  isCompleteCommand(words: Word[]): boolean;
  countEmbeddedClauses(words: Word[]): number;
  /** Counts the positions in `words` where, without punctuation, another sentence may start. */
  countPossibleBoundaries(words: Word[]): number;
  /** Returns whether the last words may belong to a following clause that no connector opens. */
  hasAmbiguousEnding(words: Word[]): boolean;
  getLocale(words: Word[]): LineLocale;
}

/** True for the relations of a clause that restricts another: "if" and "when". */
export function isSubordinating(relation: Relation | null | undefined): boolean {
  return relation === 'condition' || relation === 'time';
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
  let segment: Segment = { boundaryBefore: 'sentence', openers: [], connector: null, words: [] };
  const segments = [segment];
  words.forEach((word, index) => {
    const clauseStartIndex = index - segment.words.length;
    const boundary =
      segment.words.length > 0 ? grammar.findBoundary(words, index, clauseStartIndex) : null;
    if (boundary) {
      segment = { boundaryBefore: boundary, openers: [], connector: null, words: [] };
      segments.push(segment);
    }
    const isBeforeClause = segment.words.length === 0;
    const relation = isBeforeClause ? grammar.findRelation(words, index) : null;
    if (relation || (isBeforeClause && grammar.isOpener(words, index))) {
      segment.openers.push(word);
      // In "and so" and "but if", the last connector states the relation.
      if (relation) segment.connector = { word: word.normalized, relation };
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
