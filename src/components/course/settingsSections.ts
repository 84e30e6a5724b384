import type { Tone } from '../../theme/colors';
import type { SetupStepName } from '../../utils/course/setupSteps';
import type { IconName } from '../common/Icon';

interface SettingsSection {
  routeName: 'CourseForm' | 'Areas' | 'People' | 'Machines' | 'Products' | 'Branding';
  icon: IconName;
  tone: Tone;
}

/** Each set-up step is done in one section of the settings. */
export const SETTINGS_SECTIONS: Record<SetupStepName, SettingsSection> = {
  location: { routeName: 'CourseForm', icon: 'golf', tone: 'success' },
  areas: { routeName: 'Areas', icon: 'vector-polygon', tone: 'success' },
  details: { routeName: 'CourseForm', icon: 'grass', tone: 'success' },
  people: { routeName: 'People', icon: 'account-hard-hat', tone: 'info' },
  machines: { routeName: 'Machines', icon: 'tractor-variant', tone: 'warning' },
  products: { routeName: 'Products', icon: 'flask-outline', tone: 'suggestion' },
  branding: { routeName: 'Branding', icon: 'palette-outline', tone: 'danger' },
};
