import type { AbsenceRead } from '../../types/api';

type AbsencePeriod = 'current' | 'upcoming' | 'past';

export function getAbsencePeriod(absence: AbsenceRead, date: string): AbsencePeriod {
  if (absence.endDate < date) return 'past';
  return absence.startDate > date ? 'upcoming' : 'current';
}

/** Returns current and upcoming absences by start date, and then past ones, the latest first. */
export function sortAbsences(absences: AbsenceRead[], today: string): AbsenceRead[] {
  const sorted = [...absences].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  const isPast = (absence: AbsenceRead): boolean => getAbsencePeriod(absence, today) === 'past';
  return [...sorted.filter((absence) => !isPast(absence)), ...sorted.filter(isPast).reverse()];
}

export function isUserAbsent(absences: AbsenceRead[], userId: string, date: string): boolean {
  return absences.some(
    (absence) => absence.userId === userId && getAbsencePeriod(absence, date) === 'current',
  );
}
