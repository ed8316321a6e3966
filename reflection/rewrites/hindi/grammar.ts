/** Clause boundaries of Hindi and Hinglish, where the verb closes the clause. */
import {
  HINDI_AUXILIARIES,
  HINDI_FUNCTION_WORDS,
  HINDI_POSSESSIVES,
  HINDI_POSTPOSITIONS,
  HINDI_PRONOUNS,
} from '@/analysis/text/hindiLexicon';
import { createWordSet, INTERJECTIONS, SUBJECT_CONTRACTIONS } from '@/analysis/text/lexicon';
import type { Grammar } from '@/reflection/rewrites/segmentation';
import type { BoundaryKind, LineLocale, Relation, Word } from '@/reflection/rewrites/types';
import {
  containsWord,
  followsDisfluency,
  getLastWord,
  getWord,
  hasComma,
} from '@/reflection/rewrites/words';

const CONNECTOR_SPELLINGS: [Relation, string][] = [
  ['addition', 'aur and और'],
  ['contrast', 'lekin magar par but लेकिन मगर पर'],
  ['reason', 'kyunki kyonki kyuki kyoki because क्योंकि'],
  ['result', 'isliye isiliye islie so toh tho तो इसलिए इसीलिए'],
  ['condition', 'agar yadi अगर यदि'],
  ['time', 'jab जब'],
];
const CONNECTORS = new Map(
  CONNECTOR_SPELLINGS.flatMap(([relation, spellings]) =>
    spellings.split(' ').map((spelling): [string, Relation] => [spelling, relation]),
  ),
);
/** Connectors with no other meaning, unlike "par" (on), "aur" (more) and the particle "toh". */
const UNAMBIGUOUS_CONNECTORS = createWordSet(
  'lekin magar but kyunki kyonki kyuki kyoki because लेकिन मगर क्योंकि',
);
const ENGLISH_SUBJECTS = createWordSet(SUBJECT_CONTRACTIONS, 'i you we they she');
const OPENERS = createWordSet(INTERJECTIONS, 'yaar arre dekho dekhiye tab यार अरे देखो देखिए तब');
const COMPLEMENTIZERS = createWordSet('ki ke कि');
const PERFECTIVE_VERBS = createWordSet(`
  gaya gayi gaye gya kiya diya liya hua hui hue aaya aayi aaye mila mili laga lagi dekha dekhi socha
  seekha sikha banaya bataya kaha bola pada padi di li chuka pahuncha pahunche samjha samjhi
  गया गई गए किया दिया लिया हुआ हुई हुए आया आई आए मिला मिली लगा लगी देखा सोचा सीखा बनाया बताया कहा पड़ा पड़ी`);
const FUTURE_VERB_PATTERN =
  /^.{2,}(ega|egi|enge|engi|unga|ungi|oge)$|.(ेगा|ेगी|ेंगे|ूँगा|ूंगा|ूँगी|ूंगी|एगा|एगी|एंगे|एँगे)$/;
const ENGLISH_HOMOGRAPHS = createWordSet('challenge revenge avenge omega');
const AGENT_PATTERN = /^(mai|hum|ham|tum|aap|us|is|unho|sab|मैं|हम|तुम|आप|उस|इस|उन्हों|सब)?(ne|ने)$/;
const PARTICIPLE_PATTERN = /(ta|ti|te|raha|rahi|rahe|ता|ती|ते)$/;
const NEGATIVE_PARTICLES = createWordSet('nahi nahin nhi नहीं');
/** Words that continue a verb group: "ho sakta hai", "kiya jaata hai", "gaya nahi". */
const VERB_CONTINUATIONS = createWordSet(
  HINDI_POSTPOSITIONS,
  NEGATIVE_PARTICLES,
  `sakta sakti sakte raha rahi rahe jata jaata jati jaati jate jaate jaye jaaye chuka chuki chuke paata pata
  the na सकता सकती सकते रहा रही रहे जाता जाती जाते जाए चुका चुकी चुके ना`,
);
const QUESTION_WORDS = createWordSet(`
  kya kyun kyon kyu kaise kab kahan kaun kitna kitne kitni kis क्या क्यों कैसे कब कहाँ कौन कितना कितने किस`);
const RELATIVE_WORDS = createWordSet('jo jis jise jitna jaise jahan जो जिस जिसे जितना जैसे जहाँ');
const CLAUSE_STARTS = createWordSet(
  HINDI_PRONOUNS,
  HINDI_POSSESSIVES,
  'ab phir tab aaj kal isse usse isme usme har अब फिर तब आज कल इससे उससे इसमें हर',
);

function isFiniteVerb(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (HINDI_AUXILIARIES.has(word) || PERFECTIVE_VERBS.has(word) || FUTURE_VERB_PATTERN.test(word)) {
    return !ENGLISH_HOMOGRAPHS.has(word);
  }
  const previous = getWord(words, index - 1);
  // Romanised "थे" is spelled like the English article.
  if (word === 'the')
    return /^(rahe|gaye|karte|hote|jaate|aate|dete|lete|rehte|chahte)$/.test(previous);
  // Negated verbs drop the auxiliary: "nahi milta".
  const isNegated =
    NEGATIVE_PARTICLES.has(previous) || NEGATIVE_PARTICLES.has(getWord(words, index - 2));
  return isNegated && PARTICIPLE_PATTERN.test(word);
}

function endsVerbGroup(words: Word[], index: number): boolean {
  if (!isFiniteVerb(words, index)) return false;
  const next = getWord(words, index + 1);
  const isContinued =
    VERB_CONTINUATIONS.has(next) && !CONNECTORS.has(next) && !COMPLEMENTIZERS.has(next);
  return (
    words[index].trailingPunctuation !== '' || !(isContinued || isFiniteVerb(words, index + 1))
  );
}

function findBoundary(words: Word[], index: number): BoundaryKind | null {
  const word = getWord(words, index);
  if (UNAMBIGUOUS_CONNECTORS.has(word)) return 'connector';
  if (!endsVerbGroup(words, index - 1) || COMPLEMENTIZERS.has(word)) return null;
  if (CONNECTORS.has(word)) return 'connector';
  if (RELATIVE_WORDS.has(word)) return null;
  const isSetOff = hasComma(words[index - 1]) || followsDisfluency(words[index]);
  // An auxiliary is a reliable end, but a perfective verb may modify the next noun.
  const followsAuxiliary = HINDI_AUXILIARIES.has(getWord(words, index - 1));
  if (isSetOff || (followsAuxiliary && CLAUSE_STARTS.has(word))) return 'pause';
  return followsAuxiliary || CLAUSE_STARTS.has(word) ? 'inferred' : null;
}

/** Perfective verbs are an open class, recognised by their vowel ending and an agent with "ne". */
function endsInPerfective(words: Word[]): boolean {
  const last = getLastWord(words);
  if (HINDI_FUNCTION_WORDS.has(last) && last !== 'ki' && last !== 'की') return false;
  const hasAgent = words.some(({ normalized }) => AGENT_PATTERN.test(normalized));
  return (hasAgent && /[aiाी]$/.test(last)) || (/[^तन]े$/.test(last) && words.length > 3);
}

function isCompleteClause(words: Word[]): boolean {
  const first = getWord(words, 0);
  if (!isFiniteVerb(words, words.length - 1) && !endsInPerfective(words)) return false;
  if (HINDI_POSTPOSITIONS.has(first) && first !== 'pehle' && first !== 'पहले') return false;
  if (containsWord(words, QUESTION_WORDS) || containsWord(words, ENGLISH_SUBJECTS)) return false;
  // A subordinator inside the clause, or a leading relative, needs a second verb that is absent.
  const hasOpenSubordinator = words.some(({ normalized }) =>
    /^(reason|condition|time)$/.test(CONNECTORS.get(normalized) ?? ''),
  );
  return !hasOpenSubordinator && !RELATIVE_WORDS.has(first) && !isFiniteVerb(words, 0);
}

/** Counts the finite verbs before the last one, each of which closes an inner clause. */
function countEmbeddedClauses(words: Word[]): number {
  return words.slice(0, -1).filter((_, index) => endsVerbGroup(words, index)).length;
}

function getLocale(words: Word[]): LineLocale {
  return /[\u0900-\u097F]/.test(getLastWord(words)) ? 'hi-Deva' : 'hi-Latn';
}

export const HINDI_GRAMMAR: Grammar = {
  findRelation: (words, index) => CONNECTORS.get(getWord(words, index)) ?? null,
  isOpener: (words, index) => OPENERS.has(getWord(words, index)),
  findBoundary,
  startsClause: () => false,
  isCompleteClause,
  countEmbeddedClauses,
  getLocale,
};

/** Returns the tense of a clause from its final verb. */
export function getHindiTense(words: Word[]): 'past' | 'present' | 'future' {
  const last = getLastWord(words);
  if (FUTURE_VERB_PATTERN.test(last) || /^(hog[ai]|honge|होग[ाी]|होंगे|chahiye|चाहिए)$/.test(last))
    return 'future';
  const isPresentAuxiliary = HINDI_AUXILIARIES.has(last) && !/^(th|थ)/.test(last);
  return isPresentAuxiliary || PARTICIPLE_PATTERN.test(last) ? 'present' : 'past';
}
