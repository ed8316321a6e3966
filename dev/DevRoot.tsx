import { type ReactElement, Suspense, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import { LIGHT_PALETTE } from '@/constants/palette';
import { MAX_CONTENT_WIDTH } from '@/constants/spacing';

import { createDevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';

const environment = createDevEnvironment();

function AppWithPanel(): ReactElement {
  const { services, settings } = use(environment);
  return (
    <View style={styles.root}>
      <View style={styles.phone}>
        <AppRoot services={services} />
      </View>
      <DevPanel settings={settings} />
    </View>
  );
}

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <AppWithPanel />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: LIGHT_PALETTE.track },
  // Keeps a phone's proportions in a desktop browser.
  phone: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
