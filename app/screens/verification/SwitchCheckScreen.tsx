import { useState, type ReactElement } from 'react';

import { SwitchOutputStep } from '@/components/verification/SwitchOutputStep';
import { VerdictsStep } from '@/components/verification/VerdictsStep';
import type { SwitchCheck } from '@/types/verification';

export function SwitchCheckScreen(): ReactElement {
  const [check, setCheck] = useState<SwitchCheck | null>(null);
  if (!check) return <SwitchOutputStep onCheck={setCheck} />;
  return <VerdictsStep check={check} onCheckAgain={() => setCheck(null)} />;
}
