import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandWaveform } from '@/components/audio/BrandWaveform';
import { LegalLinks } from '@/components/settings/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Fact, FactList } from '@/components/ui/FactList';
import { Column } from '@/components/ui/Layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useIsCompact } from '@/hooks/useTheme';

const PROVIDER_BUTTONS = {
  apple: { title: 'Sign in with Apple', icon: 'logo-apple' },
  google: { title: 'Sign in with Google', icon: 'logo-google' },
} as const;

const INTRODUCTION: Fact[] = [
  { icon: 'mic', text: 'Speak for a minute or two' },
  { icon: 'leaf', text: 'Get a reflection, never a score' },
  { icon: 'lock-closed', text: 'Your voice stays on your phone' },
];

export function SignInScreen(): ReactElement {
  const { identity } = useServices();
  const session = useSession();
  const isCompact = useIsCompact();
  const signIn = useAction(() => session.signIn());
  const failureMessage = signIn.errorMessage && `We couldn’t sign you in. ${signIn.errorMessage}`;
  return (
    <Screen
      isFooterPlain
      footer={
        <>
          <ErrorNotice message={failureMessage} />
          <Button
            {...PROVIDER_BUTTONS[identity.provider]}
            variant="inverse"
            isBusy={signIn.isPending}
            onPress={signIn.run}
          />
          <LegalLinks />
        </>
      }
    >
      <Column gap={isCompact ? 'md' : 'xxl'} align="center" style={styles.hero}>
        <BrandWaveform variant="logo" width={isCompact ? 180 : 300} />
        <Column gap="xs">
          <AppText variant="wordmark" role="heading" isCentered maxFontSizeMultiplier={1.3}>
            Saywell
          </AppText>
          <AppText color="textMuted" isCentered>
            {`One prompt a day.${isCompact ? '\n' : ' '}One minute out loud.`}
          </AppText>
        </Column>
      </Column>
      <Card style={styles.introduction}>
        <FactList facts={INTRODUCTION} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.sm },
  introduction: { marginBottom: -SPACING.md },
});
