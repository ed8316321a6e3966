import { fireEvent, screen } from '@testing-library/react-native';

import type { FeedItem } from '@/api/types';
import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import type { TestServices } from '@/dev/testing/createTestServices';
import {
  changeSettings,
  enterText,
  finishTransitions,
  openTab,
  pressControl,
  renderSignedInApp,
  runAndFlush,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import type { TestApp } from '@/dev/testing/testApp';
import { getBundledPrompt } from '@/practice/dailyPrompt';

setUpScreenTests();

describe('History', () => {
  const TAKES = [
    { clockOffsetDays: -30, kind: 'teach', text: 'Teach tides.' },
    { clockOffsetDays: -29, kind: 'tell', text: 'Tell a café story.' },
    { clockOffsetDays: -3, kind: 'pitch', text: 'Pitch a café.' },
    { clockOffsetDays: -1, kind: 'argue', text: 'Argue for trains.' },
    { clockOffsetDays: 0, kind: 'pitch', text: 'Pitch a bicycle.' },
  ] as const;

  /** The rows need no reflection, so the analysis is left pending. */
  async function openHistory() {
    await renderSignedInApp(async (app) => {
      app.services.decoder.decodeAudio = () => new Promise(() => {});
      for (const { clockOffsetDays, kind, text } of TAKES) {
        app.services.settings.setState({ clockOffsetDays });
        await app.saveTake({ prompt: { ...TEST_PROMPT, kind, text } });
      }
    });
    await openTab('History');
  }

  const getTexts = (pattern: RegExp) =>
    screen.queryAllByText(pattern).map(({ props }) => props.children);
  const getPromptTexts = () => getTexts(/^(Teach|Tell|Pitch|Argue) /).sort();

  test('shows the empty state', async () => {
    await renderSignedInApp();
    await openTab('History');

    expect(screen.getByText('Your first take will appear here.')).toBeOnTheScreen();
  });

  test('groups takes by date', async () => {
    await openHistory();

    expect(getTexts(/ week$| 2026$/)).toEqual(['This week', 'Last week', 'December 2026']);
  });

  test('searches by prompt', async () => {
    await openHistory();
    await enterText('Search by prompt', ' CAFE ');

    expect(getPromptTexts()).toEqual(['Pitch a café.', 'Tell a café story.']);
  });

  test('filters by kind', async () => {
    await openHistory();
    await pressControl('Pitch');

    expect(getPromptTexts()).toEqual(['Pitch a bicycle.', 'Pitch a café.']);
  });

  test('clears a search without matches', async () => {
    await openHistory();
    await enterText('Search by prompt', 'volcano');
    await pressControl('Show all takes');

    expect(getPromptTexts()).toHaveLength(TAKES.length);
  });

  test('removes a deleted take', async () => {
    await openHistory();
    await pressControl('Delete the take from Yesterday');
    await pressControl('Delete take');
    await finishTransitions();

    expect(getPromptTexts()).toHaveLength(TAKES.length - 1);
    expect(getPromptTexts()).not.toContain('Argue for trains.');
  });

  test('flags a shared take', async () => {
    await renderSignedInApp(async (app) => app.shareTake(await app.saveTake()));
    await openTab('History');

    expect(screen.getByText('Shared')).toBeOnTheScreen();
  });
});

describe('Community', () => {
  let services: TestServices;
  let items: FeedItem[];

  /** The cards are Voice 1001, 1002 and so on. */
  async function openFeed(itemCount: number, prepare?: (app: TestApp) => unknown) {
    services = await renderSignedInApp((app) => {
      items = Array.from({ length: itemCount }, () => app.server.addFeedItem(TEST_PROMPT.id));
      return prepare?.(app);
    });
    await openTab('Community');
  }

  /** Distinct, because playing cached audio revalidates it with a second request. */
  function getRequestedAudioIds() {
    const requests = services.server.getRequests('GET /public-takes/{publicTakeId}/audio');
    return [...new Set(requests.map(({ url }) => url.split('/').at(-2)))];
  }

  test('shows a skeleton while loading', async () => {
    await openFeed(1, (app) => app.server.holdRoute('GET /feed'));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    await openFeed(0);

    expect(screen.getByText('No voices here yet.')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    await openFeed(1, (app) => app.setOnline(false));

    expect(screen.getByText('Feed needs a connection.')).toBeOnTheScreen();
  });

  test('loads when the connection returns', async () => {
    await openFeed(1, (app) => app.setOnline(false));
    await changeSettings(services, { isOnline: true });

    expect(screen.getByText('Voice 1001')).toBeOnTheScreen();
  });

  test('loads on Retry after a server error', async () => {
    let repairRoute = () => {};
    await openFeed(1, (app) => (repairRoute = app.server.failRoute('GET /feed')));
    repairRoute();
    await pressControl('Retry');

    expect(screen.getByText('Voice 1001')).toBeOnTheScreen();
  });

  test('adds new cards on pull to refresh', async () => {
    await openFeed(1);
    services.server.addFeedItem(TEST_PROMPT.id);
    await runAndFlush(() => fireEvent(screen.getByText('Voice 1001'), 'refresh'));

    expect(screen.getByText('Voice 1002')).toBeOnTheScreen();
  });

  test('shows the feed of the selected day', async () => {
    await openFeed(1, (app) => app.server.addFeedItem(getBundledPrompt('2027-01-10').id));
    await pressControl(/Choose another day$/);
    await pressControl(/^Yesterday,/);

    expect(screen.getByText(/^Voice \d+$/)).toHaveTextContent('Voice 1002');
  });

  test('plays one card at a time', async () => {
    await openFeed(2);
    await pressControl('Play Voice 1001');
    await pressControl('Play Voice 1002');

    expect(services.player.playbacks.map(({ status }) => status.isPlaying)).toEqual([false, true]);
  });

  test('prefetches only the card after the playing one', async () => {
    await openFeed(3);
    await pressControl('Play Voice 1001');

    expect(getRequestedAudioIds()).toEqual([items[0].id, items[1].id]);
  });

  test('pauses on a change of tab', async () => {
    await openFeed(1);
    await pressControl('Play Voice 1001');
    await openTab('Today');

    expect(services.player.playbacks[0].status.isPlaying).toBe(false);
  });

  test('removes and silences a reported card', async () => {
    await openFeed(2);
    await pressControl('Play Voice 1001');
    await pressControl('Report or block Voice 1001');
    await pressControl('Report this take');
    await pressControl('Spam or advertising');
    await pressControl('Send report');
    await pressControl('Done');

    expect(screen.queryByText('Voice 1001')).toBeNull();
    expect(services.player.playbacks[0].isReleased).toBe(true);
  });

  test('undoes a block in Settings', async () => {
    await openFeed(1);
    await pressControl('Report or block Voice 1001');
    await pressControl('Block this voice');
    await pressControl('Block voice');
    await openTab('Settings');
    await pressControl('Blocked voices');
    await pressControl('Unblock Voice 1001');

    expect(screen.getByText('No blocked voices.')).toBeOnTheScreen();
  });
});
