const MAX_HISTORY_LENGTH = 1000;

/** Returns a number from 0 up to but excluding 1. */
export type Random = () => number;

export type Playlist = {
  ids: string[];
  /** False while further pages may arrive. A new cycle starts only once the list is complete. */
  isComplete: boolean;
  isShuffled: boolean;
};

/** The order of play. Each cycle shows every photo once. */
export type Sequence = {
  playlist: Playlist;
  history: string[];
  currentId: string;
  upcoming: string[];
};

function shuffleIds(ids: string[], random: Random): string[] {
  const remainingIds = [...ids];
  return ids.flatMap(() => remainingIds.splice(Math.floor(random() * remainingIds.length), 1));
}

/** Queues the next cycle when none is left, so that its first photo can be preloaded. */
function refillUpcoming(sequence: Sequence, random: Random): Sequence {
  const { playlist, currentId, upcoming } = sequence;
  if (upcoming.length > 0 || !playlist.isComplete) return sequence;
  const cycle = playlist.isShuffled ? shuffleIds(playlist.ids, random) : playlist.ids;
  const repeatsCurrent = playlist.isShuffled && cycle[0] === currentId;
  return { ...sequence, upcoming: repeatsCurrent ? [...cycle].reverse() : cycle };
}

/** Starts at `startId` when the playlist has it. Returns null for an empty playlist. */
export function createSequence(
  playlist: Playlist,
  startId: string | undefined,
  random: Random,
): Sequence | null {
  const ids = playlist.isShuffled ? shuffleIds(playlist.ids, random) : playlist.ids;
  const startIndex = startId === undefined ? 0 : Math.max(0, ids.indexOf(startId));
  const currentId = ids[startIndex];
  if (currentId === undefined) return null;

  const history = playlist.isShuffled ? [] : ids.slice(0, startIndex);
  const upcoming = playlist.isShuffled
    ? ids.filter((id) => id !== currentId)
    : ids.slice(startIndex + 1);
  return refillUpcoming({ playlist, history, currentId, upcoming }, random);
}

/** Adds the playlist's new photos to the current cycle and drops those that it no longer has. */
export function updatePlaylist(sequence: Sequence, playlist: Playlist, random: Random): Sequence {
  const previousIds = new Set(sequence.playlist.ids);
  const currentIds = new Set(playlist.ids);
  const addedIds = playlist.ids.filter((id) => !previousIds.has(id));
  const history = sequence.history.filter((id) => currentIds.has(id));
  const queuedIds = [...sequence.upcoming.filter((id) => currentIds.has(id)), ...addedIds];

  // The first queued photo keeps its position, because it is already preloaded.
  const upcoming =
    playlist.isShuffled && addedIds.length > 0
      ? [...queuedIds.slice(0, 1), ...shuffleIds(queuedIds.slice(1), random)]
      : queuedIds;
  return refillUpcoming({ ...sequence, playlist, history, upcoming }, random);
}

/** Returns null while the next photo is on a page that has not loaded. */
export function stepForward(sequence: Sequence, random: Random): Sequence | null {
  const [currentId, ...upcoming] = sequence.upcoming;
  if (currentId === undefined) return null;
  const history = [...sequence.history, sequence.currentId].slice(-MAX_HISTORY_LENGTH);
  return refillUpcoming({ ...sequence, history, currentId, upcoming }, random);
}

/** Returns null at the start of the history. */
export function stepBack(sequence: Sequence): Sequence | null {
  const currentId = sequence.history.at(-1);
  if (currentId === undefined) return null;
  const upcoming = [sequence.currentId, ...sequence.upcoming];
  return { ...sequence, history: sequence.history.slice(0, -1), currentId, upcoming };
}
