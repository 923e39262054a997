import { splitIntoRuns } from '@/domain/util/splitIntoRuns';

const isGap = (previous: number, next: number) => next - previous > 1;

it('starts a run after each break', () => {
  expect(splitIntoRuns([1, 2, 5, 8, 9], isGap)).toEqual([[1, 2], [5], [8, 9]]);
});

it('returns no run for no items', () => {
  expect(splitIntoRuns([], isGap)).toEqual([]);
});
