import { getCalendars } from 'expo-localization';

const MONDAY = 2;

/** The day that begins the keeper's week, with 0 for Sunday. The system counts Sunday as 1. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
