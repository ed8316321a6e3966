import type { Language } from '@/analysis/types';
import { findLines } from '@/reflection/rewrites/lines';
import { renderLine } from '@/reflection/rewrites/phrasebook';

function listLines(transcript: string, language: Language = 'en'): string[] {
  return findLines(transcript, language).map(renderLine);
}

describe('findLines', () => {
  it.each([
    ['fillers', 'Um, we tested the, you know, new design.', 'we tested the new design'],
    ['repeats', 'We, we tested the new, the new design.', 'we tested the new design'],
    [
      'a repeated "that"',
      'We tested a design that, uh, that works.',
      'we tested a design that works',
    ],
    ['a cut-off word', 'We tested the new de- design.', 'we tested the new design'],
    ['"I mean"', 'I mean, we tested the new design.', 'we tested the new design'],
    ['opening connectors', 'Well, and we tested the new design.', 'we tested the new design'],
  ])('removes %s', (_, transcript, expected) => {
    expect(listLines(transcript)).toEqual([expected]);
  });

  it('keeps "like" before a number as "about"', () => {
    expect(listLines('We waited for like forty minutes.')).toEqual([
      'we waited for about forty minutes',
    ]);
  });

  it('keeps "like" where it may be a comparison', () => {
    expect(listLines('The lamp is like the morning sun.')).toEqual([
      'the lamp is like the morning sun',
    ]);
  });

  it('keeps the commas of a list', () => {
    expect(listLines('We sell apples, uh, pears and plums.')).toEqual([
      'we sell apples, pears and plums',
    ]);
  });

  it('keeps the capitals of names and acronyms', () => {
    expect(listLines('Priya leads the IT team in Pune.')).toEqual([
      'Priya leads the IT team in Pune',
    ]);
  });

  it('quotes the line with its fillers', () => {
    const [line] = findLines('Hello. Um, we tested the new design. Thanks.', 'en');
    expect(line.originalText).toBe('Um, we tested the new design.');
  });

  it('finds sentence boundaries in unpunctuated English', () => {
    expect(listLines('we tested the new design i wrote a short report')).toEqual([
      'we tested the new design',
      'I wrote a short report',
    ]);
  });

  it('finds sentence boundaries in unpunctuated Hinglish', () => {
    expect(
      listLines('hum roz subah practice karte hain yeh aadat bahut kaam aati hai', 'hinglish'),
    ).toEqual(['hum roz subah practice karte hain', 'yeh aadat bahut kaam aati hai']);
  });

  it('finds English lines in a Hinglish take', () => {
    expect(listLines('Matlab, we tested the new design.', 'hinglish')).toEqual([
      'we tested the new design',
    ]);
  });

  it('quotes the complete ending of a sentence that restarts', () => {
    expect(listLines('The first of the, we tested the new design.')).toEqual([
      'we tested the new design',
    ]);
  });

  it.each([
    [
      'before',
      'If the demo fails, we will lose the client.',
      'if the demo fails, we will lose the client',
    ],
    [
      'after',
      'We will lose the client if the demo fails.',
      'we will lose the client if the demo fails',
    ],
  ])('never separates a clause from the condition %s it', (_, transcript, expected) => {
    expect(listLines(transcript)).toEqual([expected]);
  });

  it('never lifts a clause out of a negated one', () => {
    expect(listLines("I don't think we tested the new design.")).toEqual([
      "I don't think we tested the new design",
    ]);
  });

  it('never quotes a clause that depends on two conditions', () => {
    expect(
      listLines('If the demo fails and we miss the deadline, we will close the office.'),
    ).toEqual([]);
  });

  it('never separates a negated clause from its reason', () => {
    expect(listLines("I didn't leave the job because I was bored.")).toEqual([
      "I didn't leave the job because I was bored",
    ]);
  });

  it('never cuts a coordinated subject', () => {
    expect(listLines('My sister and I opened a small bakery.')).toEqual([]);
  });

  it('never cuts a clause after "turned out"', () => {
    expect(listLines('the whole story turned out she was wrong')).toEqual([]);
  });

  it('attaches a Hindi condition to the clause that "toh" opens', () => {
    const transcript = 'sabko tairna seekhna chahiye jab main goa gaya toh mujhe dar laga';
    expect(listLines(transcript, 'hinglish')).toEqual(['jab main goa gaya, toh mujhe dar laga']);
  });

  it('never quotes half of a Hindi condition without "agar"', () => {
    expect(listLines('Ghar ke khane ki baat ho toh mummy sabse aage hain.', 'hinglish')).toEqual(
      [],
    );
  });

  it('removes the commas around a filler inside a Hindi clause', () => {
    expect(listLines('Wahan main, matlab, saara kaam karti thi.', 'hinglish')).toEqual([
      'wahan main saara kaam karti thi',
    ]);
  });

  it('reads "main" as an adjective in an English subject', () => {
    expect(listLines('The main problem is the budget.')).toEqual([
      'the main problem is the budget',
    ]);
  });

  it('never quotes a reported thought as a claim', () => {
    expect(listLines('I thought if we open early, we will sell more bread.')).toEqual([]);
  });

  it('starts a sentence at an unpunctuated filler "so"', () => {
    expect(listLines('the old kitchen is too small so every time')).toEqual([
      'the old kitchen is too small',
    ]);
  });

  it('marks an imperative as a command', () => {
    expect(findLines('Put your phone in another room.', 'en')[0].isCommand).toBe(true);
  });

  it('never makes a command the first half of a contrast', () => {
    expect(listLines('Take the early morning train, but it is slow.')).toEqual([
      'take the early morning train',
    ]);
  });

  it.each([
    ['a restated word', 'The new cook was brilliant genuinely brilliant.'],
    ['a retraced preposition', 'We have ties with any with the local clubs.'],
    ['a question', 'We tested the new design?'],
    ['a fragment', 'The new design for the spring launch.'],
    ['an abandoned phrase', 'We tested the new design with the'],
    ['an abandoned clause', 'We tested the new design which the team.'],
    ['a restart', 'We tested the a new design.'],
    ['a corrected preposition', 'We tested the design on, uh, at night.'],
    ['a run-on', 'We tested designs results were mixed.'],
    ['a quotation', 'She said "test the new design" twice.'],
    ['a symbol that a rewrite would lose', 'We wrote the engine in C++ last year.'],
    ['a negative number', 'The temperature fell to -5 degrees.'],
  ])('rejects %s', (_, transcript) => {
    expect(listLines(transcript)).toEqual([]);
  });
});
