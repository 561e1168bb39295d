import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { useShowToast } from '@/components/ui/toastStore';
import { SWITCH_PLATFORMS } from '@/constants/switchCommands';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';

/** The commands whose output the app reads, by platform. */
export function SwitchCommandsCard(): ReactElement {
  const { system } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const [platform, setPlatform] = useState(SWITCH_PLATFORMS[0]);

  function copyCommands(): void {
    // The final line break makes a terminal run the last command too.
    system
      .writeClipboard(`${platform.commands.join('\n')}\n`)
      .then(() => showToast({ message: `${platform.name} commands copied` }), showError);
  }

  return (
    <Card title="Commands to run on the switch" layout="padded">
      <Row isWrapping role="radiogroup" aria-label="Switch platform">
        {SWITCH_PLATFORMS.map((option) => (
          <Chip
            key={option.name}
            label={option.name}
            isSelected={option === platform}
            onPress={() => setPlatform(option)}
          />
        ))}
      </Row>
      <InversePanel>
        <Column gap="xs">
          {platform.commands.map((command) => (
            <AppText key={command} isMonospace selectable>
              {command}
            </AppText>
          ))}
        </Column>
      </InversePanel>
      <Button label="Copy commands" icon="content-copy" onPress={copyCommands} />
    </Card>
  );
}
