import { parseCoordinates } from '../../src/features/rules/dialogs/coordinates';
import { fc } from '../support/fast-check';

it.each([
  ['52.52, 13.40', 52.52, 13.4],
  [' (52.520008,13.404954) ', 52.52, 13.4],
  ['52,52 13,40', 52.52, 13.4],
  ['52,52° N, 13,40° E', 52.52, 13.4],
  ['−33.87; 151.21', -33.87, 151.21],
  [`40°42'46.0"N 74°00'21.6"W`, 40.71, -74.01],
  ['0°30′S 78°w', -0.5, -78],
])('reads %s', (text, latitude, longitude) => {
  expect(parseCoordinates(text)).toEqual({ latitude, longitude });
});

it.each(['', 'Berlin', '52.52', '52,13', '91, 0', '0, 181', '1, 2, 3'])('refuses "%s"', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});

it('reads back any coordinates with two decimals', () => {
  const angle = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);
  fc.assert(
    fc.property(angle(90), angle(180), (latitude, longitude) => {
      expect(parseCoordinates(`${latitude}, ${longitude}`)).toEqual({ latitude, longitude });
    }),
  );
});
