import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { formatCount } from '@/lib/format/numbers';
import { listScanMatches } from '@/lib/queries/scanMatches';
import { findUnambiguousMatch } from '@/lib/rules/scanning';
import type { ScanMatch } from '@/types/scanMatch';

import { useHaptics } from '../useHaptics';
import { useProject } from '../useProject';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

export interface LookupResult {
  code: string;
  matches: ScanMatch[];
}

interface CodeLookup {
  /** The last lookup, if it found no match or several. */
  unresolvedResult: LookupResult | null;
  /** Ignored until the previous lookup is reset, because the camera repeats a code in view. */
  lookUpCode: (code: string) => void;
  resetLookup: () => void;
}

export function useCodeLookup(onMatchFound: (match: ScanMatch) => void): CodeLookup {
  const { database } = useServices();
  const projectId = useProject().id;
  const playHaptics = useHaptics();
  const showError = useShowError();
  const isLockedRef = useRef(false);
  const { mutate, reset, data } = useMutation({
    mutationFn: async (code: string): Promise<LookupResult> => ({
      code,
      matches: await listScanMatches(database, projectId, code),
    }),
  });

  function resetLookup(): void {
    isLockedRef.current = false;
    reset();
  }

  function handleResult({ matches }: LookupResult): void {
    playHaptics(matches.length > 0 ? 'success' : 'error');
    const match = findUnambiguousMatch(matches);
    if (match) onMatchFound(match);
    else {
      AccessibilityInfo.announceForAccessibility(formatCount(matches.length, 'match', 'matches'));
    }
  }

  function handleError(error: unknown): void {
    resetLookup();
    showError(error);
  }

  function lookUpCode(scannedCode: string): void {
    const code = scannedCode.trim();
    if (isLockedRef.current || code === '') return;
    isLockedRef.current = true;
    Keyboard.dismiss();
    mutate(code, { onSuccess: handleResult, onError: handleError });
  }

  const isUnresolved = data !== undefined && !findUnambiguousMatch(data.matches);
  return { unresolvedResult: isUnresolved ? data : null, lookUpCode, resetLookup };
}
