import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';

interface CheckInCardProps {
  question: string;
  helpful: boolean | null;
  onAnswer: (helpful: boolean) => void;
}

export function CheckInCard({ question, helpful, onAnswer }: CheckInCardProps): ReactElement {
  if (helpful !== null) {
    const message = helpful
      ? 'Thanks. Your reflections will carry on like this.'
      : 'Thanks. The next ones will be shorter and more concrete.';
    return <Notice icon="checkmark-circle" tone="success" message={message} />;
  }
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {question}
      </AppText>
      <Row gap="sm">
        {[true, false].map((answer) => (
          <Button
            key={String(answer)}
            title={answer ? 'Yes' : 'No'}
            variant="secondary"
            isSmall
            onPress={() => onAnswer(answer)}
            style={styles.answer}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
