import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { StackParamList } from '@/hooks/routes';
import { useIsDarkTheme, usePalette } from '@/hooks/useTheme';

import { BlockedVoicesScreen } from '../account/BlockedVoicesScreen';
import { DocumentScreen } from '../account/DocumentScreen';
import { WalletScreen } from '../account/WalletScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { CustomPromptScreen } from '../practice/CustomPromptScreen';
import { RecordScreen } from '../practice/RecordScreen';
import { ReflectionScreen } from '../practice/ReflectionScreen';
import { RewriteScreen } from '../practice/RewriteScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const palette = usePalette();
  const theme: Theme = {
    dark: useIsDarkTheme(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.brandAmber,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => 'Saywell' }}
      onReady={() => SplashScreen.hide()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen name="Record" component={RecordScreen} />
              <Stack.Screen name="Rewrite" component={RewriteScreen} />
            </Stack.Group>
            <Stack.Screen
              name="Reflection"
              component={ReflectionScreen}
              // iOS 26 goes back on a swipe anywhere, which competes with dragging the waveform.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="CustomPrompt" component={CustomPromptScreen} />
            <Stack.Screen name="Wallet" component={WalletScreen} />
            <Stack.Screen name="BlockedVoices" component={BlockedVoicesScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        <Stack.Screen name="Document" component={DocumentScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
