import { EDITING } from '../test/editing';
import { expect, test } from './app';

for (const [name, check] of Object.entries(EDITING)) test(name, ({ app }) => check(app, expect));
