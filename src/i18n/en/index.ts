import accounts from './accounts.json';
import common from './common.json';
import course from './course.json';
import drafting from './drafting.json';
import equipment from './equipment.json';
import issues from './issues.json';
import planning from './planning.json';
import records from './records.json';
import reports from './reports.json';
import sprays from './sprays.json';
import weather from './weather.json';
import workday from './workday.json';

export const en = {
  ...common,
  ...accounts,
  ...workday,
  ...course,
  ...equipment,
  ...weather,
  ...sprays,
  ...planning,
  ...issues,
  ...drafting,
  ...records,
  ...reports,
  errors: {
    ...common.errors,
    ...accounts.errors,
    ...workday.errors,
    ...course.errors,
    ...equipment.errors,
    ...weather.errors,
    ...sprays.errors,
    ...planning.errors,
    ...issues.errors,
    ...drafting.errors,
    ...records.errors,
    ...reports.errors,
  },
};
