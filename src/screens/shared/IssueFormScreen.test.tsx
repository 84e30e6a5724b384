import { act, fireEvent, screen } from '@testing-library/react-native';

import { ON_SITE_POSITION } from '../../../dev/fakes/location';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { getSentIssue, openIssueForm, sendReport, takePhoto } from '../../../dev/testing/issues';
import { dragMarker, getMapState, pressMap } from '../../../dev/testing/map';
import {
  adapters,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

const CHOSEN_POSITION = { lat: 41.325, lon: -73.893 };
const DISTANT_READING = { lat: 41.327, lon: -73.89, accuracyM: 3 };

function reportPosition(position) {
  return act(async () => adapters.location.reportPosition(position));
}

describe('report', () => {
  test('sends the category, priority and description', async () => {
    await openIssueForm();
    await takePhoto();
    await pressControl('radio', 'High');
    await fillField('Description', ' Leaking head ');

    await sendReport();

    expect(getSentIssue()).toMatchObject({
      category: 'irrigation',
      priority: 'high',
      description: 'Leaking head',
    });
  });

  test.each(['Add at least one photo.', 'Choose a category.'])(
    'rejects an empty report with "%s"',
    async (expectedMessage) => {
      await openIssueForm();

      await pressButton('Send report');

      expect(screen.getByText(expectedMessage)).toBeVisible();
    },
  );

  test('names the machine of an equipment issue', async () => {
    const machine = server.machines.addMachine({ name: 'Triplex 1' });
    await openIssueForm();
    await takePhoto();
    await pressControl('radio', 'Equipment');
    await chooseOption('Machine', 'Triplex 1');

    await pressButton('Send report');

    expect(getSentIssue().machineId).toBe(machine.id);
  });

  test('drops the machine when the category is no longer equipment', async () => {
    await openIssueForm({ machineId: server.machines.addMachine().id });
    await takePhoto();

    await sendReport();

    expect(getSentIssue().machineId).toBeNull();
  });

  test('shows an offline report as pending sync', async () => {
    await openIssueForm();
    await setOnline(false);
    await takePhoto();

    await sendReport();

    expect(await screen.findByText('pending sync')).toBeVisible();
  });
});

describe('pin', () => {
  test("defaults to the phone's position", async () => {
    await openIssueForm();
    await takePhoto();

    await sendReport();

    expect(getSentIssue()).toMatchObject({ lat: 41.3243, lon: -73.8921 });
  });

  test('names the nearest area', async () => {
    server.areas.addArea({ name: 'Green 7' });

    await openIssueForm();

    expect(await screen.findByText('Near Green 7')).toBeVisible();
  });

  test('stays where it was dragged when a later GPS reading arrives', async () => {
    await openIssueForm();
    await dragMarker('Issue pin', CHOSEN_POSITION);

    await reportPosition({ lat: 41.32501, lon: -73.893, accuracyM: 2 });

    await takePhoto();
    await sendReport();
    expect(getSentIssue()).toMatchObject(CHOSEN_POSITION);
  });

  test('follows the phone before the first photo', async () => {
    await openIssueForm();

    await reportPosition(DISTANT_READING);

    expect(getMapState().markers[0].position).toEqual(DISTANT_READING);
  });

  test('ignores a distant reading after the first photo', async () => {
    await openIssueForm();
    await takePhoto();

    await reportPosition(DISTANT_READING);

    expect(getMapState().markers[0].position).toEqual(ON_SITE_POSITION);
  });

  test('takes a more accurate reading of the same position', async () => {
    adapters.location.position = { lat: 41.3246, lon: -73.8921, accuracyM: 60 };
    await openIssueForm();
    await takePhoto();

    await reportPosition(ON_SITE_POSITION);

    expect(getMapState().markers[0].position).toEqual(ON_SITE_POSITION);
  });

  test('keeps its position in a draft that is restored elsewhere', async () => {
    await openIssueForm();
    await takePhoto();
    adapters.location.position = DISTANT_READING;

    await restartApp();
    await openScreen('IssueForm');

    expect(getMapState().markers[0].position).toEqual(ON_SITE_POSITION);
  });

  test("returns to the phone's position on request", async () => {
    await openIssueForm();
    await dragMarker('Issue pin', CHOSEN_POSITION);

    await pressButton('Move the pin to my position');

    expect(getMapState().markers[0].position).toEqual(ON_SITE_POSITION);
  });

  test('is required when location is denied', async () => {
    adapters.location.permission = 'denied';
    await openIssueForm();
    await takePhoto();

    await sendReport();

    expect(screen.getByText('Place the pin on the map.')).toBeVisible();
  });

  test('is placed by a tap when location is denied', async () => {
    adapters.location.permission = 'denied';
    await openIssueForm();
    await takePhoto();

    await pressMap(CHOSEN_POSITION);

    await sendReport();
    expect(getSentIssue()).toMatchObject(CHOSEN_POSITION);
  });

  test('stops the form from scrolling while the map is touched', async () => {
    await openIssueForm();

    await fireEvent(screen.getByLabelText('Map for placing the pin'), 'touchStart');

    expect(
      screen.container.queryAll(
        ({ type, props }) => type === 'RCTScrollView' && props.scrollEnabled === false,
      ),
    ).toHaveLength(1);
  });
});

describe('edit', () => {
  test('shows why the report was rejected', async () => {
    server.failures['POST /issues'] = { status: 403, code: 'forbidden' };
    await openIssueForm();
    await takePhoto();
    await sendReport();

    await pressButton('Edit');

    expect(screen.getByText('Your role doesn’t allow this.')).toBeVisible();
  });

  test('sends only the changed field', async () => {
    const issue = server.issues.addIssue({ reporterId: server.accounts.crew.id });
    await openIssueForm({ issueId: issue.id });
    await pressControl('radio', 'High');

    await pressButton('Save');

    expect(server.listRequests('PATCH /issues/{id}')[0].body).toEqual({
      priority: 'high',
      reason: null,
      occurredAt: expect.any(String),
    });
  });

  test("requires a reason from a manager who edits someone else's report", async () => {
    const issue = server.issues.addIssue();
    await renderApp({ role: 'manager' });
    await openScreen('IssueForm', { issueId: issue.id });

    await pressButton('Save');

    expect(screen.getByText('This is required.')).toBeVisible();
  });
});
