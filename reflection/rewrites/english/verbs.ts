/** Common English verbs and their inflections. */
import { createWordSet } from '@/analysis/text/lexicon';

export type VerbForm = 'base' | 'thirdPerson' | 'past' | 'participle' | 'gerund';

export interface Verb {
  base: string;
  form: VerbForm;
}

/** base:past:participle; a missing participle equals the past. */
const IRREGULAR_VERBS = `
  become:became begin:began:begun break:broke:broken bring:brought build:built buy:bought
  catch:caught choose:chose:chosen come:came cost:cost cut:cut deal:dealt draw:drew:drawn
  drink:drank:drunk drive:drove:driven eat:ate:eaten fall:fell:fallen feed:fed feel:felt
  fight:fought find:found fly:flew:flown forget:forgot:forgotten get:got:gotten give:gave:given
  go:went:gone grow:grew:grown hang:hung hear:heard hit:hit hold:held hurt:hurt keep:kept
  know:knew:known lead:led leave:left let:let lose:lost make:made mean:meant meet:met pay:paid
  put:put quit:quit read:read ride:rode:ridden rise:rose:risen run:ran say:said see:saw:seen
  sell:sold send:sent set:set sing:sang:sung sit:sat sleep:slept speak:spoke:spoken spend:spent
  spin:spun stand:stood steal:stole:stolen swim:swam:swum take:took:taken teach:taught tell:told
  think:thought throw:threw:thrown understand:understood wake:woke:woken wear:wore:worn win:won
  write:wrote:written blow:blew:blown forgive:forgave:forgiven freeze:froze:frozen hide:hid:hidden
  lend:lent shake:shook:shaken shoot:shot shut:shut stick:stuck tear:tore:torn`;

const REGULAR_VERBS = `
  accept achieve add affect agree allow answer appear apply appreciate argue arrive ask assume
  attend avoid believe belong call care carry cause change check clean close collect compare
  complete consider continue cook cover create cry decide deliver demonstrate depend describe
  deserve design develop die disagree discover discuss doubt drop earn encourage end enjoy expand
  expect explain face fail figure fill finish fix focus follow graduate guess handle happen hate
  help hire hope imagine improve include increase invest invite involve join jump kill laugh launch
  learn like listen live look love maintain manage matter measure mention miss move need notice
  offer open order own pass pick plan play practice practise prefer prepare present produce promise
  protect prove provide pull push rain raise reach realise realize receive recognize recommend
  recycle reduce reflect remain remember remind remove replace report require return save seem
  serve share ship show solve sound start stay stop struggle study suggest support suppose switch
  talk tend test thank train travel treat trust try turn use visit wait walk want waste watch wish
  wonder work worry
  admire admit adopt afford announce apologise apologize approve arrange attract bake behave blame
  boil borrow bother breathe burn cancel celebrate climb communicate compete complain concentrate
  confirm connect contribute convince count defend destroy disappear distract divide enter escape
  establish exist explore gain gather grab greet hesitate identify ignore impress inform insist
  inspire install interrupt introduce knock organise organize paint participate perform persuade
  postpone pour pretend prevent publish punish react recover refuse regret reject relax rely rent
  repair repeat reply respect respond retire ruin scream scroll search settle shout skip smile stare
  stir submit succeed suffer survive tap taste threaten touch translate wash`;

const DOUBLED_CONSONANT_VERBS = createWordSet(`
  begin cut drop forget get hit let plan prefer put quit run set ship sit spin stop swim win
  admit grab regret shut skip stir submit tap`);

/** Verbs that can take a clause as their object: "I think it works". */
const CLAUSE_TAKING_VERBS = createWordSet(`
  think know guess believe feel say hope suppose mean realize realise find figure hear wish bet
  assume understand remember notice decide learn expect imagine mention suggest doubt agree admit
  promise prove discover forget argue`);

/** Verbs that describe a state, and so cannot answer "What did you do?". */
export const STATIVE_VERBS = createWordSet(
  CLAUSE_TAKING_VERBS,
  `be have want need like love hate prefer seem appear sound look remain belong depend cost own see
  matter deserve include involve require tend use care miss appreciate enjoy become get happen die
  lose fail live worry wonder grow end receive fall continue let rain struggle face
  admire afford exist regret respect rely suffer taste`,
);

/** Verbs that take an object and a bare infinitive: "it lets you see". */
export const CAUSATIVE_VERBS = createWordSet('let make help');

/** Verbs that can end a clause without an object. */
export const INTRANSITIVE_VERBS = createWordSet(`
  agree answer arrive begin call care change come cook cry die disagree drink drive eat end fail
  fall finish fly focus go graduate grow happen help improve laugh learn leave listen live matter move
  order play practice practise rain read recycle run sing sleep speak start stay stop struggle study
  swim talk travel wait walk win work worry write apologise apologize bake behave breathe celebrate
  communicate compete complain concentrate count disappear escape exist explore hesitate paint
  participate perform react recover refuse relax reply respond retire scream shout smile succeed
  suffer survive`);

/** Verbs whose base and -s forms are common nouns too. */
export const NOUN_LIKE_VERBS = createWordSet(`
  answer break call care cause change check cost cover cut deal design doubt drink drive drop end
  face fall figure focus guess hope increase launch measure move need offer order pass plan play
  practice present promise report return ride run set share ship show start stop struggle study
  support switch talk test train travel treat turn use visit walk waste watch win wish work
  blame count escape gain paint regret rent repair reply respect search shoot smile stick tap taste
  tear touch`);

function addSuffix(base: string, suffix: 'ed' | 'ing'): string {
  if (DOUBLED_CONSONANT_VERBS.has(base)) return base + base.slice(-1) + suffix;
  if (suffix === 'ed') return `${base.replace(/e$/, '').replace(/([^aeiou])y$/, '$1i')}ed`;
  return `${base.replace(/ie$/, 'y').replace(/([^e])e$/, '$1')}ing`;
}

export function getGerund(base: string): string {
  return addSuffix(base, 'ing');
}

function getThirdPersonForm(base: string): string {
  if (/(s|sh|ch|x|o)$/.test(base)) return `${base}es`;
  return /[^aeiou]y$/.test(base) ? `${base.slice(0, -1)}ies` : `${base}s`;
}

function createVerbIndex(): Map<string, Verb> {
  const verbs = new Map<string, Verb>();
  createWordSet(IRREGULAR_VERBS, REGULAR_VERBS).forEach((entry) => {
    const [base, past = addSuffix(base, 'ed'), participle = past] = entry.split(':');
    // A later entry wins where forms coincide, as in "put".
    verbs.set(participle, { base, form: 'participle' });
    verbs.set(past, { base, form: 'past' });
    verbs.set(getGerund(base), { base, form: 'gerund' });
    verbs.set(getThirdPersonForm(base), { base, form: 'thirdPerson' });
    verbs.set(base, { base, form: 'base' });
  });
  return verbs;
}

const VERB_INDEX = createVerbIndex();

/** Returns the verb of which `word` is a form, or null for auxiliaries and unlisted words. */
export function findVerb(word: string): Verb | null {
  return VERB_INDEX.get(word) ?? null;
}

export function isPastForm(word: string): boolean {
  const verb = findVerb(word);
  return verb ? verb.form === 'past' || verb.form === 'participle' : /^.{3,}[^e]ed$/.test(word);
}

export function takesClause(word: string): boolean {
  return CLAUSE_TAKING_VERBS.has(findVerb(word)?.base ?? '');
}

export function isActionVerb(word: string, form: VerbForm): boolean {
  const verb = findVerb(word);
  return verb?.form === form && !STATIVE_VERBS.has(verb.base);
}
