import type { ReactElement } from 'react';

import { AboutCard } from '@/components/preferences/AboutCard';
import { PaperSizeField } from '@/components/reports/PaperSizeField';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { ChoiceField, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { usePreference, useSavePreferences } from '@/hooks/usePreferences';
import type { Preferences } from '@/lib/rules/preferences';

const THEME_OPTIONS: ChoiceOption<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesScreen(): ReactElement {
  const savePreferences = useSavePreferences();
  const theme = usePreference('theme');
  const isHapticsEnabled = usePreference('isHapticsEnabled');

  return (
    <Screen title="Preferences" summary="For every project on this device" leading={<BackButton />}>
      <ScrollBody isNarrow>
        <Card title="Display and paper" layout="padded">
          <ChoiceField
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => savePreferences({ theme: value })}
          />
          <PaperSizeField />
        </Card>
        <Card title="At the rack">
          <CheckRow
            label="Haptics"
            description="Vibrate when a cable is marked or a label is scanned"
            isChecked={isHapticsEnabled}
            onPress={() => savePreferences({ isHapticsEnabled: !isHapticsEnabled })}
          />
        </Card>
        <AboutCard />
      </ScrollBody>
    </Screen>
  );
}
