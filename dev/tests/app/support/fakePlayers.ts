import { EventEmitter } from 'node:events';

/** The native audio and video players that are mounted, oldest first. Times are in seconds. */
export const fakePlayers = [];

export function createFakePlayer(source, kind) {
  const emitter = new EventEmitter();
  const player = {
    kind,
    uri: source?.uri,
    currentTime: 0,
    playing: false,
    playbackRate: 1,
    isLoaded: true,
    isReleased: false,
    status: 'readyToPlay',
    lockScreenMetadata: null,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    seekTo: async (seconds) => void (player.currentTime = seconds),
    setPlaybackRate: (rate) => void (player.playbackRate = rate),
    setActiveForLockScreen: (_isActive, metadata) => void (player.lockScreenMetadata = metadata),
    clearLockScreenControls: () => void (player.lockScreenMetadata = null),
    release: () => void (player.isReleased = true),
    remove: () => void fakePlayers.splice(fakePlayers.indexOf(player), 1),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    /** Reports a new position, as the native player does while it plays. */
    advanceTo(seconds) {
      player.currentTime = seconds;
      emitter.emit('playbackStatusUpdate', { ...player, error: null });
      emitter.emit('timeUpdate', { currentTime: seconds });
    },
    reportError() {
      emitter.emit('playbackStatusUpdate', { ...player, error: 'HTTP 403' });
      emitter.emit('statusChange', { status: 'error' });
    },
  };
  fakePlayers.push(player);
  return player;
}
