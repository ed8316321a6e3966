import { createAnalysis, createContext, createTextContext } from '../../__tests__/fixtures';
import {
  observeContrast,
  observeExample,
  observeImage,
  observeMissingExample,
  observeMissingReason,
  observeNumber,
  observeReason,
  observeSignposts,
} from '../content';

const IMPERSONAL_SPEECH = 'The train beats the car. '.repeat(20);

describe('observeExample', () => {
  it('quotes the start of an example', () => {
    const context = createTextContext('It works. Last month I left mine in a drawer. It helped.');
    expect(observeExample(context)?.statements[0]).toContain(
      '“Last month I left mine in a drawer”',
    );
  });
});

describe('observeReason', () => {
  it('quotes a reason', () => {
    const context = createTextContext('Go by train because you get the whole day back.');
    expect(observeReason(context)?.statements[0]).toContain('“because you get the whole day back”');
  });

  it('quotes a Hinglish reason', () => {
    const context = createTextContext('Train lo kyunki traffic bahut zyada hai.', {
      language: 'hinglish',
    });
    expect(observeReason(context)?.statements[0]).toContain('“kyunki traffic bahut zyada hai”');
  });

  it('does not praise a reason that breaks off', () => {
    const context = createTextContext('Go by train because, um, yeah.');
    expect(observeReason(context)).toBeNull();
  });
});

describe('observeContrast', () => {
  it('quotes a contrast', () => {
    const context = createTextContext('We walked instead of taking the shuttle.');
    expect(observeContrast(context)?.statements[0]).toContain('“instead of taking the shuttle”');
  });
});

describe('observeImage', () => {
  it('quotes an invitation to imagine', () => {
    const context = createTextContext('Imagine a quiet kitchen. Nobody calls.');
    expect(observeImage(context)?.statements[0]).toContain('“Imagine a quiet kitchen”');
  });

  it('ignores "can\'t imagine"', () => {
    const context = createTextContext("I can't imagine a quiet kitchen.");
    expect(observeImage(context)).toBeNull();
  });
});

describe('observeNumber', () => {
  it('quotes the whole number with its unit', () => {
    const context = createTextContext('It costs six thousand rupees a month.');
    expect(observeNumber(context)?.statements[0]).toContain('“six thousand rupees”');
  });

  it('quotes both ends of a range', () => {
    const context = createTextContext('It takes one to two days.');
    expect(observeNumber(context)?.statements[0]).toContain('“one to two days”');
  });

  it('ignores a number without a unit', () => {
    const context = createTextContext('That one is mine.');
    expect(observeNumber(context)).toBeNull();
  });
});

describe('observeSignposts', () => {
  it('quotes two signposts', () => {
    const context = createTextContext('First, boil water. Second, add tea.');
    expect(observeSignposts(context)?.statements[0]).toContain('“First” and “Second”');
  });

  it('ignores ordinals inside sentences', () => {
    const context = createTextContext('The first half beat the second half.');
    expect(observeSignposts(context)).toBeNull();
  });

  it('does not count "first of all" twice', () => {
    const context = createTextContext('First of all, boil water.');
    expect(observeSignposts(context)).toBeNull();
  });
});

describe('observeMissingExample', () => {
  it('notices an answer without a figure or an example', () => {
    const context = createContext(createAnalysis(IMPERSONAL_SPEECH), {
      prompt: { text: 'Pick a side.', kind: 'teach' },
    });
    expect(observeMissingExample(context)).toMatchObject({ goal: 'concrete_example' });
  });

  it('accepts a single figure', () => {
    const context = createContext(createAnalysis(`${IMPERSONAL_SPEECH} It saves 40 minutes.`), {
      prompt: { text: 'Pick a side.', kind: 'teach' },
    });
    expect(observeMissingExample(context)).toBeNull();
  });

  it('does not apply to a story', () => {
    const context = createContext(createAnalysis(IMPERSONAL_SPEECH), {
      prompt: { text: 'Pick a side.', kind: 'tell' },
    });
    expect(observeMissingExample(context)).toBeNull();
  });
});

describe('observeMissingReason', () => {
  it('notices an argument without a linking word', () => {
    const context = createContext(createAnalysis(IMPERSONAL_SPEECH), {
      prompt: { text: 'Pick a side.', kind: 'argue' },
    });
    expect(observeMissingReason(context)).toMatchObject({ goal: 'stated_reason' });
  });

  it('accepts a single "because"', () => {
    const context = createContext(
      createAnalysis(`${IMPERSONAL_SPEECH} It wins because it is cheap.`),
      { prompt: { text: 'Pick a side.', kind: 'argue' } },
    );
    expect(observeMissingReason(context)).toBeNull();
  });
});
