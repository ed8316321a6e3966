import { clamp } from '@/analysis/statistics';

import type { ObservationContext, Observer } from './types';

export function collectObservations<Result>(
  observers: Observer<Result>[],
  context: ObservationContext,
): Result[] {
  return observers.flatMap((observe) => observe(context) ?? []);
}

/** Weight of a measurement: 0.5 at `threshold`, rising linearly to 1 at `saturation`. */
export function computeWeight(value: number, threshold: number, saturation: number): number {
  return clamp(0.5 + (0.5 * (value - threshold)) / (saturation - threshold), 0, 1);
}
