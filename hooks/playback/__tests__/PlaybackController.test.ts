import { UserFacingError } from '@/api/errors';
import { createFakePlayer, type FakePlayer } from '@/dev/testing/fakeAudio';
import type { AudioFile } from '@/practice/types';

import { PlaybackController } from '../PlaybackController';

let player: FakePlayer;
let controller: PlaybackController;
let openFiles: Set<AudioFile>;
let openAudio: jest.Mock<Promise<AudioFile>, [string]>;

const getState = () => controller.store.getState();
const getPlayingUris = () =>
  player.playbacks.filter(({ status }) => status.isPlaying).map(({ uri }) => uri);

beforeEach(() => {
  player = createFakePlayer();
  openFiles = new Set();
  openAudio = jest.fn(async (uri) => {
    const file: AudioFile = { uri, release: async () => void openFiles.delete(file) };
    openFiles.add(file);
    return file;
  });
  controller = new PlaybackController(player, openAudio);
});

test('loads a source once for several seeks', async () => {
  await controller.playFrom('first', 10);
  await controller.playFrom('first', 20);

  expect(player.playbacks).toMatchObject([{ status: { isPlaying: true, positionSec: 20 } }]);
});

test('resumes from the paused position', async () => {
  await controller.playFrom('first', 12);
  await controller.togglePlayback('first');
  await controller.togglePlayback('first');

  expect(getState()).toMatchObject({ phase: 'playing', positionSec: 12 });
});

test('releases the previous source when another starts', async () => {
  await controller.playFrom('first', 0);
  await controller.playFrom('second', 0);

  expect(player.playbacks[0].isReleased).toBe(true);
  expect([...openFiles]).toMatchObject([{ uri: 'second' }]);
});

test('plays only the later of two concurrent loads', async () => {
  await Promise.all([controller.playFrom('first', 0), controller.playFrom('second', 0)]);

  expect(getPlayingUris()).toEqual(['second']);
});

test('does not play after a pause during the load', async () => {
  const load = controller.playFrom('first', 0);
  controller.pause();
  await load;

  expect(getPlayingUris()).toEqual([]);
});

test('returns to the start when the audio ends', async () => {
  const loadAudio = jest.spyOn(player, 'loadAudio');
  await controller.playFrom('first', 69);
  const [, emitStatus] = loadAudio.mock.calls[0];
  emitStatus({ isPlaying: false, positionSec: 70, hasEnded: true });

  expect(getState()).toMatchObject({ phase: 'paused', positionSec: 0 });
});

test('ignores a stale position during a seek', async () => {
  await controller.playFrom('first', 5);
  const seek = controller.playFrom('first', 40);
  await player.playbacks[0].seekTo(5.1);
  await seek;

  expect(getState().positionSec).toBe(40);
});

test('exposes the message of a failed load', async () => {
  openAudio.mockRejectedValueOnce(new UserFacingError('offline', 'Needs a connection.'));
  await controller.playFrom('first', 0);

  expect(getState()).toMatchObject({ phase: 'paused', errorMessage: 'Needs a connection.' });
});

test('releases the file when the player rejects it', async () => {
  jest.spyOn(player, 'loadAudio').mockRejectedValueOnce(new Error('unsupported format'));
  await controller.playFrom('first', 0);

  expect(openFiles.size).toBe(0);
});
