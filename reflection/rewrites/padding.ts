/** Removes words that add length but no information, and hedges that weaken a claim. */
import {
  BE_CONTRACTIONS,
  BE_FORMS,
  createWordSet,
  FINITE_AUXILIARIES,
  isNumber,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
} from '@/analysis/text/lexicon';
import { isCompleteClause } from '@/reflection/rewrites/english/clauseValidation';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import { findVerb } from '@/reflection/rewrites/english/verbs';
import { findStrongerWording } from '@/reflection/rewrites/intensifiers';
import { isSubordinating } from '@/reflection/rewrites/segmentation';
import type { Line, Word } from '@/reflection/rewrites/types';
import {
  containsNegation,
  createPhrases,
  getWord,
  hasComma,
  isContentWord,
  matchesPhrase,
  renderWords,
} from '@/reflection/rewrites/words';

interface EditRule {
  phrase: string[];
  replacement: string;
  appliesAt: (words: Word[], startIndex: number, endIndex: number) => boolean;
}

/** A line after edits, with the phrases that were removed or shortened. */
export interface EditedLine {
  line: Line;
  editedPhrases: string[];
}

const EMPHATIC_JUST_FOLLOWERS = createWordSet(`
  want wanted wanna think thought feel felt need love really so kind sort kinda don't didn't can't
  couldn't doesn't not seems seemed going gonna`);
const HEDGE_PRECEDERS = createWordSet(
  BE_FORMS,
  FINITE_AUXILIARIES,
  SUBJECT_PRONOUNS,
  SUBJECT_CONTRACTIONS,
  'to just and get got getting feel felt',
);
const OPINION_PREFIXES = createPhrases(`
  i think that, i think, i feel like, i feel that, i believe that, i believe, i guess, i suppose,
  i really think that, i really think, i personally think, i personally feel, i feel,
  in my opinion, according to me, i would say, i'd say, mujhe lagta hai ki, mujhe lagta hai ke, mujhe lagta hai,
  mujhe lagta he ki, mujhe lagta he ke, mera manna hai ki, main sochta hoon ki, main sochti hoon ki,
  main kehna chahta hoon ki, main kehna chahti hoon ki, मेरा मानना है कि, मैं सोचता हूँ कि,
  मैं सोचती हूँ कि, मैं कहना चाहता हूँ कि, मैं कहना चाहती हूँ कि, mere khayal se,
  mere hisaab se, मुझे लगता है कि, मुझे लगता है, मेरे ख़याल से, मेरे हिसाब से`);
const MIN_CLAIM_WORD_COUNT = 3;
/** A number among this many final words is what the speaker is unsure of. */
const ESTIMATE_WORD_COUNT = 4;

const isAnywhere = (): boolean => true;

/** "not really" needs its adverb, and "a really old car" would need another article. */
function isOmissibleAdverb(words: Word[], startIndex: number): boolean {
  const precedingWords = words.slice(Math.max(0, startIndex - 2), startIndex);
  // In "really tired, really cold", the adverbs separate the items.
  const isListMarker = [-2, 2].some(
    (distance) => getWord(words, startIndex + distance) === getWord(words, startIndex),
  );
  return (
    !isListMarker &&
    !containsNegation(precedingWords) &&
    !/^(an?|quite|so|very)$/.test(getWord(words, startIndex - 1))
  );
}

/** In "really tired", the adverb is left for the strategy that offers "exhausted". */
function isOmissibleReally(words: Word[], startIndex: number): boolean {
  return isOmissibleAdverb(words, startIndex) && findStrongerWording(words, startIndex) === null;
}

function isEmphaticJust(words: Word[], startIndex: number, endIndex: number): boolean {
  return (
    isOmissibleAdverb(words, startIndex) && EMPHATIC_JUST_FOLLOWERS.has(getWord(words, endIndex))
  );
}

function isClauseFinal(words: Word[], startIndex: number, endIndex: number): boolean {
  return endIndex === words.length && startIndex >= MIN_CLAIM_WORD_COUNT;
}

/** Excludes the noun in "this kind of car" and "it is kind of you". */
function isHedgingKindOf(words: Word[], startIndex: number, endIndex: number): boolean {
  const next = getWord(words, endIndex);
  return (
    HEDGE_PRECEDERS.has(getWord(words, startIndex - 1)) &&
    isOmissibleAdverb(words, startIndex) &&
    (isContentWord(next) || /^(an?|the)$/.test(next))
  );
}

/** "it is pretty simple", but not "it is pretty much done" or "she is pretty". */
function isDegreeHedge(words: Word[], startIndex: number, endIndex: number): boolean {
  const previous = getWord(words, startIndex - 1);
  const next = getWord(words, endIndex);
  const followsCopula = BE_FORMS.has(previous) || BE_CONTRACTIONS.has(previous);
  return followsCopula && isContentWord(next) && next !== 'sure' && !hasComma(words[startIndex]);
}

function isAffirmative(words: Word[], _startIndex: number, endIndex: number): boolean {
  return !containsNegation(words) && getWord(words, endIndex) !== 'of';
}

function createRules(
  phraseList: string,
  replacement: string,
  appliesAt: EditRule['appliesAt'],
): EditRule[] {
  return createPhrases(phraseList).map((phrase) => ({ phrase, replacement, appliesAt }));
}

function indexByFirstWord(rules: EditRule[]): Map<string, EditRule[]> {
  const index = new Map<string, EditRule[]>();
  for (const rule of rules) index.set(rule.phrase[0], [...(index.get(rule.phrase[0]) ?? []), rule]);
  return index;
}

const PADDING_RULES = indexByFirstWord([
  ...createRules(
    'actually, definitely, totally, literally, honestly, obviously, frankly, yaar, यार',
    '',
    isOmissibleAdverb,
  ),
  ...createRules('really', '', isOmissibleReally),
  ...createRules('just', '', isEmphaticJust),
  ...createRules('kind of, sort of, kinda, sorta', '', isHedgingKindOf),
  ...createRules(
    'and stuff like that, and things like that, and all that, and stuff, and everything, or whatever',
    '',
    isClauseFinal,
  ),
  ...createRules('in order to', 'to', isAnywhere),
  ...createRules('due to the fact that, because of the fact that', 'because', isAnywhere),
  ...createRules('at this point in time, at this moment in time', 'now', isAnywhere),
  ...createRules('the reason why', 'the reason', isAnywhere),
  ...createRules('each and every', 'every', isAnywhere),
  ...createRules('on a daily basis', 'daily', isAnywhere),
  ...createRules('on a regular basis', 'regularly', isAnywhere),
  ...createRules('a large number of', 'many', isAnywhere),
  ...createRules('has a tendency to', 'tends to', isAnywhere),
  ...createRules('have a tendency to', 'tend to', isAnywhere),
  ...createRules('am able to, is able to, are able to, has the ability to', 'can', isAffirmative),
  ...createRules('in spite of the fact that, despite the fact that', 'although', isAnywhere),
  ...createRules('made a decision to, made the decision to', 'decided to', isAnywhere),
  ...createRules('the majority of the', 'most of the', isAnywhere),
  ...createRules('a little bit', 'a little', isAffirmative),
]);

const HEDGE_RULES = indexByFirstWord([
  ...createRules('pretty', '', isDegreeHedge),
  ...createRules("i would like to, i'd like to", 'I want to', isAnywhere),
  ...createRules("we would like to, we'd like to", 'we want to', isAnywhere),
]);

function applyRules(
  words: Word[],
  rules: Map<string, EditRule[]>,
  editedPhrases: string[],
): Word[] {
  const editedWords: Word[] = [];
  let index = 0;
  while (index < words.length) {
    const startIndex = index;
    const rule = rules
      .get(words[startIndex].normalized)
      ?.find(
        ({ phrase, appliesAt }) =>
          matchesPhrase(words, startIndex, phrase) &&
          appliesAt(words, startIndex, startIndex + phrase.length),
      );
    index += rule?.phrase.length ?? 1;
    if (!rule) {
      editedWords.push(words[startIndex]);
      continue;
    }
    editedPhrases.push(renderWords(words.slice(startIndex, index)));
    for (const text of rule.replacement.split(' ').filter(Boolean)) {
      editedWords.push({
        ...words[startIndex],
        text,
        normalized: text.toLowerCase(),
        trailingPunctuation: '',
      });
    }
  }
  return editedWords;
}

function editClauses(
  line: Line,
  editClause: (words: Word[], editedPhrases: string[]) => Word[],
): EditedLine {
  const editedPhrases: string[] = [];
  const mainClause = editClause(line.mainClause, editedPhrases);
  const link = line.link && { ...line.link, clause: editClause(line.link.clause, editedPhrases) };
  return { line: { ...line, mainClause, link }, editedPhrases };
}

/** Splits "I think it works" into its prefix and its claim; null when there is no such prefix. */
export function splitOpinion(words: Word[]): { prefix: Word[]; claim: Word[] } | null {
  const first = getWord(words, 0);
  for (const phrase of OPINION_PREFIXES) {
    if (phrase[0] !== first || !matchesPhrase(words, 0, phrase)) continue;
    const claim = words.slice(phrase.length);
    const isEnglish = /^(i|i'd|in|according)$/.test(phrase[0]);
    if (claim.length >= MIN_CLAIM_WORD_COUNT && (!isEnglish || isCompleteClause(claim))) {
      return { prefix: words.slice(0, phrase.length), claim };
    }
  }
  return null;
}

/** In "I think it was in May", the hedge marks an uncertain memory and so carries meaning. */
export function isRecollection(claim: Word[]): boolean {
  const verb = getWord(claim, findClauseHead(claim)?.verbIndex ?? claim.length - 1);
  const isPast =
    /^(was|were|had|did|tha|thi|था|थी)(n't)?$/.test(verb) || findVerb(verb)?.form === 'past';
  return isPast || claim.slice(-ESTIMATE_WORD_COUNT).some(({ normalized }) => isNumber(normalized));
}

/** In "I believe it works because I tried it", the reason explains the belief and not the claim. */
function justifiesOpinion({ link }: Line): boolean {
  return link?.relation === 'reason' && /^(i|my)('|$)/.test(getWord(link.clause, 0));
}

export function removePadding(line: Line): EditedLine {
  return editClauses(line, (words, editedPhrases) =>
    applyRules(words, PADDING_RULES, editedPhrases),
  );
}

/** Keeps "maybe" and "probably", whose removal would turn a possibility into a fact. */
export function removeHedges(line: Line): EditedLine {
  return editClauses(line, (words, editedPhrases) => {
    const isConditional = words === line.link?.clause && isSubordinating(line.link.relation);
    const keepsOpinion = isConditional || (words === line.mainClause && justifiesOpinion(line));
    const opinion = keepsOpinion ? null : splitOpinion(words);
    if (!opinion || isRecollection(opinion.claim))
      return applyRules(words, HEDGE_RULES, editedPhrases);
    editedPhrases.push(renderWords(opinion.prefix));
    return applyRules(opinion.claim, HEDGE_RULES, editedPhrases);
  });
}
