import fc from 'fast-check';

import { autoMapInputSchema } from '@/lib/rules/autoMap/autoMapOptions';
import { planAutoMap } from '@/lib/rules/autoMap/planAutoMap';
import { normalizePortLabel } from '@/lib/rules/portLabels';

/** `port` is a label or a port's fields. */
function createPort(port, defaults) {
  const fields = typeof port === 'string' ? { label: port } : port;
  return { labelKey: normalizePortLabel(fields.label), isUplink: false, ...defaults, ...fields };
}

function createPlan(sources, targets, input = {}) {
  const sourcePorts = sources.map((port, index) =>
    createPort(port, {
      mappingId: `source-${index}`,
      deviceName: 'old-1',
      state: 'unmapped',
      isExcluded: false,
      isInUse: false,
    }),
  );
  const targetPorts = targets.map((port, index) =>
    createPort(port, { id: `target-${index}`, isFaulty: false, mappedFrom: null }),
  );
  const options = autoMapInputSchema.parse({
    sources: { scope: 'all', deviceId: 'old-1' },
    targetDeviceId: 'new-1',
    ...input,
  });
  return planAutoMap({ sourcePorts, targetPorts, targetDeviceName: 'new-1' }, options);
}

function listPairs({ assignments }) {
  return assignments.map(({ source, target }) => [source.label, target.label]);
}

function createUplinks(...labels) {
  return labels.map((label) => ({ label, isUplink: true }));
}

describe('same position', () => {
  it.each([
    ['Cisco', ['Te1/0/1', 'Te2/0/1', 'Te2/0/2'], 'Te2/0/1'],
    ['Juniper', ['ge-0/0/0', 'ge-1/0/0', 'ge-1/0/1', 'ge-2/0/1'], 'ge-1/0/0'],
    ['Aruba', ['1/1/1', '2/1/1', '2/1/2'], '2/1/1'],
  ])('maps Gi2/0/1 to the same socket of a %s stack', (_vendor, targets, expectedLabel) => {
    expect(listPairs(createPlan(['Gi2/0/1'], targets))).toEqual([['Gi2/0/1', expectedLabel]]);
  });

  it('maps a standalone switch onto the chosen member', () => {
    const plan = createPlan(['Fa0/2'], ['Gi1/0/2', 'Gi2/0/1', 'Gi2/0/2'], {
      startPortId: 'target-1',
    });

    expect(listPairs(plan)).toEqual([['Fa0/2', 'Gi2/0/2']]);
  });

  it('keeps the slot of a chassis whose ports are only partly recorded', () => {
    expect(listPairs(createPlan(['A1', 'B1'], ['A1', 'A2', 'B1']))).toEqual([
      ['A1', 'A1'],
      ['B1', 'B1'],
    ]);
  });

  it.each([
    [{ mappedFrom: 'old-2 port 7' }, 'Port 1 is already mapped from old-2 port 7'],
    [{ isFaulty: true }, 'Port 1 is marked faulty'],
  ])('reports a conflict for a counterpart with %j', (fields, message) => {
    expect(createPlan(['1'], [{ label: '1', ...fields }])).toMatchObject({
      assignments: [],
      problems: [{ kind: 'conflict', message }],
    });
  });

  it('reports a shortfall rather than using an uplink for an access port', () => {
    const plan = createPlan(['Gi1/0/2'], ['Gi1/0/1', ...createUplinks('Te1/1/1')]);

    expect(plan).toMatchObject({ assignments: [], problems: [{ kind: 'shortfall' }] });
  });

  it('does not map access port 25 to the uplink of a 24-port switch with that label', () => {
    const plan = createPlan(['Gi1/0/25'], ['Gi1/0/24', ...createUplinks('Gi1/0/25')]);

    expect(plan).toMatchObject({ assignments: [], problems: [{ kind: 'shortfall' }] });
  });

  it.each(['Gi1/0/49', 'Te1/1/1'])('maps the unmarked uplink %s to the same label', (label) => {
    const plan = createPlan([label], ['Gi1/0/48', ...createUplinks(label)]);

    expect(listPairs(plan)).toEqual([[label, label]]);
  });
});

describe('consecutive', () => {
  it('fills the free ports from the chosen one', () => {
    const targets = [
      '1',
      '2',
      { label: '3', mappedFrom: 'old-2 1' },
      { label: '4', isFaulty: true },
      '5',
    ];

    const plan = createPlan(['7', '20'], targets, {
      method: 'consecutive',
      startPortId: 'target-1',
    });

    expect(listPairs(plan)).toEqual([
      ['7', '2'],
      ['20', '5'],
    ]);
  });

  it('reports a shortfall when the free ports run out', () => {
    const plan = createPlan(['1', '2'], ['1'], { method: 'consecutive' });

    expect(plan.problems).toMatchObject([{ source: { label: '2' }, kind: 'shortfall' }]);
  });
});

it.each(['same_position', 'consecutive'])('pairs uplinks in order per member with %s', (method) => {
  const sources = createUplinks('Gi1/0/50', 'Gi1/0/52', 'Gi2/0/49');
  const targets = createUplinks('Te1/1/1', 'Te1/1/2', 'Te1/1/3', 'Te2/1/1');

  expect(listPairs(createPlan(sources, targets, { method }))).toEqual([
    ['Gi1/0/50', 'Te1/1/1'],
    ['Gi1/0/52', 'Te1/1/2'],
    ['Gi2/0/49', 'Te2/1/1'],
  ]);
});

it.each([
  [{ scope: 'in_use', deviceId: 'old-1' }, ['1']],
  [{ scope: 'all', deviceId: 'old-1' }, ['1', '2']],
  [{ scope: 'selection', mappingIds: ['source-2', 'source-3'] }, ['3']],
])('maps only the unmapped ports in the scope %j', (sources, expectedLabels) => {
  const sourcePorts = [
    { label: '1', isInUse: true },
    '2',
    { label: '3', isExcluded: true },
    { label: '4', isInUse: true, state: 'mapped' },
  ];

  const plan = createPlan(sourcePorts, ['1', '2', '3', '4'], { sources });

  expect(plan.assignments.map(({ source }) => source.label)).toEqual(expectedLabels);
});

it('never uses a destination twice', () => {
  const label = fc
    .tuple(
      fc.constantFrom('Gi', 'Te', 'ge-', ''),
      fc.constantFrom('1/0/', '2/0/', '1/1/', '0/', ''),
      fc.nat(6),
    )
    .map((parts) => parts.join(''));
  const sources = fc.uniqueArray(
    fc.record({ label, isUplink: fc.boolean(), deviceName: fc.constantFrom('old-1', 'old-2') }),
    {
      selector: (port) => `${port.deviceName} ${port.label}`,
      size: 'medium',
    },
  );
  const targets = fc.uniqueArray(
    fc.record({
      label,
      isUplink: fc.boolean(),
      mappedFrom: fc.constantFrom(null, null, 'old-3 1'),
    }),
    {
      selector: (port) => port.label,
      size: 'medium',
    },
  );
  const input = fc.record({
    method: fc.constantFrom('same_position', 'consecutive'),
    startPortId: fc.constantFrom(null, 'target-0', 'target-5'),
  });

  fc.assert(
    fc.property(sources, targets, input, (sourcePorts, targetPorts, options) => {
      const { assignments } = createPlan(sourcePorts, targetPorts, options);
      const usedLabels = [
        ...targetPorts.filter((port) => port.mappedFrom),
        ...assignments.map(({ target }) => target),
      ].map((port) => port.label);

      expect(new Set(usedLabels).size).toBe(usedLabels.length);
    }),
    { seed: 20270116, numRuns: 300 },
  );
});
