import type { ApiClient } from '../client';
import type { CloudReflection, CloudReflectionRequest, ReflectionReportReason } from '../types';

export const CLOUD_REFLECTION_TIMEOUT_MS = 20_000;

export function postCloudReflection(
  api: ApiClient,
  body: CloudReflectionRequest,
): Promise<CloudReflection> {
  return api.sendRequest(({ init }) => api.http.POST('/reflections/cloud', { ...init, body }), {
    timeoutMs: CLOUD_REFLECTION_TIMEOUT_MS,
  });
}

export async function postReflectionReport(
  api: ApiClient,
  reflectionId: string,
  reason: ReflectionReportReason,
): Promise<void> {
  const options = { params: { path: { reflectionId } }, body: { reason } };
  await api.sendRequest(({ init }) =>
    api.http.POST('/reflections/{reflectionId}/reports', { ...init, ...options }),
  );
}
