import { ApplicationDetailScreen } from '../../screens/shared/ApplicationDetailScreen';
import { ApplicationEditScreen } from '../../screens/shared/ApplicationEditScreen';
import { ApplicationFormScreen } from '../../screens/shared/ApplicationFormScreen';
import type { TaskDefaults } from '../../utils/applications/initialValues';
import { Stack, type ScreenGroups } from '../stack';

export interface ApplicationFormParams extends TaskDefaults {
  /** An earlier tank mix to start from. */
  repeatedTankMixId?: string;
  /** A queued tank mix that the server rejected, to correct and send again. */
  rejectedTankMixId?: string;
}

export type SpraysRoutes = {
  ApplicationForm: ApplicationFormParams | undefined;
  ApplicationDetail: { recordId: string };
  ApplicationEdit: { recordId: string };
};

export const spraysScreens: ScreenGroups = {
  shared: (
    <>
      <Stack.Screen name="ApplicationForm" component={ApplicationFormScreen} />
      <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
      <Stack.Screen name="ApplicationEdit" component={ApplicationEditScreen} />
    </>
  ),
};
