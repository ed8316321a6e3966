import type { TakeSummary } from '@/practice/types';
import type { PromptKind } from '@/reflection/types';

import { filterTakes, formatRelativeDay, groupTakesByDate } from '../historyItems';

/** A Wednesday. */
const TODAY = new Date(2027, 0, 13);

function createTake(text: string, kind: PromptKind = 'tell', date = TODAY): TakeSummary {
  const prompt = { id: text, text, kind, isCustom: false };
  return { id: text, createdAt: date.toISOString(), prompt } as TakeSummary;
}

describe('filterTakes', () => {
  test.each([
    ['case', 'TRAINS', 'Argue for trains.'],
    ['accents', 'cafe', 'Pitch a café.'],
    ['spacing and word order', '  trains   argue ', 'Argue for trains.'],
    ['the apostrophe style', "friend's", 'Tell a friend’s story.'],
    ['a missing apostrophe', 'friends', 'Tell a friend’s story.'],
    ['the script', 'कहानी', 'एक कहानी सुनाओ'],
  ])('matches regardless of %s', (_description, searchText, promptText) => {
    const take = createTake(promptText);

    expect(filterTakes([take, createTake('Other.')], { searchText, kind: null })).toEqual([take]);
  });

  test('requires the kind and every search word', () => {
    const takes = [
      createTake('A red bicycle.', 'pitch'),
      createTake('A red bicycle.', 'tell'),
      createTake('A blue bicycle.', 'pitch'),
    ];

    expect(filterTakes(takes, { searchText: 'red bicycle', kind: 'pitch' })).toEqual([takes[0]]);
  });
});

describe('groupTakesByDate', () => {
  test('starts weeks on Monday and groups older takes by month', () => {
    const takes = [
      createTake('today'),
      createTake('monday', 'tell', new Date(2027, 0, 11, 0, 1)),
      createTake('sunday', 'tell', new Date(2027, 0, 10, 23, 59)),
      createTake('january', 'tell', new Date(2027, 0, 3)),
      createTake('december', 'tell', new Date(2026, 11, 31)),
    ];
    const items = groupTakesByDate(takes, TODAY);

    expect(items.map((item) => (item.type === 'heading' ? item.text : item.take.id))).toEqual([
      ...['This week', 'today', 'monday'],
      ...['Last week', 'sunday'],
      ...['January 2027', 'january'],
      ...['December 2026', 'december'],
    ]);
  });

  test('gives unique keys when a clock change repeats a heading', () => {
    const takes = [
      createTake('first'),
      createTake('second', 'tell', new Date(2026, 5, 1)),
      createTake('third'),
    ];

    expect(new Set(groupTakesByDate(takes, TODAY).map(({ key }) => key)).size).toBe(6);
  });
});

test.each([
  [new Date(2027, 0, 13, 23, 59), 'Today'],
  [new Date(2027, 0, 12, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 11), 'Mon 11 Jan'],
])('formatRelativeDay formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDay(date, TODAY)).toBe(expectedText);
});
