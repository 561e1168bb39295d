/** Column headers without case, accents, spaces or punctuation. Each list is in order of preference. */

import type { CsvField } from '@/types/portImport';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Joins each qualifier with each noun in both orders: `oldport` and `portold`. */
function qualifyNouns(qualifiers: readonly string[], nouns: readonly string[]): string[] {
  return qualifiers.flatMap((qualifier) =>
    nouns.flatMap((noun) => [qualifier + noun, noun + qualifier]),
  );
}

const SOURCE = splitWords(`old current source src existing legacy original before alt from local
  start sidea aside aend enda a`);
const DESTINATION = splitWords(`new target destination dest dst replacement future proposed planned
  after neu neuer to`);
/** The other end of the cable, which is never the destination. */
const FAR_END = splitWords(`end sideb bside bend endb zside zend remote neighbor neighbour peer
  farend connected b z`);

const SWITCH = splitWords('switch switchname switchhostname sw swname');
const HOST = splitWords('hostname device devicename devicehostname sysname nodename node host');
const DEVICE = [...SWITCH, ...HOST];
const SWITCH_PORT = splitWords('switchport switchinterface swport');
const PLAIN_PORT = splitWords(`interface port interfacename ifname iface intf intrfce int portnumber
  portno portnum portnr interfaces termination portid interfaceid`);
const PORT = [...SWITCH_PORT, ...PLAIN_PORT];
const MEMBER = splitWords('member stackmember stackunit slot module blade linecard');
const VLAN = splitWords(`vlan vlanid accessvlan accessvlanid acvlan datavlan untaggedvlan portvlan
  vlannumber vlanno vlannum vlantag vid pvid vlans`);
const SPEED = splitWords(`speed portspeed linkspeed interfacespeed operspeed ifhighspeed ifspeed
  speedmbps speedkbps speedbps speedgbps speedduplex bandwidth`);

/** Headers that say whose port it is, so they outrank a column of interface names. */
export const SOURCE_PORT_HEADERS: readonly string[] = [
  ...qualifyNouns(SOURCE, PORT),
  'sideaname',
  ...SWITCH_PORT,
];

/** Headers that can only name a switch, unlike "Device". */
export const SOURCE_SWITCH_HEADERS: readonly string[] = [
  ...qualifyNouns(SOURCE, SWITCH),
  ...SWITCH,
  ...splitWords('connectedswitch accessswitch'),
];

/** Headers that identify a switch by something other than its name. */
export const SWITCH_ID_HEADERS: readonly string[] = splitWords('switchid switchip switchserial');

/** Headers without a qualifier, whose meaning depends on the other columns. */
export const PLAIN_HEADERS = {
  switch: SWITCH,
  host: HOST,
  port: PLAIN_PORT,
  setting: [...VLAN, ...SPEED],
} as const;

/** Headers that name a field whatever the column holds. */
export const HEADER_ALIASES: Record<CsvField, readonly string[]> = {
  deviceAndPort: ['deviceandport'],
  destinationDeviceAndPort: ['destinationdeviceandport'],
  member: ['memberorslot'],
  destinationMember: ['destinationmemberorslot'],
  device: [...qualifyNouns(SOURCE, DEVICE), ...DEVICE],
  port: [...SOURCE_PORT_HEADERS, ...PORT],
  vlan: [...qualifyNouns(SOURCE, VLAN), ...VLAN],
  voiceVlan: splitWords('voicevlan voicevlanid voipvlan phonevlan vlanvoice'),
  allowedVlans: splitWords(`allowedvlans allowedvlan vlansallowed taggedvlans taggedvlan trunkvlans
    trunkvlan trunkallowedvlans trunkallowedvlan trunkingvlans trtag`),
  mode: ['portmode'],
  speed: [
    ...qualifyNouns(SOURCE, SPEED),
    ...SPEED,
    ...splitWords('geschwindigkeit vitesse velocidad velocidade'),
  ],
  description: [
    ...splitWords(`description portdescription interfacedescription desc descr portdesc intdesc
      ifalias interfacealias alias beschreibung descripcion descricao descrizione`),
    ...qualifyNouns(SOURCE, ['description']),
  ],
  linkState: splitWords('linkstate linkstatus'),
  destinationDevice: qualifyNouns(DESTINATION, DEVICE),
  destinationPort: qualifyNouns(DESTINATION, PORT),
  destinationVlan: qualifyNouns(DESTINATION, VLAN),
  destinationSpeed: qualifyNouns(DESTINATION, SPEED),
  patchPanel: splitWords(
    'patchpanel panel patchpanelname patchpanelid panelname panelid pp patchfeld',
  ),
  panelPort: splitWords('panelport patchpanelport ppport patchport panelposition patchfeldport'),
  endpoint: [
    ...splitWords('endpoint endpointname endpointdevice'),
    ...qualifyNouns(FAR_END, DEVICE),
    ...splitWords('connectedto connectsto attacheddevice farend neighbor neighborname'),
    ...splitWords('server servername'),
  ],
  endpointPort: [
    ...splitWords('endpointport sidebname deviceport serverport servernic hostport nic'),
    ...qualifyNouns(FAR_END, PORT),
  ],
  endpointType: splitWords('sidebtype terminationbtype'),
  tag: splitWords('tag cablelabel cableid cabletag cablenumber cableno assettag'),
};

/** Headers that name a field only when the column's values fit it. They rank below the above. */
export const AMBIGUOUS_HEADER_ALIASES: Partial<Record<CsvField, readonly string[]>> = {
  deviceAndPort: ['deviceport', ...SOURCE_PORT_HEADERS, ...SOURCE],
  destinationDeviceAndPort: [...qualifyNouns(DESTINATION, PORT), ...DESTINATION],
  member: [...qualifyNouns(SOURCE, MEMBER), ...MEMBER],
  destinationMember: qualifyNouns(DESTINATION, MEMBER),
  device: splitWords(`connectedswitch accessswitch switchid stack deviceid switchip deviceip serial
    switchserial serialnumber equipment mgmtip gerat equipo dispositivo`),
  port: [
    ...splitWords('portidx portindex ports name portname ifdescr caption number'),
    ...splitWords('schnittstelle anschluss puerto porta interfaz'),
    ...SOURCE,
  ],
  vlan: splitWords('untagged nativevlan nativevlannetwork vlanmembers vlanname'),
  voiceVlan: ['voice'],
  allowedVlans: splitWords('tagged allowed'),
  mode: splitWords('mode vlanmode switchportmode 8021qmode porttype linktype type'),
  speed: splitWords('type interfacetype porttype link'),
  description: splitWords(`name portname title label comment comments purpose usage notes note
    remarks`),
  linkState: splitWords(`operstatus ifoperstatus operationalstatus operstate oper statecurrent
    currentstate currentstatus portstatus interfacestatus link status state`),
  destinationPort: DESTINATION,
  endpoint: HOST,
  tag: splitWords('dropid drop jack jackid walljack wallport outlet outletid cable'),
};

/** For a header that is in neither list: it names the field if it has the keyword and its values fit. */
export const HEADER_KEYWORDS: Partial<Record<CsvField, RegExp>> = {
  device: /switch(?:name)?$|hostname$/,
  destinationPort: /^(?:new|target|dest).*(?:port|interface)/,
  vlan: /vlan/,
  voiceVlan: /(?:voice|voip).*vlan|vlan.*(?:voice|voip)/,
  allowedVlans: /trunk.*allow|allow|(?:trunk|^tagged)vlan/,
  destinationVlan: /^(?:new|target|dest).*vlan/,
  mode: /mode/,
  linkState: /status|state/,
  speed: /speed/,
  description: /desc/,
};

/** A header with one of these beside the keyword describes something other than the source port. */
export const OTHER_MEANING_KEYWORDS =
  /new|target|dest|remote|neighbo|peer|uplink|mgmt|management|admin|voice|voip|native|count|total|max|last/;
