import { GUTTER } from '@ui/theme';

/** What the page's gutters and a card's padding and border take from the screen's width. */
export const CARD_INSET = 4 * GUTTER + 2;
