import type { STARTER_METHODS } from '../../domain/defaults';
import type { en } from './en';

export type PrintStrings = Omit<typeof en.strings, 'methods'> & {
  methods: Record<keyof typeof STARTER_METHODS, string>;
};

export interface PrintLanguage {
  /** In the language itself. */
  name: string;

  direction?: 'rtl';
  /** A currency that is written otherwise than `money` says has a key such as `money_EUR`. */
  strings: PrintStrings & Record<`money_${string}`, string>;
}
