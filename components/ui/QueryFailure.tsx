import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';

import { Notice } from './Notice';

interface QueryFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function QueryFailure({ error, onRetry }: QueryFailureProps): ReactElement {
  return (
    <Notice
      icon="cloud-offline"
      message={getErrorMessage(error)}
      action={{ title: 'Retry', onPress: onRetry }}
    />
  );
}
