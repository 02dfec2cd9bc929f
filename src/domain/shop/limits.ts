export const HIGHEST_PRICE_CENTS = 100_000_000;
export const MOST_STOCK = 1_000_000;
/** At this many or fewer, shoppers are told that few are left and staff that it is time to restock. */
export const LOW_STOCK = 5;
export const PRODUCT_PICTURES = 9;

export const CART_LINES = 50;
export const LINE_QUANTITY = 99;
/** Unpaid orders hold stock, so one account may have only so many. */
export const UNPAID_ORDERS = 10;
export const TRACKING_EVENTS = 100;

export const ADDRESS_LENGTH = 300;
export const REMARK_LENGTH = 300;
export const INSTRUCTIONS_LENGTH = 2000;
export const LONGEST_WAIT_HOURS = 720;
