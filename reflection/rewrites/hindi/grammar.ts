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
  poocha pucha khaya chala chali nikla nikli bani bana lagaya sikhaya dikhaya padha likha suna
  maanga manga rakha bheja kharida khola chhoda
  माँगा मांगा रखा भेजा ख़रीदा खरीदा खोला छोड़ा
  पूछा खाया निकला निकली पहुँचा पहुँचे सिखाया दिखाया पढ़ा लिखा सुना दी ली
  गया गई गए किया दिया लिया हुआ हुई हुए आया आई आए मिला मिली लगा लगी देखा सोचा सीखा बनाया बताया कहा पड़ा पड़ी`);
const IMPERATIVE_VERBS = createWordSet(`
  karo kijiye kariye lo lijiye dijiye jao jaiye aao rakho rakhiye seekho sikho bolo boliye socho
  suno padho likho khao banao batao
  करो कीजिए करिए लो लीजिए दीजिए जाओ जाइए आओ रखो रखिए सीखो बोलो बोलिए सोचो सुनो पढ़ो लिखो खाओ बनाओ बताओ`);
const FUTURE_VERB_PATTERN =
  /^.{2,}(ega|egi|enge|engi|unga|ungi|oge)$|.(ेगा|ेगी|ेंगे|ूँगा|ूंगा|ूँगी|ूंगी|एगा|एगी|एंगे|एँगे)$/;
/** The perfective of a stem in -aa, such as "paaya" and "बचाया". */
const PERFECTIVE_PATTERN = /.(aya|ाया)$/;
const NON_VERBS = createWordSet(
  'challenge revenge avenge omega kiraya maya papaya किराया माया छाया',
);
const AGENT_PATTERN = /^(mai|hum|ham|tum|aap|us|is|unho|sab|मैं|हम|तुम|आप|उस|इस|उन्हों|सब)?(ne|ने)$/;
const PARTICIPLE_PATTERN = /(ta|ti|te|raha|rahi|rahe|ता|ती|ते)$/;
const NEGATIVE_PARTICLES = createWordSet('nahi nahin nhi नहीं');
/** Words that continue a verb group: "ho sakta hai", "kiya jaata hai", "gaya nahi". */
const VERB_CONTINUATIONS = createWordSet(
  NEGATIVE_PARTICLES,
  'ka ke ki ko se का के की को से',
  `sakta sakti sakte raha rahi rahe jata jaata jati jaati jate jaate jaye jaaye chuka chuki chuke paata pata
  the na सकता सकती सकते रहा रही रहे जाता जाती जाते जाए चुका चुकी चुके ना`,
);
const QUESTION_WORDS = createWordSet(`
  kya kyun kyon kyu kaise kab kahan kaun kitna kitne kitni kis क्या क्यों कैसे कब कहाँ कौन कितना कितने किस`);
const RELATIVE_WORDS = createWordSet('jo jis jise jitna jaise jahan जो जिस जिसे जितना जैसे जहाँ');
/** The emphatic "toh" follows the first phrase of its clause. */
const MAX_PARTICLE_INDEX = 2;
const MAX_VERB_GROUP_WORD_COUNT = 4;
const SUBJECT_PRONOUNS = createWordSet('main maine hum ham humne hamne मैं मैंने हम हमने');
const SUBJECT_STARTS = createWordSet(SUBJECT_PRONOUNS, 'mera mere meri मेरा मेरे मेरी');
/** Adverbs that may precede the subject of their clause. */
const CLAUSE_ADVERBS = createWordSet(`
  ab phir fir tab aaj kal pehle saal din baar wahan yahan kabhi shayad bas
  अब फिर तब आज कल पहले साल दिन बार वहाँ यहाँ कभी शायद बस`);
const CLAUSE_STARTS = createWordSet(
  HINDI_PRONOUNS,
  HINDI_POSSESSIVES,
  'ab phir tab aaj kal isse usse isme usme har अब फिर तब आज कल इससे उससे इसमें हर',
);

function isFiniteVerb(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (HINDI_AUXILIARIES.has(word) || PERFECTIVE_VERBS.has(word) || IMPERATIVE_VERBS.has(word))
    return true;
  if (FUTURE_VERB_PATTERN.test(word) || PERFECTIVE_PATTERN.test(word)) return !NON_VERBS.has(word);
  const previous = getWord(words, index - 1);
  // Romanised "थे" is spelled like the English article.
  if (word === 'the') {
    const next = getWord(words, index + 1);
    const endsClause = next === '' || HINDI_FUNCTION_WORDS.has(next);
    return endsClause || /^(rahe|gaye|aaye|hue|[a-z]{2,}te)$/.test(previous);
  }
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
  const previous = getWord(words, index - 1);
  const followsAuxiliary = HINDI_AUXILIARIES.has(previous) || IMPERATIVE_VERBS.has(previous);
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

function isWellFormed(words: Word[]): boolean {
  const first = getWord(words, 0);
  if (HINDI_POSTPOSITIONS.has(first) && first !== 'pehle' && first !== 'पहले') return false;
  if (containsWord(words, QUESTION_WORDS) || containsWord(words, ENGLISH_SUBJECTS)) return false;
  // A subordinator inside the clause, or a leading relative, needs a second verb that is absent.
  const hasOpenSubordinator = words.some(({ normalized }) =>
    /^(reason|condition|time)$/.test(CONNECTORS.get(normalized) ?? ''),
  );
  const hasOpenRelative =
    RELATIVE_WORDS.has(first) ||
    (words.some(({ normalized }) => /^(jo|जो)$/.test(normalized)) &&
      countEmbeddedClauses(words) === 0);
  return !hasOpenSubordinator && !hasOpenRelative && !isFiniteVerb(words, 0);
}

function isCompleteCommand(words: Word[]): boolean {
  return IMPERATIVE_VERBS.has(getLastWord(words)) && isWellFormed(words);
}

function isCompleteClause(words: Word[]): boolean {
  if (IMPERATIVE_VERBS.has(getLastWord(words))) return false;
  return (isFiniteVerb(words, words.length - 1) || endsInPerfective(words)) && isWellFormed(words);
}

/** A clause has one first-person subject, at its start or after an adverb or a postposition. */
function isLateSubject(words: Word[], index: number): boolean {
  const [previous, word] = [getWord(words, index - 1), getWord(words, index)];
  if (SUBJECT_PRONOUNS.has(word) && containsWord(words.slice(0, index), SUBJECT_PRONOUNS))
    return true;
  // "main aur meri behen" is one subject.
  const followsPhrase =
    CLAUSE_ADVERBS.has(previous) ||
    HINDI_POSTPOSITIONS.has(previous) ||
    (index === 2 && CONNECTORS.has(previous));
  return index > 1 && SUBJECT_STARTS.has(word) && !followsPhrase;
}

/** True when the word at `index` belongs at the start or at the end of a clause but is inside one. */
function isMisplaced(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  const remainingWords = words.slice(index + 1);
  if (/^(toh|तो)$/.test(word)) return index > MAX_PARTICLE_INDEX;
  if (NEGATIVE_PARTICLES.has(word)) return remainingWords.length > MAX_VERB_GROUP_WORD_COUNT;
  if (!endsVerbGroup(words, index)) return isLateSubject(words, index);
  return remainingWords.length > 0 && !COMPLEMENTIZERS.has(getWord(remainingWords, 0));
}

function countPossibleBoundaries(words: Word[]): number {
  return words.filter((_, index) => isMisplaced(words, index)).length;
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
  isCompleteCommand,
  countPossibleBoundaries,
  hasAmbiguousEnding: () => false,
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
