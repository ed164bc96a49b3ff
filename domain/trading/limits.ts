export const MAX_ORDER_VALUE_KRW = '1000000000';

/** Per user and market. */
export const MAX_OPEN_ORDERS = 200;

export const MAX_FILLS_PER_INCOMING_ORDER = 200;

export const MAX_COMMANDS_PER_CALL = 50;

/** Per user. */
export const MAX_COMMANDS_PER_MINUTE = 1200;

/** The levels on each side of a published order book. */
export const BOOK_LEVEL_COUNT = 15;

export const RECENT_TRADE_COUNT = 30;
