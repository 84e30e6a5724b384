import { addLocalDays, combineLocalTime } from '../../src/utils/dates';
import { callApi } from './accounts';
import { createSprayCourse } from './applications';
import { getCourseDate } from './today';

/** A course whose manager can add shifts for its crew member, on the day a week ago. */
export async function createRecordsCourse() {
  const course = await createSprayCourse();
  const { manager, crew } = course;
  const { timezone } = await callApi(manager, 'GET /course');
  const date = addLocalDays(await getCourseDate(manager), -7);
  const getTimestamp = (time: string) => combineLocalTime(date, time, timezone);

  function addShift(startTime: string, endTime: string) {
    return callApi(manager, 'POST /time-entries', {
      userId: crew.user.id,
      clockIn: getTimestamp(startTime),
      clockOut: getTimestamp(endTime),
      reason: 'Phone left in the shop',
    });
  }

  function addMeasurement(type: string, value: number) {
    return callApi(crew, 'POST /measurements', { areaId: course.greens[0].id, type, value });
  }

  return { ...course, getTimestamp, addShift, addMeasurement };
}
