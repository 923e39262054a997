import { mapInBatches } from '@/store/progress/mapInBatches';
import { parseRecordsInBatches } from '@/store/progress/parseRecordsInBatches';

describe('mapInBatches', () => {
  it('lets a timer run between batches', async () => {
    const events: (number | 'timer')[] = [];

    await mapInBatches([1, 2, 3, 4], 2, (item) => {
      if (item === 1) setTimeout(() => events.push('timer'), 0);
      events.push(item);
    });

    expect(events).toEqual([1, 2, 'timer', 3, 4]);
  });
});

describe('parseRecordsInBatches', () => {
  it.each([0, 1, 3000])('agrees with JSON.parse on %i records', async (recordCount) => {
    const note = '[],{"id":'.repeat(40);
    const records = Array.from({ length: recordCount }, (_, index) => ({ id: index, note }));

    expect(await parseRecordsInBatches(JSON.stringify(records))).toEqual(records);
  });
});
