import { expect, test } from 'vitest';
import { matchesSearch } from './matchesSearch';

test('a search ignores case, accents, hyphens and the order of its words', () => {
  expect(matchesSearch('lh07 JOSE', 'José Núñez', null, 'LH-07')).toBe(true);
  expect(matchesSearch('sao paulo', 'America/Sao_Paulo')).toBe(true);
});

test('every word must be found', () => {
  expect(matchesSearch('heading 13', 'L4 Heading 12')).toBe(false);
});

test('an empty search finds everything', () => {
  expect(matchesSearch('  ', 'L4 Heading 12')).toBe(true);
});
