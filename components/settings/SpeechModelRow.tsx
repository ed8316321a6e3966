import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SPEECH_STATUS_TEXT } from '@/constants/labels';
import { useSettingsState } from '@/hooks/useAccountState';
import { useSpeechModel } from '@/hooks/useSpeechModel';

import { SheetRow } from './SheetRow';

const TITLE = 'On-device speech';

export function SpeechModelRow(): ReactElement {
  const { status, download } = useSpeechModel(useSettingsState().language);
  const statusText = status && SPEECH_STATUS_TEXT[status];
  return (
    <SheetRow
      icon="chatbubble-ellipses"
      title={TITLE}
      value={statusText?.label}
      isBusy={download.isPending}
      renderSheet={(onClose) => (
        <Sheet title={TITLE} onClose={onClose}>
          {(close) => (
            <>
              <AppText color="textMuted">
                Your phone turns each take into words by itself, so no audio is sent anywhere for
                that. Without it, reflections use pauses and energy, and are free.
              </AppText>
              {statusText && (
                <Notice
                  tone={status === 'ready' ? 'success' : 'primary'}
                  message={statusText.advice}
                />
              )}
              {status === 'downloadable' ? (
                <Button
                  title="Download speech model"
                  icon="download"
                  onPress={() => {
                    close();
                    void download.run();
                  }}
                />
              ) : (
                <Button title="Done" variant="secondary" onPress={close} />
              )}
            </>
          )}
        </Sheet>
      )}
    />
  );
}
