import { ManagerNavigator } from './ManagerNavigator';
import { adminScreens } from './stackScreens';

export function AdminNavigator() {
  return <ManagerNavigator>{adminScreens}</ManagerNavigator>;
}
