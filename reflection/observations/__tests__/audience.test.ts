import { createAnalysis, createContext, createTextContext } from '../../__tests__/fixtures';
import { observeDirectAddress, observeMissingAddress, observeQuestion } from '../audience';

const IMPERSONAL_SPEECH = 'The train beats the car. '.repeat(20);

describe('observeQuestion', () => {
  it('quotes a question', () => {
    const context = createTextContext('Listen. When did you last rest? I forget.');
    expect(observeQuestion(context)?.statements[0]).toContain('“When did you last rest”');
  });

  it('finds a question without punctuation', () => {
    const context = createTextContext('have you ever missed a train and i mean really missed it');
    expect(observeQuestion(context)?.statements[0]).toContain('“have you ever missed a train”');
  });

  it('ignores a tag question', () => {
    const context = createTextContext('It is cheap, right?');
    expect(observeQuestion(context)).toBeNull();
  });
});

describe('observeDirectAddress', () => {
  it('quotes a line that addresses the listener', () => {
    const context = createTextContext(
      'You will sleep better. You rest, you read, you cook and you walk.',
    );
    expect(observeDirectAddress(context)?.statements[0]).toContain('“You will sleep better”');
  });

  it('ignores "you know"', () => {
    const context = createTextContext('It is, you know, cheap. '.repeat(6));
    expect(observeDirectAddress(context)).toBeNull();
  });
});

describe('observeMissingAddress', () => {
  it('notices persuasion that addresses nobody', () => {
    const context = createContext(createAnalysis(IMPERSONAL_SPEECH), {
      prompt: { text: 'Pick a side.', kind: 'persuade' },
    });
    expect(observeMissingAddress(context)).toMatchObject({ goal: 'direct_address' });
  });

  it('does not apply to a story', () => {
    const context = createContext(createAnalysis(IMPERSONAL_SPEECH), {
      prompt: { text: 'Pick a side.', kind: 'tell' },
    });
    expect(observeMissingAddress(context)).toBeNull();
  });
});
