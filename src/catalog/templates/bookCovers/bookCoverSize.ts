import { type PageSizeInput } from '../../../document/pageSize';

/** The trim size of a trade paperback. */
export const BOOK_COVER_SIZE: PageSizeInput = { width: 6, height: 9, unit: 'in' };
