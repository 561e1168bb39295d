export const BYTES_PER_MB = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_IMPORT_ROW_COUNT = 5_000;
export const MAX_IMPORT_BYTE_COUNT = 10 * BYTES_PER_MB;
export const MAX_PORTS_PER_DEVICE = 5_000;
export const MAX_U_POSITION = 60;
export const MAX_STACK_MEMBER_COUNT = 9;
export const MIN_VLAN_ID = 1;
export const MAX_VLAN_ID = 4094;
/** Fits every VLAN listed singly, with a comma and a space between them. */
export const MAX_VLAN_TEXT_LENGTH = 25_000;
export const MAX_PROJECT_FILE_BYTE_COUNT = 1024 * BYTES_PER_MB;
