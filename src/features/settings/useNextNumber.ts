import { useStoreQuery } from '../../context/queries';
import type { Numbering } from '../../domain/numbering';

/** The number that New would give under this numbering. It skips any that is in use. */
export const useNextNumber = (numbering: Numbering | undefined) =>
  useStoreQuery(['nextNumber', numbering], async (store) =>
    numbering ? store.peekNumber(numbering) : null,
  ).data;
