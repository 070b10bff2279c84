import * as fc from 'fast-check';

import {
  createSequence,
  stepBack,
  stepForward,
  updatePlaylist,
  type Playlist,
  type Random,
  type Sequence,
} from '../../../src/services/slideshow/sequence';

const createFraction = () =>
  fc.integer({ min: 0, max: 999 }).map((thousandths) => thousandths / 1000);
const anyRandom = fc.gen().map(
  (generate): Random =>
    () =>
      generate(createFraction),
);
const anyIds = fc.integer({ min: 2, max: 30 }).map((count) => createIds(count));

function createIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `photo-${index}`);
}

function requireSequence(sequence: Sequence | null): Sequence {
  if (!sequence) throw new Error('Expected a sequence, received null.');
  return sequence;
}

function startSequence(playlist: Playlist, random: Random, startId?: string): Sequence {
  return requireSequence(createSequence(playlist, startId, random));
}

/** Returns `count` consecutive states, starting with `sequence`. */
function playSequence(sequence: Sequence, count: number, random: Random): Sequence[] {
  if (count === 1) return [sequence];
  const nextSequence = requireSequence(stepForward(sequence, random));
  return [sequence, ...playSequence(nextSequence, count - 1, random)];
}

function listIds(states: Sequence[]): string[] {
  return states.map((state) => state.currentId);
}

test('without shuffle it plays in order from the start photo and loops', () => {
  fc.assert(
    fc.property(anyIds, fc.nat(), anyRandom, (ids, offset, random) => {
      const playlist = { ids, isComplete: true, isShuffled: false };
      const sequence = startSequence(playlist, random, ids[offset % ids.length]);
      const playedIds = listIds(playSequence(sequence, 70, random));
      expect(playedIds).toEqual(playedIds.map((_, step) => ids[(offset + step) % ids.length]));
    }),
  );
});

test('every shuffled cycle plays each photo exactly once', () => {
  fc.assert(
    fc.property(anyIds, anyRandom, (ids, random) => {
      const sequence = startSequence({ ids, isComplete: true, isShuffled: true }, random, ids[1]);
      const playedIds = listIds(playSequence(sequence, ids.length * 3, random));
      while (playedIds.length > 0) {
        expect(playedIds.splice(0, ids.length).sort()).toEqual([...ids].sort());
      }
    }),
  );
});

test('shuffle never plays a photo twice in a row, even across cycles', () => {
  fc.assert(
    fc.property(anyIds, anyRandom, (ids, random) => {
      const sequence = startSequence({ ids, isComplete: true, isShuffled: true }, random);
      const playedIds = listIds(playSequence(sequence, ids.length * 4, random));
      expect(playedIds.filter((id, step) => id === playedIds[step + 1])).toEqual([]);
    }),
  );
});

test('a page that arrives during a cycle joins it without repeats', () => {
  fc.assert(
    fc.property(anyIds, fc.nat(), fc.boolean(), anyRandom, (ids, offset, isShuffled, random) => {
      const allIds = createIds(ids.length * 2);
      const sequence = startSequence({ ids, isComplete: false, isShuffled }, random);
      const before = playSequence(sequence, 1 + (offset % ids.length), random);
      const playlist = { ids: allIds, isComplete: true, isShuffled };
      const updated = updatePlaylist(requireSequence(before.pop() ?? null), playlist, random);
      const after = playSequence(updated, allIds.length - before.length, random);
      expect(listIds([...before, ...after]).sort()).toEqual([...allIds].sort());
    }),
  );
});

test('stepping back and then forward restores the sequence', () => {
  fc.assert(
    fc.property(anyIds, fc.nat(60), fc.boolean(), anyRandom, (ids, steps, isShuffled, random) => {
      const first = startSequence({ ids, isComplete: true, isShuffled }, random);
      const sequence = requireSequence(playSequence(first, steps + 2, random).pop() ?? null);
      expect(stepForward(requireSequence(stepBack(sequence)), random)).toEqual(sequence);
    }),
  );
});

test('it does not loop while further pages may arrive', () => {
  const playlist = { ids: ['a', 'b'], isComplete: false, isShuffled: false };
  expect(stepForward(startSequence(playlist, Math.random, 'b'), Math.random)).toBeNull();
});

test('a photo that leaves the playlist is not played', () => {
  const playlist = { ids: ['a', 'b', 'c'], isComplete: true, isShuffled: false };
  const sequence = startSequence(playlist, Math.random);
  const updated = updatePlaylist(sequence, { ...playlist, ids: ['a', 'c'] }, Math.random);
  expect(listIds(playSequence(updated, 4, Math.random))).toEqual(['a', 'c', 'a', 'c']);
});

test('an empty playlist has no sequence', () => {
  const playlist = { ids: [], isComplete: true, isShuffled: false };
  expect(createSequence(playlist, undefined, Math.random)).toBeNull();
});
