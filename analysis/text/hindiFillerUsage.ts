/** Tells the Hinglish fillers "matlab", "achha", "haan" and "toh" from their literal uses. */
import {
  HINDI_AUXILIARIES,
  HINDI_CONJUNCTIONS,
  HINDI_POSSESSIVES,
  HINDI_POSTPOSITIONS,
  HINDI_PRONOUNS,
} from '@/analysis/text/hindiLexicon';
import { createWordSet, INTERJECTIONS, SUBJECT_PRONOUNS } from '@/analysis/text/lexicon';
import { isSetOffByCommas, type WordContext } from '@/analysis/text/wordContext';

export type HindiFiller = 'matlab' | 'achha' | 'haan' | 'toh';

// "to" is excluded from the spellings of "toh" because it is the English word.
const SPELLING_PATTERNS: [HindiFiller, RegExp][] = [
  ['matlab', /^(ma?ta?la?b|मतलब)$/],
  ['achha', /^(a+c+h*c?h+a+|अच्छा)$/],
  ['haan', /^(ha+n|haa*|हाँ|हां|हा)$/],
  ['toh', /^(to+h+|tho|तो)$/],
];

const MEANING_MODIFIERS = createWordSet(
  'ka se kya koi kuch asli sahi seedha का से क्या कोई कुछ असली सही सीधा',
);
const SOFTWARE_PRECEDERS = createWordSet('in using use used with learn learned learnt');
const SOFTWARE_FOLLOWERS = createWordSet(
  'code script scripts software toolbox simulink programming seekha sikha mein में',
);
const DEGREE_WORDS = createWordSet(`
  bahut bohot bahot bohat bhot kaafi kafi sabse itna kitna ekdum zyada jyada thoda ek kuch koi se
  बहुत काफ़ी काफी सबसे इतना कितना एकदम ज़्यादा थोड़ा एक कुछ कोई से`);
const PREDICATE_WORDS = createWordSet(
  HINDI_AUXILIARIES,
  `nahi nahin nhi laga lagta lagti lagega lgta lga hua hota raha rahega kiya khasa sa
  नहीं लगा लगता लगती लगेगा हुआ होता रहा रहेगा किया खासा सा`,
);
const COMMON_HEAD_NOUNS = createWordSet(`
  idea kaam din time option tarika insaan aadmi khana sawal question point plan experience
  आइडिया काम दिन तरीका इंसान आदमी खाना सवाल`);
const AFFIRMATION_WORDS = createWordSet(`
  bola boli bol kaha keh kar ya bilkul sahi zaroor jarur
  बोला बोली बोल कहा कह कर या बिल्कुल सही ज़रूर`);
const AGREEMENT_WORDS = createWordSet('agree sahmat sehmat सहमत');
const CONDITIONAL_OPENERS = createWordSet('agar agr yadi jab if अगर यदि जब');
/** Words that open a summary or a new topic more often than the result of the previous clause. */
const TOPIC_OPENERS = createWordSet(
  CONDITIONAL_OPENERS,
  'basically overall mera mere meri chalo chaliye मेरा मेरे मेरी चलो चलिए',
);
const OPINION_VERB_PATTERN = /^(lagta|think|kahung[ai]|लगता|कह[ूु][ँं]ग[ाी])$/;
/** Endings of the habitual and future forms, which close a clause without an auxiliary. */
const VERB_ENDING_PATTERN = /..(t[ai]|eg[ai]|enge|त[ाी]|ेग[ाी]|ेंगे)$/;

/** Returns the canonical spelling of `word`, or null when it is not a Hinglish filler word. */
export function findHindiFillerSpelling(word: string): HindiFiller | null {
  return SPELLING_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}

function isDiscourseWord(word: string): boolean {
  return INTERJECTIONS.has(word) || word === 'basically' || findHindiFillerSpelling(word) !== null;
}

/** True after nothing but other discourse words, as in "achha haan toh". */
function isUtteranceInitial({ isSentenceInitial, precedingWords }: WordContext): boolean {
  return isSentenceInitial || precedingWords.every(isDiscourseWord);
}

/** Hindi clauses end in an auxiliary, so one marks a boundary where punctuation is absent. */
function isClauseInitial(context: WordContext): boolean {
  const { previous, hasPunctuationBefore } = context;
  return (
    isUtteranceInitial(context) ||
    hasPunctuationBefore ||
    HINDI_AUXILIARIES.has(previous) ||
    HINDI_CONJUNCTIONS.has(previous)
  );
}

/** Literal in "iska matlab", "paise se matlab", "matlab ki baat" and "MATLAB code". */
function isFillerMatlab(context: WordContext): boolean {
  const { previous, next, hasPunctuationBefore, hasPunctuationAfter } = context;
  const isPossessed = HINDI_POSSESSIVES.has(previous) && /[aा]$/.test(previous);
  const isModified =
    isPossessed || MEANING_MODIFIERS.has(previous) || SOFTWARE_PRECEDERS.has(previous);
  if (isModified && !hasPunctuationBefore) return false;
  return hasPunctuationAfter || !(SOFTWARE_FOLLOWERS.has(next) || /^(ka|ke|का|के)$/.test(next));
}

/** Literal as the adjective "good": "bahut achha", "achha laga", "achha idea". */
function isFillerAchha(context: WordContext): boolean {
  const { previous, next, hasPunctuationBefore, hasPunctuationAfter } = context;
  if (DEGREE_WORDS.has(previous) && !hasPunctuationBefore) return false;
  if (hasPunctuationAfter) return isClauseInitial(context);
  if (PREDICATE_WORDS.has(next) || COMMON_HEAD_NOUNS.has(next)) return false;
  const precedesClause =
    HINDI_PRONOUNS.has(next) ||
    SUBJECT_PRONOUNS.has(next) ||
    isDiscourseWord(next) ||
    next === 'to';
  // In "achha phone hai", the auxiliary closes a predicate that "achha" opens.
  if (!precedesClause && HINDI_AUXILIARIES.has(context.secondNext))
    return /^(th(ee|i)k|ठीक)$/.test(next);
  // In "achha teacher milna", an infinitive takes the noun that "achha" modifies.
  const modifiesObject = /.(na|ना)$/.test(context.secondNext);
  return precedesClause || (isClauseInitial(context) && !modifiesObject);
}

/** Literal as the answer "yes": "usne haan bola", "haan bilkul", "haan, main sahmat hoon". */
function isFillerHaan(context: WordContext, spelling: string): boolean {
  const { previous, next } = context;
  const isLaughter = spelling === 'ha' && (previous === 'ha' || next === 'ha');
  const precedesAgreement = context.followingWords.some((word) => AGREEMENT_WORDS.has(word));
  if (isLaughter || precedesAgreement || AFFIRMATION_WORDS.has(next)) return false;
  if (HINDI_POSTPOSITIONS.has(previous) && !context.hasPunctuationBefore) return false;
  // Inside a clause, the short spellings stand for the auxiliaries "hai" and "hain".
  const isShortSpelling = spelling === 'ha' || spelling === 'han';
  return !isShortSpelling || isClauseInitial(context);
}

/** Without punctuation, "toh" starts a sentence between a finite verb and a topic or an opinion. */
function opensTopic({ previous, next, followingWords, isUnpunctuated }: WordContext): boolean {
  const followsClause = HINDI_AUXILIARIES.has(previous) || VERB_ENDING_PATTERN.test(previous);
  const precedesTopic =
    TOPIC_OPENERS.has(next) || followingWords.some((word) => OPINION_VERB_PATTERN.test(word));
  return isUnpunctuated && followsClause && precedesTopic;
}

/** Literal as "then" in "agar ... toh" and as the emphatic particle in "main toh". */
function isFillerToh(context: WordContext): boolean {
  if (isUtteranceInitial(context)) return true;
  const { precedingWords, previous } = context;
  const clauseOpener = precedingWords.find(
    (word) => CONDITIONAL_OPENERS.has(word) || findHindiFillerSpelling(word) === 'toh',
  );
  if (CONDITIONAL_OPENERS.has(clauseOpener ?? '')) return false;
  const followsDiscourseWord =
    isDiscourseWord(previous) && !HINDI_PRONOUNS.has(context.secondPrevious);
  return followsDiscourseWord || isSetOffByCommas(context) || opensTopic(context);
}

export const HINDI_FILLER_RULES: Record<
  HindiFiller,
  (context: WordContext, spelling: string) => boolean
> = { matlab: isFillerMatlab, achha: isFillerAchha, haan: isFillerHaan, toh: isFillerToh };
