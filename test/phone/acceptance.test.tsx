import { ACCEPTANCE } from '../acceptance';
import { app, launchApp } from './app';

test.each(Object.keys(ACCEPTANCE))('%s', async (name) => {
  await launchApp();
  await ACCEPTANCE[name](app, expect);
});
