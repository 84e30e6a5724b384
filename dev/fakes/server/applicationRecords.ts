import { randomUUID } from 'expo-crypto';

import type {
  ApplicationRecordRead,
  CertificateHolderRead,
  FungicideStatusRead,
  RegulatorStatusRead,
  RestrictionRead,
  TankMixCreate,
  TankMixRead,
  TreatmentStatusRead,
} from '../../../src/types/api';
import { deriveRecordId } from '../../../src/utils/applications/rules';
import { COURSE_ID } from './course';
import { buildPage, deleteRecord, getRecord, type RouteHandlers } from './handlers';

/** 5:40 to 6:35 on the tests' date, with the area closed until 10:35. */
const START_AT = '2027-06-15T09:40:00Z';
const END_AT = '2027-06-15T10:35:00Z';
const RESTRICTED_UNTIL = '2027-06-15T14:35:00Z';

const TANK_FIELDS = {
  startAt: START_AT,
  endAt: END_AT,
  areaTreatedM2: 5000,
  waterL: 200,
  tankSizeL: null,
  machineId: null,
  method: 'boomSprayer',
  siteType: 'turf',
  eppoCode: '3AMGC',
} as const;

const TREATMENT_FIELDS = { memberAreaIds: [], areaNames: ['All greens'], appliedAt: '2027-06-07T09:40:00Z' };

export class ApplicationRecordStore {
  readonly records: ApplicationRecordRead[] = [];
  readonly tankMixes: TankMixRead[] = [];
  readonly restrictions: RestrictionRead[] = [];
  readonly certificateHolders: CertificateHolderRead[] = [];
  readonly treatmentStatus: TreatmentStatusRead = { fungicides: [], regulators: [] };

  readonly handlers: RouteHandlers = {
    'GET /application-records': () => buildPage(this.records.filter((record) => !record.amendedById)),
    'GET /application-records/{id}': ({ id }) => getRecord(this.records, id),
    'PATCH /application-records/{id}': ({ id, body }) => Object.assign(getRecord(this.records, id), body),
    'DELETE /application-records/{id}': ({ id }) => deleteRecord(this.records, id),
    'POST /application-records/{id}/amendments': ({ id, body, getUser }) => {
      const original = getRecord(this.records, id);
      const amendment = this.addRecord({
        ...original,
        ...body,
        amendsId: id,
        amendmentReason: body.reason,
        amendmentAuthorName: getUser().name,
      });
      original.amendedById = amendment.id;
      return amendment;
    },
    'GET /tank-mixes': () => buildPage(this.tankMixes),
    'GET /tank-mixes/{id}': ({ id }) => getRecord(this.tankMixes, id),
    'POST /tank-mixes': ({ body, getUser }) => buildPage(this.addTankRecords(body, getUser().id)),
    'GET /restrictions': () => buildPage(this.restrictions),
    'GET /treatment-status': () => this.treatmentStatus,
    'GET /certificate-holders': () => buildPage(this.certificateHolders),
  };

  addRecord(fields: Partial<ApplicationRecordRead> = {}): ApplicationRecordRead {
    const { id = randomUUID(), areaId = randomUUID(), areaName = 'Green 1' } = fields;
    const record: ApplicationRecordRead = {
      ...TANK_FIELDS,
      id, courseId: COURSE_ID, tankMixId: id, taskId: null,
      productId: randomUUID(), productName: 'Greens fungicide', productCategory: 'fungicide', manufacturer: '',
      regNumber: '99001-101', activeIngredient: 'Azoxystrobin', resistanceGroups: [], maxRatePerHa: 10, reEntryHours: 4,
      areaId, areaName, memberAreaIds: [areaId], memberAreaNames: [areaName], lat: null, lon: null,
      userId: randomUUID(), userName: 'Maria Garcia', certNo: 'C3-881204', certExpiry: null,
      supervisorId: null, supervisorName: null, supervisorCertNo: null, machineName: null,
      restrictedUntil: RESTRICTED_UNTIL, rate: 8, rateUnit: 'L/ha', totalQty: 4, unit: 'L',
      windKph: 8, windDir: 'SW', tempC: 16, target: 'Dollar spot', note: '',
      warnings: [], acknowledgedWarnings: [], createdAt: END_AT, correctedAt: null,
      locksAt: '2027-06-16T10:35:00Z', locked: false,
      amendsId: null, amendedById: null, amendmentReason: null, amendmentAuthorName: null, voided: false,
      ...fields,
    };
    this.records.push(record);
    return record;
  }

  addTankMix(fields: Partial<TankMixRead> = {}): TankMixRead {
    const tankMix = { ...TANK_FIELDS, id: randomUUID(), areaIds: [], areaNames: [], products: [], ...fields };
    this.tankMixes.push(tankMix);
    return tankMix;
  }

  addRestriction(fields: Partial<RestrictionRead> = {}): RestrictionRead {
    const { areaId = randomUUID(), memberAreaIds = [areaId] } = fields;
    const restriction: RestrictionRead = {
      tankMixId: randomUUID(),
      areaId,
      areaName: 'Fairway 7',
      memberAreaIds,
      restrictedAreaIds: [...new Set([areaId, ...memberAreaIds])],
      productNames: ['Greens fungicide'],
      startAt: START_AT,
      endAt: END_AT,
      restrictedUntil: RESTRICTED_UNTIL,
      ...fields,
    };
    this.restrictions.push(restriction);
    return restriction;
  }

  addFungicideStatus(fields: Partial<FungicideStatusRead> = {}): void {
    this.treatmentStatus.fungicides.push({ ...TREATMENT_FIELDS, tankMixId: randomUUID(), productNames: ['Greens fungicide'], resistanceGroups: [], elapsedDays: 8, ...fields });
  }

  addRegulatorStatus(fields: Partial<RegulatorStatusRead> = {}): void {
    this.treatmentStatus.regulators.push({ ...TREATMENT_FIELDS, tankMixId: randomUUID(), productNames: ['Greens regulator'], degreeDays: 164, targetDegreeDays: 200, baseC: 0, dueDate: null, missingDayCount: 0, ...fields });
  }

  private addTankRecords(tank: TankMixCreate, userId: string): ApplicationRecordRead[] {
    const { id: tankMixId = randomUUID(), products, areaIds, ...tankFields } = tank;
    return products.flatMap((product) =>
      areaIds.map((areaId) =>
        this.addRecord({
          ...tankFields,
          ...product,
          id: deriveRecordId(tankMixId, product.productId, areaId),
          tankMixId,
          areaId,
          userId,
          areaTreatedM2: tank.areaTreatedM2 ?? 0,
          totalQty: product.totalQty ?? 0,
        }),
      ),
    );
  }
}
