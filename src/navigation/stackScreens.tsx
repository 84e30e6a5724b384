import { accountsScreens } from './groups/accounts';
import { courseScreens } from './groups/course';
import { equipmentScreens } from './groups/equipment';
import { issuesScreens } from './groups/issues';
import { morningScreens } from './groups/morning';
import { planningScreens } from './groups/planning';
import { recordsScreens } from './groups/records';
import { reportsScreens } from './groups/reports';
import { spraysScreens } from './groups/sprays';
import { weatherScreens } from './groups/weather';

export const sharedScreens = (
  <>
    {accountsScreens.shared}
    {courseScreens.shared}
    {equipmentScreens.shared}
    {issuesScreens.shared}
    {morningScreens.shared}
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
    {morningScreens.manager}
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
    {morningScreens.admin}
    {planningScreens.admin}
    {recordsScreens.admin}
    {reportsScreens.admin}
    {spraysScreens.admin}
    {weatherScreens.admin}
  </>
);
