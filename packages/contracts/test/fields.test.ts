import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { labelSchema, normalizeLabel, timestampSchema, resolveRoomName } from '../src';

describe('timestampSchema', () => {
  it.each([
    '2030-01-02T10:30:00.000Z',
    '2030-01-02T10:30Z',
    '2030-01-02T16:00:00+0530',
    '2030-01-02T05:30-05',
    '2030-01-02T12:30+02:00',
  ])('reads the ISO 8601 form %s', (timestamp) => {
    expect(Date.parse(timestampSchema.parse(timestamp))).toBe(Date.UTC(2030, 0, 2, 10, 30));
  });

  it.each(['2030-01-02', '2030-01-02T10:30:00', '2030-02-30T10:30Z', '2030-01-02T10:30+2500'])(
    'refuses %s, which identifies no instant',
    (timestamp) => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false);
    },
  );
});

describe('labels', () => {
  it.each([
    [' Living \t room\n', 'Living room'],
    ['Ku\u0308che', 'Küche'],
    ['A\0B\ud800', 'A B'],
    ['👨‍👩‍👧 <b>', '👨‍👩‍👧 <b>'],
  ])('normalizes %j to %j', (label, expectedLabel) => {
    expect(labelSchema.parse(label)).toBe(expectedLabel);
  });

  it.each([
    [' \n', 'Enter a name'],
    ['a'.repeat(65), 'Use at most 64 characters'],
  ])('refuses %j', (label, message) => {
    expect(labelSchema.safeParse(label).error?.issues).toMatchObject([{ message }]);
  });

  it('truncates a run of combining marks, whose normalization takes quadratic time', () => {
    const label = `0${'\u0301'.repeat(50_000)}${'\u0316'.repeat(50_000)}`;
    expect(normalizeLabel(label)).toBe(label.slice(0, 31));
  });

  it('is idempotent, and leaves only characters that PostgreSQL can store', () => {
    const unit = fc.oneof(
      fc.constantFrom(' ', '\0', '\ud83d', '\ude00', '\u0308'),
      fc.nat(0xffff).map(String.fromCharCode),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const label = normalizeLabel(text);
        expect(normalizeLabel(label)).toBe(label);
        expect(label.isWellFormed() && !label.includes('\0')).toBe(true);
      }),
    );
  });
});

describe('resolveRoomName', () => {
  const nodes = [
    { id: 'a', room: 'Straße' },
    { id: 'b', room: 'Living room' },
    { id: 'c', room: null },
  ];

  it.each([
    [' living  ROOM', 'c', 'Living room'],
    ['STRASSE', 'c', 'Straße'],
    ['STRAẞE', 'c', 'Straße'],
    ['living room', 'b', 'living room'],
    ['Hall', 'c', 'Hall'],
  ])('resolves "%s" for node %s to "%s"', (room, nodeId, expectedRoom) => {
    expect(resolveRoomName(room, nodeId, nodes)).toBe(expectedRoom);
  });
});
