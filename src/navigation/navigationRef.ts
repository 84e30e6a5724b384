import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef();
