import { MachineStore } from '../../../dev/fakes/server/machines';
import type { MachineRead } from '../../types/api';
import { deriveServiceState, getMachineStatus } from './machines';

function buildMachine(fields: Partial<MachineRead>) {
  return deriveServiceState(
    new MachineStore().addMachine({ serviceIntervalHours: 200, ...fields }),
  );
}

test.each([
  [{ hourMeter: 179.9 }, 'ready'],
  [{ hourMeter: 180 }, 'serviceSoon'],
  [{ hourMeter: 200 }, 'serviceDue'],
  [{ hourMeter: 200, serviceIntervalHours: null }, 'ready'],
  [{ hourMeter: 200, outOfService: true }, 'outOfService'],
  [{ outOfService: true, active: false }, 'inactive'],
])('a machine with %j is %s', (fields, expectedStatus) => {
  expect(getMachineStatus(buildMachine(fields))).toBe(expectedStatus);
});

test('a service is due at exactly a decimal reading', () => {
  const machine = buildMachine({
    lastServiceMeter: 0.1,
    serviceIntervalHours: 0.2,
    hourMeter: 0.3,
  });

  expect(machine.serviceDue).toBe(true);
});
