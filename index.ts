import { registerRootComponent } from 'expo';
import App from './App';
import { holdSplash } from './src/native/appearance';

holdSplash();
registerRootComponent(App);
