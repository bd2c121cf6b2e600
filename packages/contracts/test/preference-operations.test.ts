import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyPreferenceOperations, DEFAULT_PREFERENCES } from '../src';

const ROOMS = ['Attic', 'Bath', 'Cellar', 'Den', 'Entry'];
const roomArbitrary = fc.constantFrom(...ROOMS);
const moveArbitrary = fc.record({
  type: fc.constant('moveRooms'),
  rooms: fc.tuple(roomArbitrary),
  before: roomArbitrary,
});

function applyToRooms(roomOrder, ...operations) {
  return applyPreferenceOperations({ ...DEFAULT_PREFERENCES, roomOrder }, operations).roomOrder;
}

it('moves one item before another, keeps the order of the others, and is idempotent', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ROOMS), moveArbitrary, (rooms, move) => {
      const {
        rooms: [room],
        before: anchor,
      } = move;
      const result = applyToRooms(rooms, move);
      const isOther = (name) => name !== room;

      expect(result.filter(isOther)).toEqual(rooms.filter(isOther));
      expect(applyToRooms(result, move)).toEqual(result);
      if (room !== anchor && rooms.includes(room) && rooms.includes(anchor)) {
        expect(result.indexOf(room) - result.indexOf(anchor)).toBe(-1);
      } else {
        expect(result).toEqual(rooms);
      }
    }),
  );
});

it('appends only new items, so that an outdated client undoes no move', () => {
  const addition = { type: 'addRooms', rooms: ['Attic', 'Bath', 'Den', 'Den'] };
  expect(applyToRooms(['Bath', 'Attic'], addition)).toEqual(['Bath', 'Attic', 'Den']);
});
