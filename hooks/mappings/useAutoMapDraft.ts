import { useState } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import {
  getAutoMapSetup,
  type AutoMapRequest,
  type AutoMapSetup,
  type MissingSwitch,
} from '@/lib/queries/autoMap';
import type { AutoMapOptions, AutoMapSources } from '@/lib/rules/autoMap/autoMapOptions';
import {
  canApplyAutoMap,
  planAutoMap,
  suggestScope,
  type AutoMapPlan,
} from '@/lib/rules/autoMap/planAutoMap';

import { useProjectQuery } from '../useProjectQuery';

type SwitchChoices = Omit<AutoMapRequest, 'mappingIds'>;

interface OptionChoices extends Omit<AutoMapOptions, 'sources' | 'targetDeviceId'> {
  /** Null until the user overrides the suggested scope. */
  scope: 'in_use' | 'all' | null;
}

export interface AutoMapDraft {
  setup: AutoMapSetup;
  options: AutoMapOptions;
  plan: AutoMapPlan;
  canApply: boolean;
  changeSwitches: (changes: SwitchChoices) => void;
  changeOptions: (changes: Partial<OptionChoices>) => void;
}

const INITIAL_CHOICES: OptionChoices = {
  scope: null,
  method: 'same_position',
  startPortId: null,
  excludesRemaining: false,
  allowsPartial: false,
};

/** Holds the Auto-map options and the plan that they give. `mappingIds` limits it to a selection. */
export function useAutoMapDraft(
  mappingIds: string[] | undefined,
): QueryState<AutoMapDraft | MissingSwitch> {
  const [switchChoices, setSwitchChoices] = useState<SwitchChoices>({});
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const request = { ...switchChoices, mappingIds };
  const {
    data: setup,
    error,
    refetch,
    isPlaceholderData,
  } = useProjectQuery(
    ['autoMapSetup', request],
    (database, projectId) => getAutoMapSetup(database, projectId, request),
    { keepsPreviousData: true },
  );
  if (!setup || 'missingRole' in setup) return { data: setup, error, refetch };

  const { scope, ...otherChoices } = choices;
  const sources: AutoMapSources = mappingIds
    ? { scope: 'selection', mappingIds }
    : { scope: scope ?? suggestScope(setup.sourcePorts), deviceId: setup.sourceDeviceId };
  const options = { ...otherChoices, sources, targetDeviceId: setup.targetDeviceId };
  const plan = planAutoMap(setup, options);
  const draft: AutoMapDraft = {
    setup,
    options,
    plan,
    canApply: !isPlaceholderData && canApplyAutoMap(plan, options),
    changeOptions: (changes) => setChoices({ ...choices, ...changes }),
    changeSwitches(changes) {
      setSwitchChoices({ ...switchChoices, ...changes });
      setChoices({ ...choices, startPortId: null, allowsPartial: false });
    },
  };
  return { data: draft, error, refetch };
}
