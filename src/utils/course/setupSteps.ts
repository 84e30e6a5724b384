import { lightTheme } from '../../theme/colors';
import type { CourseRead } from '../../types/api';

export type SetupStepName =
  'location' | 'areas' | 'details' | 'people' | 'machines' | 'products' | 'branding';

export interface SetupStep {
  name: SetupStepName;
  isDone: boolean;
}

type SetupRecords = Record<'areas' | 'users' | 'machines' | 'products', { active: boolean }[]>;

/** The server gives a new course the app's own green. */
const DEFAULT_BRAND_COLOR = lightTheme.colors.primary;

function countActive(records: { active: boolean }[]): number {
  return records.filter(({ active }) => active).length;
}

export function listSetupSteps(course: CourseRead, records: SetupRecords): SetupStep[] {
  return [
    { name: 'location', isDone: course.boundary !== null },
    { name: 'areas', isDone: countActive(records.areas) > 0 },
    // The units and the grass type have defaults, so only the address shows that the form was saved.
    { name: 'details', isDone: course.address !== '' },
    // The first user is the administrator.
    { name: 'people', isDone: countActive(records.users) > 1 },
    { name: 'machines', isDone: countActive(records.machines) > 0 },
    { name: 'products', isDone: countActive(records.products) > 0 },
    {
      name: 'branding',
      isDone: course.logoUrl !== null || course.brandColor.toUpperCase() !== DEFAULT_BRAND_COLOR,
    },
  ];
}
