import { fireEvent, screen } from '@testing-library/react-native';

import type { Wallet } from '@/api/types';
import type { TestServices } from '@/dev/testing/createTestServices';
import {
  changeSettings,
  enterText,
  getButton,
  pressControl,
  renderReflection,
  renderSignedInApp,
  runAndFlush,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import type { Rewrite } from '@/reflection/rewrites/types';

setUpScreenTests();

const BUY_PACK_LABEL = /^Buy 600 tokens/;

let services: TestServices;

describe('Rewrite', () => {
  let rewrite: Rewrite;

  /** The take costs 10 of the initial 150 tokens before `wallet` is applied. */
  async function openRewrite(wallet: Partial<Wallet> = {}) {
    services = await renderReflection(async (app) => {
      const takeId = await app.saveTake();
      rewrite = (await app.account.takes.getDetail(takeId))!.rewrite!;
      app.server.getUser().updateWallet(wallet);
    });
    await pressControl('Try it like this');
  }

  test('keeps locked rewrites out of the view tree and away from screen readers', async () => {
    await openRewrite();
    const options = { includeHiddenElements: true, exact: false };

    expect(screen.getAllByTestId('blurred-text', options)).toHaveLength(3);
    expect(screen.queryByTestId('blurred-text')).toBeNull();
    expect(screen.queryByText(rewrite.variants[0].text, options)).toBeNull();
  });

  test('returns to Reflection with 600 more tokens after a pack purchase', async () => {
    await openRewrite();
    await pressControl(BUY_PACK_LABEL);

    expect(screen.getByText('What worked')).toBeOnTheScreen();
    expect(screen.getByLabelText('740 tokens')).toBeOnTheScreen();
  });

  test.each(['cancel', 'fail', 'pending'] as const)(
    'stays open with the same balance when billingOutcome=%s',
    async (billingOutcome) => {
      await openRewrite();
      await changeSettings(services, { billingOutcome });
      await pressControl(BUY_PACK_LABEL);

      expect(screen.getByLabelText(BUY_PACK_LABEL)).toBeEnabled();
      expect(screen.getByLabelText('140 tokens')).toBeOnTheScreen();
    },
  );

  test('charges once for a double press on Reveal', async () => {
    await openRewrite({ hasPurchased: true });
    const button = screen.getByLabelText('Reveal for 20 tokens');
    await runAndFlush(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByLabelText('120 tokens')).toBeOnTheScreen();
  });

  test('stays revealed when reopened', async () => {
    await openRewrite({ hasPurchased: true });
    await pressControl('Reveal for 20 tokens');
    await pressControl('Close');
    await pressControl('Try it like this');

    expect(screen.getByText(rewrite.variants[0].why)).toBeOnTheScreen();
  });

  test('offers packs instead of Reveal below 20 tokens', async () => {
    await openRewrite({ hasPurchased: true, balance: 19 });

    expect(screen.queryByLabelText(/^Reveal/)).toBeNull();
    expect(screen.getByLabelText(BUY_PACK_LABEL)).toBeOnTheScreen();
  });
});

describe('Wallet', () => {
  beforeEach(async () => {
    services = await renderSignedInApp();
    await pressControl('150 tokens');
  });

  test('adds a purchase to the ledger', async () => {
    await pressControl(BUY_PACK_LABEL);

    expect(screen.getByText('+600')).toBeOnTheScreen();
  });

  test('explains a pending purchase', async () => {
    await changeSettings(services, { billingOutcome: 'pending' });
    await pressControl(BUY_PACK_LABEL);

    expect(screen.getByText(/still confirming your payment/)).toBeOnTheScreen();
  });

  test('offers a subscriber no second subscription', async () => {
    await pressControl('Continue with Annual');

    expect(screen.queryByLabelText(/^Monthly,/)).toBeNull();
    expect(screen.getByLabelText('Continue with Lifetime')).toBeOnTheScreen();
  });

  test('replaces the offers with a notice when offline', async () => {
    await changeSettings(services, { isOnline: false });

    expect(screen.queryByLabelText(BUY_PACK_LABEL)).toBeNull();
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
  });
});

describe('Custom prompt', () => {
  const FIELD_LABEL = 'What do you want to practise?';
  const EARLIER_PROMPT = 'Explain the budget to the board.';

  beforeEach(async () => {
    services = await renderSignedInApp(async (app) => {
      await app.account.purchases.purchaseProduct('monthly');
      await app.account.prompts.saveCustomPrompt(EARLIER_PROMPT, 'teach');
    });
    await pressControl(/^Custom prompt/);
  });

  async function submitPrompt(text: string) {
    await enterText(FIELD_LABEL, text);
    await pressControl('Record this prompt');
  }

  test('refuses 9 characters inside padding', async () => {
    await submitPrompt(`  ${'a'.repeat(9)}  `);

    expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  });

  test('refuses 201 characters', async () => {
    await submitPrompt('a'.repeat(201));

    expect(screen.getByText('Keep it to 200 characters.')).toBeOnTheScreen();
  });

  test.each([10, 200])('opens Record with a prompt of %i characters', async (length) => {
    await submitPrompt('a'.repeat(length));

    expect(screen.getByText('a'.repeat(length))).toBeOnTheScreen();
    expect(getButton('Start now')).toBeOnTheScreen();
  });

  test('uses the kind chosen in the native picker', async () => {
    await runAndFlush(() => fireEvent(screen.getByLabelText('Kind'), 'valueChange', 'tell'));
    await submitPrompt('The day the server room flooded.');

    expect(screen.getByText('Set the scene')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await enterText(FIELD_LABEL, 'A draft');
    await pressControl('Back');

    expect(screen.getByText('Leave this prompt?')).toBeOnTheScreen();
  });

  test('asks before an earlier prompt replaces a draft', async () => {
    await enterText(FIELD_LABEL, 'A draft');
    await pressControl(`${EARLIER_PROMPT} Teach`);

    expect(screen.getByText('Leave this prompt?')).toBeOnTheScreen();
  });

  test('records an earlier prompt once the draft is discarded', async () => {
    await enterText(FIELD_LABEL, 'A draft');
    await pressControl(`${EARLIER_PROMPT} Teach`);
    await pressControl('Discard prompt');

    expect(getButton('Start now')).toBeOnTheScreen();
  });
});
