import { ACCEPTANCE } from '../test/acceptance';
import { expect, test } from './app';

for (const [name, check] of Object.entries(ACCEPTANCE)) test(name, ({ app }) => check(app, expect));
