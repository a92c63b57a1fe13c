import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Appearance from './src/components/Appearance.js';
import CrashBoundary from './src/components/CrashBoundary.js';
import useLifecycle from './src/hooks/useLifecycle.js';
import AppFlow from './src/navigation/AppFlow.js';

export default function App() {
  useLifecycle();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <Appearance>
          <CrashBoundary>
            <AppFlow />
          </CrashBoundary>
        </Appearance>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
