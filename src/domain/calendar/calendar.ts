/** The functions that need the calendar library, for code that is handed them once they have loaded. */
export type Calendar = typeof import('./almanac');
