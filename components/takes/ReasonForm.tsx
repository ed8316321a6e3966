import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { type Option, RadioGroup } from '@/components/ui/RadioGroup';
import { useAction } from '@/hooks/useAction';

interface ReasonFormProps<Reason> {
  message: string;
  reasons: Option<Reason>[];
  onReport: (reason: Reason) => Promise<void>;
}

/** The content of a report sheet. */
export function ReasonForm<Reason extends string>({
  message,
  reasons,
  onReport,
}: ReasonFormProps<Reason>): ReactElement {
  const [reason, setReason] = useState<Reason>();
  const report = useAction(onReport);
  return (
    <>
      <AppText color="textMuted">{message}</AppText>
      <RadioGroup label="Reason" options={reasons} selectedValue={reason} onSelect={setReason} />
      <ErrorNotice message={report.errorMessage} />
      <Button
        title="Send report"
        isDisabled={!reason}
        isBusy={report.isPending}
        onPress={() => reason && report.run(reason)}
      />
    </>
  );
}
