import { registerRootComponent } from 'expo';
// On web this starts SQLite's worker, which then loads while the app's code runs.
import 'expo-sqlite';
import App from './App';
import { holdSplash } from './src/native/appearance';

holdSplash();
registerRootComponent(App);
