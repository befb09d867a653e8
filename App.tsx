import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createDevice } from './src/native/device';
import { Root } from './src/startup/Root';

export default function App() {
  const [device] = useState(createDevice);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Root device={device} />
    </SafeAreaProvider>
  );
}
