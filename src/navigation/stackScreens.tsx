import { accountsScreens } from './groups/accounts';
import { courseScreens } from './groups/course';
import { equipmentScreens } from './groups/equipment';
import { issuesScreens } from './groups/issues';
import { planningScreens } from './groups/planning';
import { recordsScreens } from './groups/records';
import { reportsScreens } from './groups/reports';
import { spraysScreens } from './groups/sprays';
import { weatherScreens } from './groups/weather';
import { workdayScreens } from './groups/workday';

export const sharedScreens = (
  <>
    {accountsScreens.shared}
    {courseScreens.shared}
    {equipmentScreens.shared}
    {issuesScreens.shared}
    {workdayScreens.shared}
    {planningScreens.shared}
    {recordsScreens.shared}
    {reportsScreens.shared}
    {spraysScreens.shared}
    {weatherScreens.shared}
  </>
);

export const managerScreens = (
  <>
    {accountsScreens.manager}
    {courseScreens.manager}
    {equipmentScreens.manager}
    {issuesScreens.manager}
    {workdayScreens.manager}
    {planningScreens.manager}
    {recordsScreens.manager}
    {reportsScreens.manager}
    {spraysScreens.manager}
    {weatherScreens.manager}
  </>
);

export const adminScreens = (
  <>
    {accountsScreens.admin}
    {courseScreens.admin}
    {equipmentScreens.admin}
    {issuesScreens.admin}
    {workdayScreens.admin}
    {planningScreens.admin}
    {recordsScreens.admin}
    {reportsScreens.admin}
    {spraysScreens.admin}
    {weatherScreens.admin}
  </>
);
