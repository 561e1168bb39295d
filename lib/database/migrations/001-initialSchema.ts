export const INITIAL_SCHEMA = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  site TEXT,
  windowStart TEXT,
  windowEnd TEXT CHECK (windowEnd > windowStart),
  operatorName TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('planning', 'in_cutover', 'signed_off')),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL,
  cutoverStartedAt TEXT,
  signedBy TEXT,
  signedAt TEXT,
  overrideReason TEXT,
  auditHeadSeq INTEGER NOT NULL,
  auditHeadHash TEXT NOT NULL,
  CHECK (status <> 'in_cutover' OR cutoverStartedAt IS NOT NULL),
  CHECK ((status = 'signed_off') = (signedBy IS NOT NULL AND signedAt IS NOT NULL))
) STRICT;

CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('switch', 'patch_panel', 'endpoint')),
  role TEXT NOT NULL CHECK (role IN ('current', 'target', 'none')),
  name TEXT NOT NULL CHECK (name <> ''),
  nameKey TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  model TEXT,
  rack TEXT,
  uPosition INTEGER CHECK (uPosition BETWEEN 1 AND 60),
  uHeight INTEGER NOT NULL DEFAULT 1 CHECK (uHeight BETWEEN 1 AND 60),
  memberUPositions TEXT,
  portCount INTEGER NOT NULL CHECK (portCount BETWEEN 0 AND 5000),
  assetTag TEXT,
  UNIQUE (projectId, nameKey),
  CHECK (type = 'switch' OR role = 'none')
) STRICT;
CREATE UNIQUE INDEX devicesInOrder ON devices (projectId, role, sortKey, id);
CREATE INDEX devicesByGroup ON devices (projectId, type DESC, role = 'none', role, sortKey, id);

CREATE TABLE ports (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  deviceId TEXT NOT NULL REFERENCES devices ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (label <> ''),
  labelKey TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  "index" INTEGER NOT NULL,
  vlan TEXT,
  voiceVlan TEXT,
  allowedVlans TEXT,
  speed TEXT,
  description TEXT,
  isUplink INTEGER NOT NULL CHECK (isUplink IN (0, 1)),
  isPlaceholder INTEGER NOT NULL CHECK (isPlaceholder IN (0, 1)),
  isFaulty INTEGER NOT NULL CHECK (isFaulty IN (0, 1)),
  linkState TEXT CHECK (linkState IN ('up', 'down', 'disabled')),
  baselineVlan TEXT,
  baselineSpeed TEXT,
  macAddresses TEXT,
  UNIQUE (deviceId, labelKey)
) STRICT;
CREATE INDEX portsInOrder ON ports (deviceId, sortKey);
CREATE INDEX portsByProject ON ports (projectId);

CREATE TABLE mappings (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  sourcePortId TEXT NOT NULL UNIQUE REFERENCES ports ON DELETE CASCADE,
  destPortId TEXT UNIQUE REFERENCES ports,
  state TEXT NOT NULL
    CHECK (state IN ('unmapped', 'mapped', 'moved', 'verified', 'failed', 'rolled_back')),
  isExcluded INTEGER NOT NULL CHECK (isExcluded IN (0, 1)),
  excludedAt TEXT,
  movedAt TEXT,
  verifiedAt TEXT,
  note TEXT,
  verdict TEXT,
  verdictEvidence TEXT,
  verdictAt TEXT,
  CHECK (destPortId <> sourcePortId),
  CHECK ((state = 'unmapped') = (destPortId IS NULL)),
  CHECK (isExcluded = 0 OR state = 'unmapped')
) STRICT;
CREATE INDEX mappingsByState ON mappings (projectId, state, isExcluded, movedAt);

CREATE TABLE cableHops (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  mappingId TEXT NOT NULL REFERENCES mappings ON DELETE CASCADE,
  seq INTEGER NOT NULL CHECK (seq >= 1),
  portId TEXT REFERENCES ports ON DELETE SET NULL,
  cableLabel TEXT,
  UNIQUE (mappingId, seq)
) STRICT;
CREATE INDEX cableHopsByPort ON cableHops (portId);
CREATE INDEX cableHopsByProject ON cableHops (projectId);

CREATE TABLE checklistSteps (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  "order" INTEGER NOT NULL CHECK ("order" >= 1),
  title TEXT NOT NULL CHECK (title <> ''),
  notes TEXT,
  state TEXT NOT NULL CHECK (state IN ('pending', 'in_progress', 'done', 'skipped', 'failed')),
  reason TEXT,
  completedAt TEXT,
  CHECK (state <> 'skipped' OR reason IS NOT NULL)
) STRICT;
CREATE INDEX checklistStepsInOrder ON checklistSteps (projectId, "order");

CREATE TABLE stepMappings (
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  stepId TEXT NOT NULL REFERENCES checklistSteps ON DELETE CASCADE,
  mappingId TEXT NOT NULL REFERENCES mappings ON DELETE CASCADE,
  PRIMARY KEY (stepId, mappingId)
) STRICT;
CREATE INDEX stepMappingsByMapping ON stepMappings (mappingId);
CREATE INDEX stepMappingsByProject ON stepMappings (projectId);

CREATE TABLE issues (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (title <> ''),
  description TEXT,
  severity TEXT NOT NULL CHECK (severity IN ('low', 'medium', 'high', 'critical')),
  status TEXT NOT NULL CHECK (status IN ('open', 'resolved')),
  targetType TEXT NOT NULL CHECK (targetType IN ('mapping', 'device', 'step', 'none')),
  targetId TEXT,
  targetLabel TEXT,
  createdAt TEXT NOT NULL,
  resolvedAt TEXT,
  downgradedAt TEXT,
  CHECK (targetType <> 'none' OR targetId IS NULL),
  CHECK ((status = 'resolved') = (resolvedAt IS NOT NULL))
) STRICT;
CREATE INDEX issuesByStatus ON issues (projectId, status, severity);
CREATE INDEX issuesByTarget ON issues (targetId);

CREATE TABLE rollbacks (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  mappingId TEXT REFERENCES mappings ON DELETE SET NULL,
  mappingLabel TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('physical', 'correction')),
  reason TEXT NOT NULL CHECK (reason <> ''),
  fromState TEXT NOT NULL CHECK (fromState IN ('moved', 'verified', 'failed')),
  occupiedPortId TEXT REFERENCES ports ON DELETE SET NULL,
  operator TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX rollbacksInOrder ON rollbacks (projectId, at);
CREATE INDEX rollbacksByMapping ON rollbacks (mappingId);
CREATE INDEX rollbacksByPort ON rollbacks (occupiedPortId) WHERE occupiedPortId IS NOT NULL;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  ownerType TEXT NOT NULL CHECK (ownerType IN ('device', 'mapping', 'issue', 'step')),
  ownerId TEXT NOT NULL,
  filePath TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  takenAt TEXT NOT NULL
) STRICT;
CREATE INDEX photosByOwner ON photos (projectId, ownerId, takenAt);

-- The after column is last so that reading the others never walks its overflow pages.
CREATE TABLE auditEntries (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  seq INTEGER NOT NULL,
  at TEXT NOT NULL,
  operator TEXT NOT NULL,
  entity TEXT NOT NULL,
  entityId TEXT NOT NULL,
  action TEXT NOT NULL,
  hash TEXT NOT NULL,
  prevHash TEXT NOT NULL,
  before TEXT,
  after TEXT NOT NULL,
  UNIQUE (projectId, seq)
) STRICT;

CREATE TABLE preferences (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TRIGGER rejectAuditUpdate BEFORE UPDATE ON auditEntries
BEGIN
  SELECT RAISE(ABORT, 'auditEntries is append-only');
END;

-- A cascade from projects runs after the project row is gone.
CREATE TRIGGER rejectAuditDelete BEFORE DELETE ON auditEntries
WHEN EXISTS (SELECT 1 FROM projects WHERE id = OLD.projectId)
BEGIN
  SELECT RAISE(ABORT, 'auditEntries is append-only');
END;

-- issues.targetId and photos.ownerId refer to several tables, which a foreign key cannot express.
${['devices', 'mappings', 'checklistSteps']
  .map(
    (table) => `
CREATE TRIGGER ${table}DetachReferences AFTER DELETE ON ${table}
BEGIN
  UPDATE issues SET targetId = NULL WHERE targetId = OLD.id;
  DELETE FROM photos WHERE projectId = OLD.projectId AND ownerId = OLD.id;
END;`,
  )
  .join('')}
`;
