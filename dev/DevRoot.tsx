import { type ReactElement, Suspense, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/app/AppRoot';

import { createDevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';

const environment = createDevEnvironment();

function AppWithPanel(): ReactElement {
  const { services, settings } = use(environment);
  return (
    <View style={styles.root}>
      <AppRoot services={services} />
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

const styles = StyleSheet.create({ root: { flex: 1 } });
