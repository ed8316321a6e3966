/** Builds the candidate lines of a transcript from its complete clauses. */
import { createWordSet } from '@/analysis/text/lexicon';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Language, Token } from '@/analysis/types';
import { removeDisfluencies } from '@/reflection/rewrites/disfluencies';
import { ENGLISH_GRAMMAR } from '@/reflection/rewrites/english/grammar';
import { HINDI_GRAMMAR } from '@/reflection/rewrites/hindi/grammar';
import { rateLine } from '@/reflection/rewrites/lineQuality';
import { type Grammar, isSubordinating, segmentWords } from '@/reflection/rewrites/segmentation';
import type {
  ClassifiedSegment,
  ClauseLink,
  Line,
  Segment,
  Word,
} from '@/reflection/rewrites/types';
import {
  containsNegation,
  countContentWords,
  followsDisfluency,
  getLastWord,
  hasComma,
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
const REPORTING_VERBS = createWordSet('thought said says asked imagine suppose');
const CORRELATIVES = createWordSet('toh tho तो');

function isSubordinate(segment: Segment | undefined): boolean {
  return isSubordinating(segment?.connector?.relation);
}

/** True when `segment` opens with Hindi "toh", which makes the clause before it a condition. */
function isCorrelative(segment: Segment | undefined): boolean {
  return segment?.boundaryBefore === 'connector' && CORRELATIVES.has(segment.connector?.word ?? '');
}

function findMood({ words }: Segment, grammar: Grammar): ClassifiedSegment['mood'] {
  const hasOnlyCommas = words
    .slice(0, -1)
    .every((word) => word.trailingPunctuation === '' || hasComma(word));
  if (words.length < 2 || words.length > MAX_WORD_COUNT || !hasOnlyCommas) return null;
  // A question, a quotation or a sentence that trails off is not rewritten.
  if (!/^[,.;!।]?$/.test(words[words.length - 1].trailingPunctuation)) return null;
  if (grammar.isCompleteClause(words)) return 'statement';
  return grammar.isCompleteCommand(words) ? 'command' : null;
}

/** Returns the link between two adjacent segments, or null when they do not form one sentence. */
function linkSegments(first: ClassifiedSegment, second: ClassifiedSegment): ClauseLink | null {
  const isFronted = isSubordinate(first);
  const [main, { connector, words, mood }] = isFronted ? [second, first] : [first, second];
  if (second.boundaryBefore === 'sentence' || !connector) return null;
  if (main.mood === null || mood !== 'statement') return null;
  // A command is not a claim, so it can be neither conceded nor the cause of a result.
  if (main.mood === 'command' && /^(addition|contrast|result)$/.test(connector.relation))
    return null;
  if (isFronted ? second.connector && !isCorrelative(second) : isCorrelative(second)) return null;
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
  { transcript, tokens: allTokens, grammar }: Source,
  parts: ClassifiedSegment[],
  link: ClauseLink | null,
  following: ClassifiedSegment | undefined,
): Line | null {
  const words = parts.flatMap((segment) => segment.words);
  if (words.length < MIN_WORD_COUNT || words.length > MAX_WORD_COUNT) return null;
  if (countContentWords(words) < MIN_CONTENT_WORD_COUNT || isCorrelative(following)) return null;
  const [firstWord, lastWord] = [parts[0].openers[0] ?? words[0], words[words.length - 1]];
  const { startOffset } = allTokens[firstWord.leadInIndex];
  const { endOffset } = lastWord;
  const hasFullStop = /[.!।]/.test(transcript.charAt(endOffset));
  const originalText = transcript.slice(startOffset, endOffset + (hasFullStop ? 1 : 0));
  if (UNTOKENIZED_SYMBOL_PATTERN.test(originalText)) return null;
  const tokens = allTokens.slice(firstWord.leadInIndex, lastWord.tokenIndex + 1);
  const main = parts[link?.isFronted ? 1 : 0];
  // The last words of an unpunctuated take may be cut off by the end of the recording.
  const endBoundary = following?.boundaryBefore ?? (hasFullStop ? 'sentence' : 'pause');
  // Before another clause, a final "that" is more likely a conjunction than a pronoun.
  if (getLastWord(words) === 'that' && /^(pause|inferred)$/.test(endBoundary)) return null;
  const ending = { boundary: endBoundary, precedesClause: Boolean(following?.mood) };
  return {
    locale: grammar.getLocale(main.words),
    originalText,
    disfluencies: listDisfluencies(
      tokens,
      [...words, ...(link?.isFronted ? parts[1].openers : [])],
      link?.connector ?? '',
    ),
    mainClause: main.words,
    isCommand: main.mood === 'command',
    link,
    quality: rateLine(parts, ending, tokens, grammar),
  };
}

/** True when the segment at `index` is a bare "if" or "when" clause on the clause before it. */
function restrictsPrevious(segments: Segment[], index: number): boolean {
  const segment = segments[index] as Segment | undefined;
  return (
    isSubordinate(segment) &&
    segment?.boundaryBefore === 'connector' &&
    segment.openers.length === 1 &&
    !isCorrelative(segments[index + 1])
  );
}

/** True for B and C in "if A and B, C", neither of which holds on its own. */
function dependsOnCondition(segments: Segment[], index: number): boolean {
  const { boundaryBefore, connector } = segments[index];
  const isCoordinated = connector?.relation === 'addition';
  if (boundaryBefore === 'sentence' || (boundaryBefore === 'connector' && !isCoordinated))
    return false;
  const previous = segments[index - 1];
  if (isSubordinate(previous)) return !(isCoordinated && restrictsPrevious(segments, index - 1));
  return previous.connector?.relation === 'addition' && dependsOnCondition(segments, index - 1);
}

/** True after "I thought" or "she said", where the speaker does not assert the clause. */
function isReported(segments: Segment[], index: number): boolean {
  return (
    segments[index].boundaryBefore !== 'sentence' &&
    REPORTING_VERBS.has(getLastWord(segments[index - 1].words))
  );
}

/** Returns the longest usable ending of a segment that cannot be quoted whole. */
function findInnerClause(
  { words, connector }: Segment,
  grammar: Grammar,
): ClassifiedSegment | null {
  for (let index = 0; index <= words.length - MIN_WORD_COUNT; index++) {
    const isStart =
      index === 0 ? connector?.relation === 'reason' : grammar.startsClause(words, index);
    const clause: Segment = {
      boundaryBefore: 'inferred',
      openers: [],
      connector: null,
      words: words.slice(index),
    };
    if (isStart && findMood(clause, grammar) === 'statement')
      return { ...clause, mood: 'statement' };
  }
  return null;
}

/** Unpunctuated, "A if B C" does not show whether the condition belongs to A or to C. */
function isAttachmentAmbiguous(segments: ClassifiedSegment[], index: number): boolean {
  const [first, second] = [segments[index], segments[index + 1]];
  if (!isSubordinate(first)) {
    const nextBoundary = segments[index + 2]?.boundaryBefore;
    return isSubordinate(second) && (nextBoundary === 'pause' || nextBoundary === 'inferred');
  }
  const mayRestrictPrevious = restrictsPrevious(segments, index) && segments[index - 1].mood;
  return Boolean(mayRestrictPrevious) && second.boundaryBefore !== 'pause';
}

function findLinesAt(
  source: Source,
  segments: ClassifiedSegment[],
  index: number,
): (Line | null)[] {
  const [first, second, third] = segments.slice(index, index + 3) as [
    ClassifiedSegment,
    ClassifiedSegment?,
    ClassifiedSegment?,
  ];
  // "I didn't leave because I was bored" does not say that I didn't leave.
  const mayNegateReason = second?.connector?.relation === 'reason' && containsNegation(first.words);
  const standsAlone =
    !isSubordinate(first) && !restrictsPrevious(segments, index + 1) && !mayNegateReason;
  if (isCorrelative(first) || dependsOnCondition(segments, index) || isReported(segments, index))
    return [];
  if (!first.mood || first.connector?.relation === 'reason') {
    const innerClause = standsAlone ? findInnerClause(first, source.grammar) : null;
    return [innerClause && createLine(source, [innerClause], null, second)];
  }
  const lines = standsAlone ? [createLine(source, [first], null, second)] : [];
  const link = second && linkSegments(first, second);
  if (link && !isAttachmentAmbiguous(segments, index) && !restrictsPrevious(segments, index + 2))
    lines.push(createLine(source, [first, second], link, third));
  return lines;
}

/** Returns every line of one or two complete clauses. Hinglish takes may hold English lines. */
export function findLines(transcript: string, language: Language): Line[] {
  const tokens = tokenizeTranscript(transcript);
  const words = removeDisfluencies(tokens, language);
  const grammars = language === 'hinglish' ? [HINDI_GRAMMAR, ENGLISH_GRAMMAR] : [ENGLISH_GRAMMAR];
  return grammars.flatMap((grammar) => {
    const segments = segmentWords(words, grammar).map((segment) => ({
      ...segment,
      mood: findMood(segment, grammar),
    }));
    return segments
      .flatMap((_, index) => findLinesAt({ transcript, tokens, grammar }, segments, index))
      .filter((line) => line !== null);
  });
}
