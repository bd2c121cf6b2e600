import { expect, it } from 'vitest';
import { automationNameSchema } from '../src';

it.each([
  ['é'.repeat(16), true],
  [`${'é'.repeat(16)}a`, false],
  [`"${'a'.repeat(28)}"`, true],
  [`"${'a'.repeat(29)}"`, false],
])('measures the name %s as older firmware stores it: isValid=%s', (name, isValid) => {
  expect(automationNameSchema.safeParse(name).success).toBe(isValid);
});
