import { randomUUID } from 'node:crypto';

import {
  type ClockEventInput,
  combineLocalDateTime,
  getDateRange,
  type Shift,
} from '@home-care-clock/domain';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeEach, expect, it } from 'vitest';

import {
  createStaffedAgency,
  createTestShift,
  type ShiftOverrides,
  type StaffedAgency,
} from '../../__tests__/support/builders';
import { buildClockEventBody, buildTripBody } from '../../__tests__/support/record-bodies';
import { startTestServer } from '../../__tests__/support/test-server';

const server = await startTestServer();
afterAll(server.close);
let staff: StaffedAgency;
beforeEach(async () => {
  staff = await createStaffedAgency(server);
});

/** Converts `03-04 09:00`, a wall-clock time in 2026, to an instant. */
function parseLocalTime(text: string) {
  return combineLocalDateTime(`2026-${text.slice(0, 5)}`, text.slice(6), staff.agency.timezone);
}

function scheduleShift(start: string, end: string, overrides: ShiftOverrides = {}) {
  return createTestShift(server, staff, {
    start: parseLocalTime(start),
    end: parseLocalTime(end),
    ...overrides,
  });
}

function recordEvent(shift: Shift, kind: 'in' | 'out', fields: Partial<ClockEventInput> = {}) {
  const body = buildClockEventBody(shift, {
    kind,
    deviceTime: kind === 'in' ? shift.start : shift.end,
    ...fields,
  });
  server.clock.setTime(body.deviceTime);
  return server.callRoute(staff.caregiver, 'createClockEvent', { body });
}

async function workShift(start: string, end: string, overrides?: ShiftOverrides) {
  const shift = await scheduleShift(start, end, overrides);
  await recordEvent(shift, 'in');
  await recordEvent(shift, 'out');
  return shift;
}

function requestCorrection(shift: Shift, proposedOut: string, reason = 'Stayed longer.') {
  server.clock.setTime('2026-12-01T00:00:00Z');
  const body = {
    id: randomUUID(),
    shiftId: shift.id,
    proposedIn: shift.start,
    proposedOut: parseLocalTime(proposedOut),
    reason,
  };
  return server.callRoute(staff.caregiver, 'createCorrection', { body });
}

function approveCorrection({ id }: { id: string }) {
  const body = { id: randomUUID(), status: 'approved' } as const;
  return server.callRoute(staff.coordinator, 'decideCorrection', { params: { id }, body });
}

async function exportRows(
  routeName: 'exportVisits' | 'exportHours',
  firstDay = '03-02',
  lastDay = '03-15',
) {
  const query = getDateRange(`2026-${firstDay}`, `2026-${lastDay}`, staff.agency.timezone);
  const content = await server.callRoute(staff.admin, routeName, { query });
  return parse<Record<string, string>>(Buffer.from(content), { columns: true, bom: true });
}

it.each(['exportVisits', 'exportHours'] as const)(
  '%s without visits is a heading row',
  async (routeName) => {
    const query = getDateRange('2026-03-02', '2026-03-02', 'UTC');
    const { headers, body } = await server.sendRequest(staff.admin, routeName, { query });
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(body).toMatch(/^\ufeff"[^\n]+"Caregiver ID"\r\n$/);
  },
);

it('reports the six EVV elements of a visit across the end of daylight saving time', async () => {
  const shift = await workShift('10-31 20:00', '11-01 08:00');
  expect(await exportRows('exportVisits', '11-01', '11-01')).toEqual([]);
  expect(await exportRows('exportVisits', '10-31', '10-31')).toMatchObject([
    {
      Date: '2026-10-31',
      Status: 'Completed',
      'Service code': 'T1019',
      Service: 'Personal care',
      Client: staff.client.name,
      Address: staff.client.address,
      Caregiver: staff.caregiver.displayName,
      'Clock-in': '2026-10-31T20:00:00-04:00',
      'Clock-out': '2026-11-01T08:00:00-05:00',
      'Payable minutes': '780',
      'Clock-in latitude': '39.7589',
      'Clock-out longitude': '-84.1916',
      'Clock-in distance (m)': '0',
      Flags: '',
      Review: 'Not needed',
      'Original clock-in': '',
      'Visit ID': shift.id,
    },
  ]);
});

it('lists worked and missed visits in time order, and no other shifts', async () => {
  await scheduleShift('03-02 09:00', '03-02 10:00', { status: 'cancelled' });
  await workShift('03-03 09:00', '03-03 10:00', { status: 'cancelled', serviceCode: 'S5130' });
  await scheduleShift('03-04 09:00', '03-04 10:00', { status: 'missed' });
  const voidedShift = await workShift('03-05 09:00', '03-05 10:00');
  await recordEvent(await scheduleShift('03-06 09:00', '03-06 10:00'), 'in');
  await approveCorrection(await requestCorrection(voidedShift, '03-05 09:00'));
  await scheduleShift('12-07 09:00', '12-07 10:00');
  expect(await exportRows('exportVisits', '01-01', '12-31')).toMatchObject([
    { Status: 'Completed', 'Shift cancelled': 'Yes', Minutes: '60', 'Service code': 'S5130' },
    { Status: 'Missed', Date: '2026-03-04', 'Clock-in': '', Minutes: '0' },
    { Status: 'Voided', Minutes: '0' },
    { Status: 'Open', 'Clock-out': '', Minutes: '0' },
  ]);
});

it('follows a flagged visit through its review and two corrections', async () => {
  const shift = await scheduleShift('03-04 09:00', '03-04 11:00');
  const { clockEvent } = await recordEvent(shift, 'in', {
    lat: 39.7625,
    comment: 'Met at the park',
  });
  await recordEvent(shift, 'out', { offline: true });
  const firstCorrection = await requestCorrection(shift, '03-04 11:45', 'First estimate.');
  expect(await exportRows('exportVisits')).toMatchObject([
    {
      Flags: 'Recorded offline, Outside geofence',
      Review: 'Needs review',
      'Correction pending': 'Yes',
      Minutes: '120',
    },
  ]);
  expect(await exportRows('exportHours')).toMatchObject([
    { 'Pending corrections': '1', 'Unreviewed flags': '1' },
  ]);

  await server.callRoute(staff.coordinator, 'reviewClockEvent', {
    params: { id: clockEvent.id },
    body: { id: randomUUID() },
  });
  await approveCorrection(firstCorrection);
  await approveCorrection(await requestCorrection(shift, '03-04 11:20'));
  expect(await exportRows('exportVisits')).toMatchObject([
    {
      Status: 'Corrected',
      Review: 'Reviewed',
      Minutes: '140',
      'Clock-out': '2026-03-04T11:20:00-05:00',
      'Original clock-out': '2026-03-04T11:00:00-05:00',
      'Clock-in distance (m)': '400.3',
      'Clock-in comment': 'Met at the park',
      'Correction reason': 'Stayed longer.',
      'Approved by': staff.coordinator.displayName,
    },
  ]);
  expect(await exportRows('exportHours')).toMatchObject([
    { 'Payable hours': '2.33', 'Pending corrections': '0', 'Unreviewed flags': '0' },
  ]);
});

it('subtracts minutes that an entry of the previous pay period already counts', async () => {
  await workShift('03-01 22:00', '03-02 02:00', { status: 'cancelled' });
  await workShift('03-02 00:00', '03-02 01:00');
  await workShift('03-02 01:30', '03-02 03:00');
  expect(await exportRows('exportVisits')).toMatchObject([
    { Minutes: '60', 'Overlap minutes': '60', 'Payable minutes': '0' },
    { Minutes: '90', 'Overlap minutes': '30', 'Payable minutes': '60' },
  ]);
  expect(await exportRows('exportHours')).toMatchObject([
    { Minutes: '150', 'Overlap minutes': '90', 'Payable hours': '1' },
  ]);
  expect(await exportRows('exportHours', '02-16', '03-01')).toMatchObject([
    { 'Payable hours': '4' },
  ]);
});

it('totals each caregiver and work week, and marks a week that the range cuts', async () => {
  await workShift('03-02 09:00', '03-02 10:00');
  await workShift('03-03 09:00', '03-03 10:30');
  await workShift('03-08 23:59', '03-09 00:00');
  await workShift('03-09 00:00', '03-09 02:00');
  await recordEvent(await scheduleShift('03-15 09:00', '03-15 10:00'), 'in');
  await requestCorrection(await scheduleShift('03-10 09:00', '03-10 10:00'), '03-10 10:00');
  for (const [driver, miles] of [
    [staff.caregiver, 0.1],
    [staff.caregiver, 0.2],
    [staff.coordinator, 7],
  ] as const) {
    const body = buildTripBody({ startAt: parseLocalTime('03-04 12:00'), miles });
    await server.callRoute(driver, 'createTrip', { body });
  }
  expect(await exportRows('exportHours', '03-03')).toMatchObject([
    { Caregiver: staff.coordinator.displayName, Minutes: '0', Miles: '7' },
    {
      'Week start': '2026-03-02',
      'Week end': '2026-03-08',
      'Partial week': 'Yes',
      Minutes: '91',
      Miles: '0.3',
      'Open entries': '0',
    },
    {
      'Week start': '2026-03-09',
      'Partial week': 'No',
      Minutes: '120',
      'Open entries': '1',
      'Pending corrections': '1',
    },
  ]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1 555 0100', "'+1 555 0100"],
  ['-2+3', "'-2+3"],
  ['\t@SUM(A1)', "'@SUM(A1)"],
  ['Zoë "Jo" Núñez,\n李', 'Zoë "Jo" Núñez,\n李'],
])('writes the name %j as text', async (name, expectedCell) => {
  const { admin, caregiver, client } = staff;
  await server.callRoute(admin, 'updateUser', {
    params: { id: caregiver.id },
    body: { displayName: name },
  });
  await server.callRoute(admin, 'updateClient', { params: { id: client.id }, body: { name } });
  await workShift('03-04 09:00', '03-04 10:00');
  expect(await exportRows('exportVisits')).toMatchObject([
    { Client: expectedCell, Caregiver: expectedCell },
  ]);
  expect(await exportRows('exportHours')).toMatchObject([{ Caregiver: expectedCell }]);
});
