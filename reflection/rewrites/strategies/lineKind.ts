/** Classifies a line by what it does: advise, narrate, judge and so on. */
import { createWordSet, isNumber } from '@/analysis/text/lexicon';
import { parsePredication, type Predication } from '@/reflection/rewrites/english/predicate';
import { findClauseHead } from '@/reflection/rewrites/english/subject';
import { isActionVerb, isPastForm } from '@/reflection/rewrites/english/verbs';
import { getHindiTense } from '@/reflection/rewrites/hindi/grammar';
import { isRecollection, splitOpinion } from '@/reflection/rewrites/padding';
import type { Line, LineKind, Word } from '@/reflection/rewrites/types';
import {
  containsNegation,
  containsWord,
  getLastWord,
  getWord,
  renderWords,
} from '@/reflection/rewrites/words';

const EVALUATIVE_WORDS = createWordSet(`
  should worth better best worse worst important wrong fair unfair useless overrated necessary
  matters chahiye zaroori zaruri behtar galat चाहिए ज़रूरी जरूरी बेहतर गलत ग़लत`);
const PERSONAL_PRONOUNS = createWordSet(`
  i we he she my our me us
  main mai maine mujhe mera meri mere hum humne hamara hamari hamare
  मैं मैंने मुझे मेरा मेरी मेरे हम हमने हमारा हमारी हमारे`);
const PREFERENCE_PATTERN = /^(I|we) (don't )?(\w+ly )?(like|love|hate|prefer|enjoy|miss) /;
const HINDI_PREFERENCE_PATTERN = /^(mujhe|मुझे) .*(pasand|lagt[aei]|पसंद|लगत[ाेी]) /;
const HINDI_HABIT_PATTERN = /(t[ai] (hoon|hun|hu)|त[ाी] (हूँ|हूं))$|(^| )(hum|हम) .*(te hain|ते हैं)$/;
const ADVICE_PATTERN = /^you (should|need to|must|can just) /;
const PAST_STATE_PATTERN = /^(was|were|had|used|didn't|wasn't|weren't|couldn't)$/;

function isPlan({ subject, auxiliary, complement }: Predication): boolean {
  const goingToAction = /^going to (\w+)/.exec(renderWords(complement))?.[1];
  const action = goingToAction ?? (auxiliary === 'will' ? getWord(complement, 0) : '');
  return (
    /^(I|we)$/.test(subject) && /^(am|are|will)$/.test(auxiliary) && isActionVerb(action, 'base')
  );
}

/** True for an amount or a count above three, but not for a time or a year such as "at nine" or "in 2019". */
function statesFigure(words: Word[]): boolean {
  const index = words.findIndex(
    ({ normalized }) => isNumber(normalized) && !/^(one|two|three)$/.test(normalized),
  );
  if (index < 0 || containsNegation(words)) return false;
  const isFollowedByUnit = index < words.length - 1 || /[$£€₹%]/.test(words[index].text);
  return isFollowedByUnit && !/^(at|in|on|since|by)$/.test(getWord(words, index - 1));
}

function classifyEnglishClause(clause: Word[]): LineKind {
  const head = findClauseHead(clause);
  if (!head) return 'statement';
  const words = clause.slice(head.subjectIndex);
  const verb = getWord(clause, head.verbIndex);
  if (PREFERENCE_PATTERN.test(renderWords(words))) return 'preference';
  if (ADVICE_PATTERN.test(renderWords(words))) return 'advice';
  if (PAST_STATE_PATTERN.test(verb) || verb === 'did' || isPastForm(verb)) {
    if (!containsWord(clause, PERSONAL_PRONOUNS)) return 'statement';
    return PAST_STATE_PATTERN.test(verb) || containsNegation(words) ? 'scene' : 'event';
  }
  if (getWord(words, 0) === 'i' && isActionVerb(verb, 'base') && !containsNegation(words))
    return 'habit';
  const predication = parsePredication(words);
  if (predication && isPlan(predication)) return 'plan';
  const isOpenQuestion = words.some(({ normalized }) => normalized === 'whether');
  if (containsWord(words, EVALUATIVE_WORDS) && !isOpenQuestion) return 'opinion';
  return statesFigure(words) ? 'figure' : 'statement';
}

function classifyHindiClause(clause: Word[]): LineKind {
  if (getHindiTense(clause) !== 'past') {
    if (containsWord(clause, EVALUATIVE_WORDS)) return 'opinion';
    if (HINDI_PREFERENCE_PATTERN.test(renderWords(clause))) return 'preference';
    return HINDI_HABIT_PATTERN.test(renderWords(clause)) ? 'habit' : 'statement';
  }
  if (/^(tha|thi|the|था|थीं?|थे)$/.test(getLastWord(clause))) return 'scene';
  return containsWord(clause, PERSONAL_PRONOUNS) ? 'event' : 'statement';
}

export function classifyLine({ locale, mainClause, isCommand, link }: Line): LineKind {
  if (isCommand) return 'advice';
  const opinion = splitOpinion(mainClause);
  if (opinion) return isRecollection(opinion.claim) ? 'statement' : 'opinion';
  const kind =
    locale === 'en' ? classifyEnglishClause(mainClause) : classifyHindiClause(mainClause);
  // A conditional sentence reports no event.
  const isHypothetical = link?.relation === 'condition' && (kind === 'event' || kind === 'scene');
  return isHypothetical ? 'statement' : kind;
}
