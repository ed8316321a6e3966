/** Builds the candidate lines of a transcript from its complete clauses. */
import { createWordSet } from '@/analysis/text/lexicon';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Language, Token } from '@/analysis/types';
import { removeDisfluencies } from '@/reflection/rewrites/disfluencies';
import { ENGLISH_GRAMMAR } from '@/reflection/rewrites/english/grammar';
import { HINDI_GRAMMAR } from '@/reflection/rewrites/hindi/grammar';
import { rateLine } from '@/reflection/rewrites/lineQuality';
import { type Grammar, segmentWords } from '@/reflection/rewrites/segmentation';
import type { ClauseLink, Line, Segment, Word } from '@/reflection/rewrites/types';
import {
  followsDisfluency,
  getLastWord,
  hasComma,
  countContentWords,
} from '@/reflection/rewrites/words';

interface Source {
  transcript: string;
  tokens: Token[];
  grammar: Grammar;
}

const MIN_WORD_COUNT = 5;
const MAX_WORD_COUNT = 32;
const MIN_CONTENT_WORD_COUNT = 2;
/** Symbols that carry meaning but belong to no token, so a rewrite would lose them. */
const UNTOKENIZED_SYMBOL_PATTERN = /[#*+/<=>@[\]_^~°×÷¥]|\s[&%$£€₹]\s|\s[-−.]\d/;
const CORRELATIVES = createWordSet('toh tho तो');

function isSubordinate(segment: Segment | undefined): boolean {
  const relation = segment?.connector?.relation;
  return relation === 'condition' || relation === 'time';
}

function isUsable(segment: Segment, grammar: Grammar): boolean {
  const { words } = segment;
  const hasOnlyCommas = words
    .slice(0, -1)
    .every((word) => word.trailingPunctuation === '' || hasComma(word));
  if (words.length < 2 || words.length > MAX_WORD_COUNT || !hasOnlyCommas) return false;
  // A question, a quotation or a sentence that trails off is not a statement to rewrite.
  const isStatement = /^[,.;!।]?$/.test(words[words.length - 1].trailingPunctuation);
  return isStatement && grammar.isCompleteClause(words);
}

/** Returns the link between two adjacent segments, or null when they do not form one sentence. */
function linkSegments(first: Segment, second: Segment): ClauseLink | null {
  const isFronted = isSubordinate(first);
  const { connector, words } = isFronted ? first : second;
  if (second.boundaryBefore === 'sentence' || !connector) return null;
  if (isFronted && second.connector && !CORRELATIVES.has(second.connector.word)) return null;
  // In "A, and if B, C" the condition belongs to C, and "A, so, well, B" starts a new topic.
  if (!isFronted && second.openers.length > 1) return null;
  if (!isFronted && connector.relation === 'result' && followsDisfluency(words[0])) return null;
  return { relation: connector.relation, connector: connector.word, clause: words, isFronted };
}

/** Groups the tokens that `keptWords` omit into phrases, such as "you know" or a repeated "we". */
function listDisfluencies(tokens: Token[], keptWords: Word[], connector: string): string[] {
  const keptOffsets = new Set(keptWords.map(({ startOffset }) => startOffset));
  const phrases: string[][] = [[]];
  for (const token of tokens) {
    const isOmitted = !keptOffsets.has(token.startOffset) && token.normalized !== connector;
    if (isOmitted) phrases[phrases.length - 1].push(token.normalized.replace(/^i\b/, 'I'));
    if (!isOmitted || token.trailingPunctuation !== '') phrases.push([]);
  }
  return phrases.filter((phrase) => phrase.length > 0).map((phrase) => phrase.join(' '));
}

function createLine(
  source: Source,
  parts: Segment[],
  link: ClauseLink | null,
  following: Segment | undefined,
): Line | null {
  const words = parts.flatMap((segment) => segment.words);
  if (words.length < MIN_WORD_COUNT || words.length > MAX_WORD_COUNT) return null;
  if (countContentWords(words) < MIN_CONTENT_WORD_COUNT) return null;
  const [firstWord, lastWord] = [parts[0].openers[0] ?? words[0], words[words.length - 1]];
  const { startOffset } = source.tokens[firstWord.leadInIndex];
  const { endOffset } = lastWord;
  const hasFullStop = /[.!।]/.test(source.transcript.charAt(endOffset));
  const originalText = source.transcript.slice(startOffset, endOffset + (hasFullStop ? 1 : 0));
  if (UNTOKENIZED_SYMBOL_PATTERN.test(originalText)) return null;
  const tokens = source.tokens.slice(firstWord.leadInIndex, lastWord.tokenIndex + 1);
  const mainClause = parts[link?.isFronted ? 1 : 0].words;
  // The last words of an unpunctuated take may be cut off by the end of the recording.
  const endBoundary = following?.boundaryBefore ?? (hasFullStop ? 'sentence' : 'pause');
  // Before another clause, a final "that" is more likely a conjunction than a pronoun.
  if (getLastWord(words) === 'that' && /^(pause|inferred)$/.test(endBoundary)) return null;
  return {
    locale: source.grammar.getLocale(mainClause),
    originalText,
    disfluencies: listDisfluencies(
      tokens,
      [...words, ...(link?.isFronted ? parts[1].openers : [])],
      link?.connector ?? '',
    ),
    mainClause,
    link,
    quality: rateLine(parts, endBoundary, tokens, source.grammar),
  };
}

/** True when `segment` is a bare "if" or "when" clause that restricts the clause before it. */
function restrictsPrevious(segment: Segment | undefined): boolean {
  return (
    isSubordinate(segment) &&
    segment?.boundaryBefore === 'connector' &&
    segment.openers.length === 1
  );
}

/** Returns the longest usable ending of a segment that cannot be quoted whole. */
function findInnerClause({ words, connector }: Segment, grammar: Grammar): Segment | null {
  for (let index = 0; index <= words.length - MIN_WORD_COUNT; index++) {
    const isStart =
      index === 0 ? connector?.relation === 'reason' : grammar.startsClause(words, index);
    const clause: Segment = {
      boundaryBefore: 'inferred',
      openers: [],
      connector: null,
      words: words.slice(index),
    };
    if (isStart && isUsable(clause, grammar)) return clause;
  }
  return null;
}

function findLinesAt(
  source: Source,
  segments: Segment[],
  usability: boolean[],
  index: number,
): (Line | null)[] {
  const [first, second, third] = segments.slice(index, index + 3) as [Segment, Segment?, Segment?];
  const isInsideSentence = first.boundaryBefore !== 'sentence';
  const completesPrevious =
    isInsideSentence && isSubordinate(segments[index - 1]) && first.boundaryBefore !== 'connector';
  if (!usability[index] || first.connector?.relation === 'reason') {
    const innerClause =
      isSubordinate(first) || restrictsPrevious(second)
        ? null
        : findInnerClause(first, source.grammar);
    return [innerClause && createLine(source, [innerClause], null, second)];
  }
  if (completesPrevious) return [];
  const lines: (Line | null)[] = [];
  if (!isSubordinate(first) && !restrictsPrevious(second)) {
    lines.push(createLine(source, [first], null, second));
  }
  const link = second && usability[index + 1] ? linkSegments(first, second) : null;
  // Unpunctuated, "A if B C" does not show whether the condition belongs to A or to C.
  const isAttachmentAmbiguous = link?.isFronted
    ? restrictsPrevious(first) && usability[index - 1] && second?.boundaryBefore !== 'pause'
    : isSubordinate(second) && /^(pause|inferred)$/.test(third?.boundaryBefore ?? '');
  if (second && link && !isAttachmentAmbiguous && !restrictsPrevious(third)) {
    lines.push(createLine(source, [first, second], link, third));
  }
  return lines;
}

/** Returns every line of one or two complete clauses. Hinglish takes may hold English lines. */
export function findLines(transcript: string, language: Language): Line[] {
  const tokens = tokenizeTranscript(transcript);
  const words = removeDisfluencies(tokens, language);
  const grammars = language === 'hinglish' ? [HINDI_GRAMMAR, ENGLISH_GRAMMAR] : [ENGLISH_GRAMMAR];
  return grammars.flatMap((grammar) => {
    const segments = segmentWords(words, grammar);
    const usability = segments.map((segment) => isUsable(segment, grammar));
    return segments
      .flatMap((_, index) =>
        findLinesAt({ transcript, tokens, grammar }, segments, usability, index),
      )
      .filter((line) => line !== null);
  });
}
