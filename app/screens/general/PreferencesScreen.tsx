import type { ReactElement } from 'react';

import { AboutCard } from '@/components/preferences/AboutCard';
import { ChoicePreferenceRow, TogglePreferenceRow } from '@/components/preferences/PreferenceRows';
import { PAPER_SIZE_OPTIONS } from '@/components/reports/PaperSizeField';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import type { ChoiceOption } from '@/components/ui/forms/ChoiceField';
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
  const paperSize = usePreference('paperSize');

  return (
    <Screen title="Preferences" summary="For every project on this device" leading={<BackButton />}>
      <ScrollBody isNarrow>
        <Card title="Look and feel">
          <ChoicePreferenceRow
            label="Theme"
            description="System follows the device’s setting"
            icon="theme-light-dark"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => savePreferences({ theme: value })}
          />
          <TogglePreferenceRow
            label="Haptics"
            description="Vibrate when a cable is marked or a label is scanned"
            icon="vibrate"
            value={isHapticsEnabled}
            onChange={(value) => savePreferences({ isHapticsEnabled: value })}
          />
        </Card>
        <Card title="Printing">
          <ChoicePreferenceRow
            label="Paper size"
            description="For reports, cut sheets and labels"
            icon="printer-outline"
            options={PAPER_SIZE_OPTIONS}
            value={paperSize}
            onChange={(value) => savePreferences({ paperSize: value })}
          />
        </Card>
        <AboutCard />
      </ScrollBody>
    </Screen>
  );
}
