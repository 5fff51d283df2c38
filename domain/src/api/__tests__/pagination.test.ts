import { expect, it, vi } from 'vitest';

import { fetchAllPages, pageQuerySchema } from '../pagination';

it.each([
  [undefined, 200],
  ['1', 1],
  ['500', 500],
  ['0', undefined],
  ['501', undefined],
  ['1.5', undefined],
])('parses the limit %s as %s', (limit, expected) => {
  expect(pageQuerySchema.safeParse({ limit }).data?.limit).toBe(expected);
});

it('follows cursors to the last page', async () => {
  const fetchPage = vi
    .fn()
    .mockResolvedValueOnce({ items: [1, 2], nextCursor: 'second' })
    .mockResolvedValueOnce({ items: [3], nextCursor: null });
  expect(await fetchAllPages(fetchPage)).toEqual([1, 2, 3]);
  expect(fetchPage.mock.calls.map(([{ cursor }]) => cursor)).toEqual([undefined, 'second']);
});
