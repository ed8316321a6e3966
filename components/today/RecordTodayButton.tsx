import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useStackNavigation } from '@/hooks/routes';
import { useDailyPrompt } from '@/hooks/useDailyPrompt';
import { useLocalDate } from '@/hooks/useLocalDate';

export function RecordTodayButton(): ReactElement {
  const navigation = useStackNavigation();
  const prompt = useDailyPrompt(useLocalDate());
  return (
    <Button
      title="Record today’s prompt"
      icon="mic"
      onPress={() => navigation.navigate('Record', { prompt })}
    />
  );
}
