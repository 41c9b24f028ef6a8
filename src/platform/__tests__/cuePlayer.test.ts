import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { CUE_KINDS } from '@/src/domain/cue';

import { createCuePlayer } from '../cuePlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

let players;

/** As in expo-audio, a player stays at the end of its tone, and throws once it is released. */
function createPlayerDouble() {
  const player = {
    isAtEnd: false,
    isReleased: false,
    soundCount: 0,
    async seekTo(positionSec) {
      await Promise.resolve();
      player.isAtEnd = positionSec > 0;
    },
    play() {
      if (player.isReleased) throw new Error('the shared object was released');
      if (!player.isAtEnd) player.soundCount += 1;
      player.isAtEnd = true;
    },
    release: () => void (player.isReleased = true),
  };
  players.push(player);
  return player;
}

async function prepareCuePlayer() {
  const cuePlayer = createCuePlayer();
  cuePlayer.prepare();
  await jest.runAllTimersAsync();
  return cuePlayer;
}

async function playCues(cuePlayer, kinds) {
  for (const kind of kinds) {
    cuePlayer.play(kind);
    await jest.advanceTimersByTimeAsync(1000);
  }
}

function getSoundCounts() {
  return players.map((player) => player.soundCount).filter((soundCount) => soundCount > 0);
}

beforeEach(() => {
  jest.useFakeTimers();
  players = [];
  createAudioPlayer.mockReset().mockImplementation(createPlayerDouble);
  setAudioModeAsync.mockReset();
  setIsAudioActiveAsync.mockReset().mockResolvedValue(undefined);
});

it('mixes with music, in silent mode and in the background', async () => {
  await prepareCuePlayer();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('does not activate the audio session, which would stop music, when the mode is refused', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('mode refused'));

  await prepareCuePlayer();

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

it('holds a cue until the mode is set', async () => {
  setAudioModeAsync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 50)));
  const cuePlayer = createCuePlayer();

  cuePlayer.prepare();
  cuePlayer.play('countdown');

  await jest.advanceTimersByTimeAsync(49);
  expect(getSoundCounts()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(getSoundCounts()).toEqual([1]);
});

it('plays cues in a ride that started during a phone call', async () => {
  setIsAudioActiveAsync.mockRejectedValue(new Error('session activation failed'));
  const cuePlayer = await prepareCuePlayer();

  await playCues(cuePlayer, ['countdown']);

  expect(getSoundCounts()).toEqual([1]);
});

it('plays each kind of cue on its own player', async () => {
  const cuePlayer = await prepareCuePlayer();

  await playCues(cuePlayer, CUE_KINDS);

  expect(getSoundCounts()).toEqual(CUE_KINDS.map(() => 1));
});

it('rewinds a tone before it plays again', async () => {
  const cuePlayer = await prepareCuePlayer();

  await playCues(cuePlayer, ['countdown', 'countdown', 'countdown']);

  expect(getSoundCounts()).toEqual([3]);
});

it('plays the next cue after play throws', async () => {
  const cuePlayer = await prepareCuePlayer();
  jest.spyOn(players[CUE_KINDS.indexOf('countdown')], 'play').mockImplementationOnce(() => {
    throw new Error('session activation failed');
  });

  await playCues(cuePlayer, ['countdown', 'countdown']);

  expect(getSoundCounts()).toEqual([1]);
});

it('lets the last tone finish before it releases the players', async () => {
  const cuePlayer = await prepareCuePlayer();

  cuePlayer.play('complete');
  cuePlayer.release();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSoundCounts()).toEqual([1]);
  expect(players.filter((player) => player.isReleased)).toEqual([]);
});

it('releases every player', async () => {
  const cuePlayer = await prepareCuePlayer();

  cuePlayer.release();
  await jest.runAllTimersAsync();

  expect(players.map((player) => player.isReleased)).toEqual(CUE_KINDS.map(() => true));
});

it('deactivates the audio session on release', async () => {
  const cuePlayer = await prepareCuePlayer();

  cuePlayer.release();
  await jest.runAllTimersAsync();

  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

it('keeps its players for a ride that starts during the release delay', async () => {
  const cuePlayer = await prepareCuePlayer();

  cuePlayer.release();
  cuePlayer.prepare();
  await jest.runAllTimersAsync();

  expect(players.map((player) => player.isReleased)).toEqual(CUE_KINDS.map(() => false));
});

it('plays again in a ride that starts after the release', async () => {
  const cuePlayer = await prepareCuePlayer();
  cuePlayer.release();
  await jest.runAllTimersAsync();

  cuePlayer.prepare();
  await playCues(cuePlayer, ['workStart']);

  expect(getSoundCounts()).toEqual([1]);
});
