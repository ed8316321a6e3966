import type { CloudReflection, CloudReflectionRequest } from '@/api/types';
import type { Reflection, ReflectionPart, ReflectionRequest } from '@/reflection/types';
import type { Prompt, TakeRow } from '@/storage/schemas';

const PART_ROLES = ['worked', 'pattern', 'tryNext', 'surprise'] as const;

export type CloudRequestContent = Omit<CloudReflectionRequest, 'sentAt'>;

/** The server repeats no analysis: it gets the measurements and the device's observations. */
export function createCloudRequest(
  row: TakeRow,
  prompt: Prompt,
  { analysis, styleHint }: Pick<ReflectionRequest, 'analysis' | 'styleHint'>,
  deviceReflection: Reflection,
): CloudRequestContent {
  return {
    refId: row.reflectionRefId,
    takeId: row.id,
    prompt: { text: prompt.text, kind: prompt.kind },
    language: row.language,
    transcript: analysis.transcript ?? '',
    durationSec: row.durationSec,
    metrics: analysis.metrics,
    observations: PART_ROLES.map((role) => {
      const { kind, text } = deviceReflection[role];
      return { kind, role, text };
    }),
    styleHint,
  };
}

/** A part that repeats the device's observation keeps its kind and its playable moment. */
export function mergeCloudReflection(cloud: CloudReflection, device: Reflection): Reflection {
  const mergePart = (role: (typeof PART_ROLES)[number]): ReflectionPart =>
    cloud[role].includes(device[role].text)
      ? { ...device[role], text: cloud[role] }
      : { kind: 'cloud', text: cloud[role], momentSec: null };
  return {
    source: 'cloud',
    worked: mergePart('worked'),
    pattern: mergePart('pattern'),
    tryNext: mergePart('tryNext'),
    surprise: mergePart('surprise'),
    comparison: device.comparison,
  };
}
