import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { openPlanEditor } from '../../../dev/testing/planEditor';

/** On iOS the segments are inside one native view. */
function selectWeek() {
  if (Platform.OS === 'android') return pressButton('Week');
  return fireEvent(screen.getByLabelText('Day or week'), 'change', {
    nativeEvent: { selectedSegmentIndex: 1 },
  });
}

test('switches to the week view', async () => {
  await openPlanEditor();

  await selectWeek();

  expect(await screen.findByText('Whole week')).toBeVisible();
});
