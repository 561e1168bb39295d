/** A plan in progress, with findings that the planner has yet to review. */

import { createDevice } from '@/lib/commands/devices';
import { importText } from '@/lib/commands/importPorts';
import { addDays, addHours, setHours, startOfDay, subDays } from 'date-fns';

import { createSampleProject, type SampleStore } from './sampleContext';

const CUT_SHEET = `Device,Port,VLAN,Speed,Description,Destination device,Destination port,Destination VLAN,Destination speed
wh-tor-old,Gi0/1,20,1G,WMS server NIC 1,wh-tor-1,ge-0/0/0,20,1G
wh-tor-old,Gi0/2,20,1G,WMS server NIC 2,wh-tor-1,ge-0/0/1,20,1G
wh-tor-old,Gi0/3,99,100M,WMS server console,wh-tor-1,ge-0/0/2,99,auto
wh-tor-old,Gi0/4,30,1G,Backup appliance,wh-tor-1,ge-0/0/3,30,1G
wh-tor-old,Gi0/5,40,100M,Conveyor PLC,wh-tor-1,ge-0/0/4,40,1G
wh-tor-old,Gi0/6,40,100M,Sorter PLC,wh-tor-1,ge-0/0/5,40,100M
wh-tor-old,Gi0/7,50,1G,Dock 1 label printer,wh-tor-1,ge-0/0/6,50,1G
wh-tor-old,Gi0/8,50,1G,Dock 2 label printer,wh-tor-1,ge-0/0/7,55,1G
wh-tor-old,Gi0/9,trunk,1G,Aisle A access point,wh-tor-1,ge-0/0/8,trunk,1G
wh-tor-old,Gi0/10,trunk,1G,Aisle B access point,wh-tor-1,ge-0/0/9,trunk,1G
wh-tor-old,Gi0/11,trunk,1G,Yard access point,wh-tor-1,ge-0/0/10,trunk,1G
wh-tor-old,Gi0/12,60,1G,Video recorder,wh-tor-1,ge-0/0/11,,
wh-tor-old,Gi0/13,99,100M,UPS management,,,,
wh-tor-old,Gi0/14,99,100M,Retired PDU,not moving,,,
wh-tor-old,Gi0/24,trunk,1G,Uplink to depot core,wh-tor-1,ge-0/0/47,trunk,1G`;

export async function createWarehouse(store: SampleStore): Promise<void> {
  const now = store.clock.getNow();
  const windowStart = setHours(startOfDay(addDays(now, 14)), 20);
  const context = await createSampleProject(store, subDays(now, 1), {
    name: 'Warehouse top of rack',
    site: 'North depot',
    windowStart: windowStart.toISOString(),
    windowEnd: addHours(windowStart, 4).toISOString(),
    operatorName: 'Planning desk',
  });
  await createDevice(context, {
    type: 'switch',
    role: 'current',
    name: 'wh-tor-old',
    model: 'WS-C3560G-24TS',
    portSource: 'pattern',
    portPattern: 'Gi0/[1-24]',
    rack: 'Rack 1',
    uPosition: 42,
  });
  await createDevice(context, {
    type: 'switch',
    role: 'target',
    name: 'wh-tor-1',
    portSource: 'model',
    model: 'EX3400-48P',
    rack: 'Rack 1',
    uPosition: 42,
  });
  await importText(context, { name: 'cut-sheet.csv', text: CUT_SHEET });
}
