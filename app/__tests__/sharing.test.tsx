import { screen } from '@testing-library/react-native';

import { TEST_PROMPT } from '@/dev/testing/accountHelpers';
import type { TestServices } from '@/dev/testing/createTestServices';
import {
  advanceTimers,
  changeSettings,
  getButton,
  pressControl,
  renderReflection,
  setUpScreenTests,
} from '@/dev/testing/renderApp';
import type { TestApp } from '@/dev/testing/testApp';

setUpScreenTests();

let services: TestServices;

describe('the share sheet', () => {
  beforeEach(async () => {
    services = await renderReflection();
    await pressControl('Share anonymously');
  });

  async function confirmSharing() {
    await pressControl('I accept the community rules');
    await pressControl('Share take');
  }

  test('is disabled until the community rules are accepted', () => {
    expect(getButton('Share take')).toBeDisabled();
  });

  test('needs a connection', async () => {
    await pressControl('I accept the community rules');
    await changeSettings(services, { isOnline: false });

    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
    expect(getButton('Share take')).toBeDisabled();
  });

  test('leads to the upload progress', async () => {
    services.server.holdRoute('PUT /takes/{takeId}/audio');
    await confirmSharing();

    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 50 });
  });

  test('leads to Retry after the last failed upload', async () => {
    const repairRoute = services.server.failRoute('PUT /takes/{takeId}/audio');
    await confirmSharing();
    for (const delaySec of [30, 120, 600]) await advanceTimers(delaySec * 1000);
    repairRoute();
    await pressControl('Retry');

    expect(screen.getByText(/Shared anonymously/)).toBeOnTheScreen();
  });
});

describe('a take', () => {
  test('is private again after unsharing', async () => {
    await renderReflection(async (app) => app.shareTake(await app.saveTake()));
    await pressControl('Stop sharing');
    await pressControl('Unshare take');

    expect(getButton('Share anonymously')).toBeOnTheScreen();
  });

  test('tells its owner when reports have hidden it', async () => {
    await renderReflection(async (app) => {
      const takeId = await app.saveTake();
      await app.shareTake(takeId);
      app.server.getUser().shares.get(takeId)!.status = 'hidden';
    });

    expect(screen.getByText(/Hidden from the community/)).toBeOnTheScreen();
  });

  test('on a custom prompt explains why it cannot be shared', async () => {
    await renderReflection((app) => app.saveTake({ prompt: { ...TEST_PROMPT, isCustom: true } }));
    await pressControl('Share anonymously');

    expect(screen.getByText(/no feed to share this take to/)).toBeOnTheScreen();
  });
});

describe('a cloud reflection', () => {
  async function saveCloudTake(app: TestApp) {
    await app.account.purchases.purchaseProduct('monthly');
    await app.account.settings.setReflectionMode('cloud');
    await app.saveTake();
  }

  test('can be reported', async () => {
    const { server } = await renderReflection(saveCloudTake);
    await pressControl('Report this cloud reflection');
    await pressControl('It’s wrong about what I said');
    await pressControl('Send report');

    expect(server.getRequests('POST /reflections/{reflectionId}/reports')).toMatchObject([
      { body: { reason: 'inaccurate' } },
    ]);
  });

  test('that failed is replaced by a device reflection with a note', async () => {
    await renderReflection((app) => {
      app.server.failRoute('POST /reflections/cloud');
      return saveCloudTake(app);
    });

    expect(screen.getByText(/The cloud didn’t answer/)).toBeOnTheScreen();
  });
});
