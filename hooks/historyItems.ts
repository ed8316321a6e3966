import { differenceInCalendarDays, differenceInCalendarWeeks, format, parseISO } from 'date-fns';

import { normalizeWord } from '@/analysis/text/tokenize';
import type { TakeSummary } from '@/practice/types';
import type { PromptKind } from '@/reflection/types';

export interface HistoryFilter {
  searchText: string;
  kind: PromptKind | null;
}

export type HistoryItem =
  | { type: 'heading'; key: string; text: string }
  | { type: 'take'; key: string; take: TakeSummary; dayText: string };

function normalizeSearchText(text: string): string {
  return normalizeWord(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '');
}

/** Keeps takes of `kind` whose prompt holds every search word, ignoring case and accents. */
export function filterTakes(
  takes: TakeSummary[],
  { searchText, kind }: HistoryFilter,
): TakeSummary[] {
  const searchWords = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  const takesOfKind = takes.filter(({ prompt }) => kind === null || prompt.kind === kind);
  if (searchWords.length === 0) return takesOfKind;
  return takesOfKind.filter(({ prompt }) => {
    const promptText = normalizeSearchText(prompt.text);
    return searchWords.every((word) => promptText.includes(word));
  });
}

function getGroupTitle(date: Date, today: Date): string {
  const weekCount = differenceInCalendarWeeks(today, date, { weekStartsOn: 1 });
  if (weekCount <= 0) return 'This week';
  return weekCount === 1 ? 'Last week' : format(date, 'MMMM yyyy');
}

export function formatRelativeDay(date: Date, today: Date): string {
  const dayCount = differenceInCalendarDays(today, date);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : format(date, 'EEE d MMM');
}

/** Inserts a heading before each group of `takes`, which are newest first. */
export function groupTakesByDate(takes: TakeSummary[], today: Date): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousTitle = '';
  for (const take of takes) {
    const date = parseISO(take.createdAt);
    const title = getGroupTitle(date, today);
    if (title !== previousTitle) {
      items.push({ type: 'heading', key: `heading-${take.id}`, text: title });
    }
    previousTitle = title;
    items.push({ type: 'take', key: take.id, take, dayText: formatRelativeDay(date, today) });
  }
  return items;
}
