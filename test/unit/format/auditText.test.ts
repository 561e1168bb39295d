import {
  formatAuditField,
  formatAuditValue,
  formatFieldChanges,
  getAuditActionAppearance,
} from '@/lib/format/auditText';

it.each([
  ['cableLabel', 'Cable label'],
  ['vlan', 'VLAN'],
  ['allowedVlans', 'Allowed VLANs'],
  ['isUplink', 'Uplink'],
  ['issueCount', 'Issue count'],
  ['uPosition', 'U position'],
  ['isExcluded', 'Not moving'],
])('labels the field %s as "%s"', (fieldName, expectedLabel) => {
  expect(formatAuditField(fieldName)).toBe(expectedLabel);
});

it.each([
  ['state', 'rolled_back', 'Rolled back'],
  ['stepState', 'in_progress', 'In progress'],
  ['status', 'in_cutover', 'In cutover'],
  ['status', 'resolved', 'Resolved'],
  ['verdict', 'port_mismatch', 'Wrong port'],
  ['speed', '1000', '1G'],
  ['destinationSpeed', '1000', '1G'],
  ['signedAt', '2027-01-16T22:00:00.000Z', 'Sat 16 Jan 2027, 22:00'],
  ['isUplink', false, 'No'],
  ['note', null, 'None'],
  ['note', 'rolled_back', 'rolled_back'],
  ['note', '2027-99-99T22:00:00.000Z', '2027-99-99T22:00:00.000Z'],
])('formats the %s value %j as "%s"', (fieldName, value, expectedText) => {
  expect(formatAuditValue(fieldName, value)).toBe(expectedText);
});

it('joins the changed fields and omits those that are empty on both sides', () => {
  const text = formatFieldChanges(
    { state: 'moved' },
    { state: 'failed', reason: 'No link', note: null },
  );

  expect(text).toBe('State: Moved → Failed · Reason: No link');
});

it('omits a field that kept its value', () => {
  expect(formatFieldChanges({ state: 'mapped' }, { state: 'mapped' })).toBe('');
});

it('labels the action of an altered entry as unknown', () => {
  expect(getAuditActionAppearance('constructor').label).toBe('Unknown');
});
