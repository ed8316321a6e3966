import { format } from 'date-fns';

import { UserFacingError } from '@/api/errors';
import type { TakeResult } from '@/storage/schemas';
import { withTemporaryFile } from '@/storage/temporaryFile';

import type { TakeSummary } from '../types';
import type { TakeDependencies } from './takeDependencies';

const TAKE_SEPARATOR = `\n\n${'-'.repeat(40)}\n\n`;

function formatTake(take: TakeSummary, result: TakeResult | null): string {
  const heading = `${format(take.createdAt, 'd MMMM yyyy, HH:mm')}\n${take.prompt.text}`;
  if (!result) return `${heading}\n\nThis take has no reflection.`;

  const { reflection, analysis } = result;
  const sections = [
    ['What worked', reflection.worked.text],
    ['A pattern to notice', reflection.pattern.text],
    ['Try next time', reflection.tryNext.text],
    ['What surprised the coach', reflection.surprise.text],
    ['Since your last try', reflection.comparison],
    ['Transcript', analysis.transcript],
  ];
  const paragraphs = sections.filter(([, text]) => text).map((section) => section.join('\n'));
  return [heading, ...paragraphs].join('\n\n');
}

/** Offers every reflection and transcript as one text file. */
export async function exportAllTakes(dependencies: TakeDependencies): Promise<void> {
  const { repository, services, takeList } = dependencies;
  await repository.loadPages(Infinity);
  const { takes } = takeList.store.getState();
  if (takes.length === 0) {
    throw new UserFacingError('nothing_to_export', 'There are no takes to export yet.');
  }

  const entries = ['Your Saywell reflections'];
  for (const take of takes) {
    const result = take.status === 'reflected' ? await takeList.readResult(take.id) : null;
    entries.push(formatTake(take, result));
  }
  await withTemporaryFile(
    services,
    new TextEncoder().encode(`${entries.join(TAKE_SEPARATOR)}\n`),
    (uri) => services.shareSheet.shareFile(uri, 'text/plain'),
    `saywell-reflections-${format(services.clock.now(), 'yyyy-MM-dd')}.txt`,
  );
}

export function exportTakeAudio(
  { services }: TakeDependencies,
  audio: Uint8Array,
  createdAt: string,
): Promise<void> {
  return withTemporaryFile(
    services,
    audio,
    (uri) => services.shareSheet.shareFile(uri, 'audio/mp4'),
    `saywell-take-${format(createdAt, 'yyyy-MM-dd-HHmm')}.m4a`,
  );
}
