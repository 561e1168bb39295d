import { addStandardSteps, copySteps, generateSteps } from '@/lib/commands/addSteps';
import { setCableLabel } from '@/lib/commands/cablePaths';
import { changeDestination } from '@/lib/commands/changeDestination';
import {
  markMappingsMoved,
  retestMappings,
  retryMappings,
  rollBackMappings,
  undoMappings,
  verifyMappings,
} from '@/lib/commands/cutover';
import { deleteDevice } from '@/lib/commands/deleteDevice';
import { createDevice, updateDevice } from '@/lib/commands/devices';
import { createIssue, setIssueStatus, updateIssue } from '@/lib/commands/issues';
import { applyAutoMap } from '@/lib/commands/mappings/applyAutoMap';
import { setMappingsExcluded, unmapMappings } from '@/lib/commands/mappings/bulkEdits';
import { connectRange } from '@/lib/commands/mappings/connectRange';
import { saveMapping } from '@/lib/commands/mappings/saveMapping';
import { addPhoto, deletePhoto } from '@/lib/commands/photos';
import { removePorts, updatePorts } from '@/lib/commands/ports';
import { setProjectArchived, startCutover, updateProject } from '@/lib/commands/projects';
import { reopenProject, signOffProject } from '@/lib/commands/signOff';
import {
  createStep,
  deleteAllSteps,
  deleteStep,
  moveStep,
  setStepMappings,
  updateStep,
} from '@/lib/commands/steps';
import { transitionStep } from '@/lib/commands/transitionSteps';
import { undoRollback } from '@/lib/commands/undoRollback';
import { applyVerdicts, passUndecidedMappings } from '@/lib/commands/verdicts';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import { importLines } from '@/test/factories/imports';

import {
  PHOTO_URI,
  pickAutoMapOptions,
  pickCsvLines,
  pickDeviceFields,
  pickIssueFields,
  pickMappingEdit,
  pickPhotoOwner,
  pickPortLabel,
  pickPortLayout,
  pickSwitchLog,
  pickText,
  pickVerdicts,
} from './commandInputs';

function pickSelection(picker, state) {
  return { mappings: picker.pickRows('mappings', { state }) };
}

/** Every command on a project, as `(context, picker)` with a picker from `createInputPicker`. */
export const PROJECT_COMMANDS = {
  updateProject: (context, picker) =>
    updateProject(context, { name: pickText(picker), operatorName: pickText(picker) }),
  startCutover: (context) => startCutover(context),
  archiveProject: (context) => setProjectArchived(context, true),
  restoreProject: (context) => setProjectArchived(context, false),
  signOffProject: (context, picker) =>
    signOffProject(context, { signedBy: pickText(picker), overrideReason: pickText(picker) }),
  reopenProject: (context, picker) => reopenProject(context, { reason: pickText(picker) }),

  createDevice: (context, picker) =>
    createDevice(context, { ...pickDeviceFields(picker), ...pickPortLayout(picker) }),
  updateDevice(context, picker) {
    const { id, name, type, role } = picker.pickRow('devices');
    const fields = picker.pickValue({ name, type, role }, pickDeviceFields(picker));
    return updateDevice(context, { deviceId: id, ...fields, ...pickPortLayout(picker) });
  },
  deleteDevice: (context, { pickId }) =>
    deleteDevice(context, pickId('devices', { name: ['old-2', 'new-2', 'new-3', 'PP-1'] })),
  updatePorts(context, picker) {
    const { id, deviceId } = picker.pickRow('ports');
    const changes = picker.pickValue(
      { vlan: '130', description: pickText(picker) },
      { label: pickPortLabel(picker) },
      { isUplink: true },
      { isFaulty: true },
    );
    return updatePorts(context, { deviceId, portIds: [id], changes });
  },
  removePorts(context, { pickId, pickIds }) {
    const deviceId = pickId('devices', { name: ['old-2', 'new-2'] });
    return removePorts(context, { deviceId, portIds: pickIds('ports', { deviceId }) });
  },

  importCsv: (context, picker) =>
    importLines(context, pickCsvLines(picker), { overwritesValues: picker.pickValue(true, false) }),
  importBaseline: (context, picker) =>
    importLines(context, pickSwitchLog(picker, picker.pickValue('old-1', 'old-2', 'new-1'))),
  saveMapping: (context, picker) => saveMapping(context, pickMappingEdit(picker)),
  applyAutoMap: (context, picker) => applyAutoMap(context, pickAutoMapOptions(picker)),
  unmapMappings: (context, { pickIds }) =>
    unmapMappings(context, pickIds('mappings', { state: ['mapped', 'rolled_back'] })),
  setMappingsExcluded: (context, { pickIds, pickValue }) =>
    setMappingsExcluded(context, {
      mappingIds: pickIds('mappings', { state: 'unmapped' }),
      isExcluded: pickValue(true, false),
    }),
  setCableLabel: (context, picker) =>
    setCableLabel(context, { mappingId: picker.pickId('mappings'), cableLabel: pickText(picker) }),
  connectRange: (context, { pickId, pickValue }) =>
    connectRange(context, {
      firstPanelPortId: pickId('ports', { type: 'patch_panel' }),
      firstSourcePortId: pickId('ports', { role: 'current' }),
      portCount: pickValue(1, 3),
      firstCableLabel: pickValue('P-09', ''),
    }),

  createStep: (context, picker) =>
    createStep(context, {
      title: pickText(picker),
      mappingIds: picker.pickIds('mappings', { state: 'mapped' }),
    }),
  updateStep: (context, picker) =>
    updateStep(context, { stepId: picker.pickId('checklistSteps'), title: pickText(picker) }),
  setStepMappings: (context, { pickId, pickIds }) =>
    setStepMappings(context, { stepId: pickId('checklistSteps'), mappingIds: pickIds('mappings') }),
  moveStep: (context, { pickId, pickValue }) =>
    moveStep(context, { stepId: pickId('checklistSteps'), order: pickValue(2, 1, 3, 5, 0) }),
  deleteStep: (context, { pickId }) => deleteStep(context, pickId('checklistSteps')),
  deleteAllSteps: (context) => deleteAllSteps(context),
  generateSteps: (context, { pickValue }) =>
    generateSteps(context, { grouping: pickValue('block', 'panel', 'switch', 'mapping') }),
  addStandardSteps: (context) => addStandardSteps(context),
  copySteps: (context, { pickId }) => copySteps(context, pickId('projects')),
  transitionStep: (context, picker) =>
    transitionStep(context, {
      step: picker.pickRow('checklistSteps'),
      action: picker.pickValue('skip', 'start', 'complete', 'fail'),
      reason: pickText(picker),
    }),

  markMappingsMoved: (context, picker) =>
    markMappingsMoved(context, pickSelection(picker, 'mapped')),
  verifyMappings: (context, picker) =>
    verifyMappings(context, {
      ...pickSelection(picker, 'moved'),
      isPassed: picker.pickValue(true, false),
    }),
  rollBackMappings: (context, picker) =>
    rollBackMappings(context, {
      ...pickSelection(picker, STATES_AT_DESTINATION),
      reason: pickText(picker),
    }),
  rollBackReassignedCable(context, picker) {
    const { mappingId } = picker.pickRow('rollbacks', { kind: 'correction' });
    const mappings = [{ id: mappingId, state: 'mapped' }];
    return rollBackMappings(context, { mappings, reason: pickText(picker) });
  },
  undoRollback: (context, { pickId, pickValue }) =>
    undoRollback(context, {
      mappingId: pickId('mappings', { state: 'rolled_back' }),
      previousState: pickValue('moved', 'verified', 'mapped'),
    }),
  retryMappings: (context, picker) => retryMappings(context, pickSelection(picker, 'rolled_back')),
  retestMappings: (context, picker) => retestMappings(context, pickSelection(picker, 'failed')),
  undoMappings: (context, picker) =>
    undoMappings(context, pickSelection(picker, STATES_AT_DESTINATION)),
  changeDestination: (context, { pickId, pickRow, pickValue }) =>
    changeDestination(context, {
      mapping: pickRow('mappings'),
      destPortId: pickId('ports', { name: pickValue('new-2', 'new-1') }),
      isPreviousPortFaulty: pickValue(true, false),
    }),
  applyVerdicts: async (context, picker) =>
    applyVerdicts(context, await pickVerdicts(context, picker)),
  passUndecidedMappings: async (context, picker) =>
    passUndecidedMappings(context, await pickVerdicts(context, picker)),

  createIssue: (context, picker) => createIssue(context, pickIssueFields(picker)),
  updateIssue: (context, picker) =>
    updateIssue(context, { issueId: picker.pickId('issues'), ...pickIssueFields(picker) }),
  setIssueStatus: (context, { pickId, pickValue }) =>
    setIssueStatus(context, { issueId: pickId('issues'), status: pickValue('resolved', 'open') }),
  addPhoto: (context, picker) =>
    addPhoto(context, { owner: pickPhotoOwner(picker), uri: PHOTO_URI }),
  deletePhoto: (context, { pickId }) => deletePhoto(context, pickId('photos')),
};
