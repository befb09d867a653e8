import { registerRootComponent } from 'expo';
import App from './App';
import { keepSplashVisible } from './src/native/system/appearance';

keepSplashVisible();
registerRootComponent(App);
