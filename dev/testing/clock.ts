/** Every test starts at 06:42 on Tuesday 15 June 2027, in the course's America/New_York. */
export const NOW = '2027-06-15T10:42:00.000Z';
export const TODAY = '2027-06-15';
export const TOMORROW = '2027-06-16';
export const YESTERDAY = '2027-06-14';
