import {
  createDeviceFormSchema,
  getNewDeviceValues,
  getStoredDeviceValues,
} from '@/lib/rules/devices/deviceForm';
import { getPortChanges, getPortFormValues, portFormSchema } from '@/lib/rules/devices/portInput';
import { buildDevice, buildPort } from '@/lib/rules/newRecords';
import { createLayoutPorts } from '@/test/factories/ports';

const STACK = { portSource: 'model', model: 'C9300-48P', memberCount: 2 };
const SEPARATE_STACK = { ...STACK, hasSeparateMembers: true };

function parseForm(values) {
  return createDeviceFormSchema([]).safeParse({
    ...getNewDeviceValues({}),
    name: 'sw1',
    ...values,
  });
}

describe('the device form', () => {
  it.each([
    [{ name: ' ' }, 'name', 'Enter a device name.'],
    [{ uPosition: '61' }, 'uPosition', 'Use a whole number from 1 to 60.'],
    [{ uPosition: '1.5' }, 'uPosition', 'Use a whole number from 1 to 60.'],
    [{ portCount: '5001' }, 'portCount', 'Use a whole number from 0 to 5,000.'],
    [
      { portSource: 'pattern', portPattern: '[1-2], 02' },
      'portPattern',
      'The pattern names 02 twice.',
    ],
    [{ ...STACK, uPosition: '60' }, 'uPosition', '2U from here ends above U60. Use 1 to 59.'],
    [{ ...STACK, uPosition: '1', uHeight: '1' }, 'uHeight', '2 members need at least 2U.'],
    [
      { ...SEPARATE_STACK, memberUPositions: ['4'] },
      'memberUPositions.1',
      'Enter the U position of member 2.',
    ],
    [
      { ...SEPARATE_STACK, memberUPositions: ['4', '4'] },
      'memberUPositions.1',
      'Member 1 is already at this position.',
    ],
  ])('rejects %j at %s', (values, fieldName, expectedMessage) => {
    const [issue] = parseForm(values).error.issues;

    expect([issue.path.join('.'), issue.message]).toEqual([fieldName, expectedMessage]);
  });

  it('ignores an invalid value in a hidden field', () => {
    expect(parseForm({ ...STACK, portCount: 'many', memberUPositions: ['99'] }).success).toBe(true);
  });

  it('covers the members that an import added to a placed device', () => {
    const device = buildDevice({ type: 'switch', role: 'current', name: 'sw1', uPosition: 35 });

    const values = getStoredDeviceValues(device, createLayoutPorts('Gi[1-2]/0/1'));

    expect(values).toMatchObject({ uPosition: '34', uHeight: '2', hasSeparateMembers: false });
  });
});

describe('the port form', () => {
  const ports = [
    buildPort({ label: '1', vlan: '10', speed: '1000', isUplink: true }),
    buildPort({ label: '2', vlan: '20', speed: '1000' }),
  ];

  it.each([
    ['nothing', {}, {}],
    ['a mixed field', { vlan: '30' }, { vlan: '30' }],
    ['a shared field to blank', { speed: '' }, { speed: null }],
    ['a mixed flag', { isUplink: false }, { isUplink: false }],
  ])('changes only what was edited: %s', (_, edits, expectedChanges) => {
    const values = portFormSchema.parse({ ...getPortFormValues(ports), ...edits });

    expect(getPortChanges(ports, values)).toEqual(expectedChanges);
  });
});
