import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { thisDevice } from './src/native/device';
import { Root } from './src/navigation/Root';

export default function App() {
  const [device] = useState(thisDevice);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Root device={device} />
    </SafeAreaProvider>
  );
}
