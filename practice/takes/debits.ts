import type { Debit } from '@/api/types';
import type { OutboxEntry, TakeRow } from '@/storage/schemas';
import type { TakeRepository } from '@/storage/takeRepository';
import type { Outbox } from '@/sync/outbox';

const createDebitEntry = (debit: Debit): OutboxEntry => ({ type: 'debit', debit });

export function createReflectionDebit(row: TakeRow): Debit {
  return { item: 'device_reflection', refId: row.reflectionRefId };
}

/** Moves a take's debits to the outbox. Repeating it is safe: a `refId` is charged once. */
export async function queueDebits(
  repository: TakeRepository,
  outbox: Outbox,
  takeId: string,
): Promise<void> {
  const debits = repository.getRow(takeId)?.unqueuedDebits ?? [];
  if (debits.length === 0) return;
  await outbox.enqueue(...debits.map(createDebitEntry));
  await repository.updateTake(takeId, (row) => ({
    unqueuedDebits: row.unqueuedDebits.filter((debit) => !debits.includes(debit)),
  }));
}

/**
 * The debits to queue before a take is deleted. An unanswered cloud request gets a device debit,
 * which refunds the difference and makes the server refuse to store a late result.
 */
export function getFinalDebitEntries(row: TakeRow): OutboxEntry[] {
  const isCloudUnanswered = row.isCloudRequested && row.status !== 'reflected';
  return (isCloudUnanswered ? [createReflectionDebit(row)] : row.unqueuedDebits).map(
    createDebitEntry,
  );
}
