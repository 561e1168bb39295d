import type { ReactElement } from 'react';

import { AppLogo } from '@/components/ui/AppLogo';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';

export function AboutCard(): ReactElement {
  const { system } = useServices();
  return (
    <Card title="About">
      <ListRow
        title="Patchover"
        subtitle={`Version ${system.appVersion}`}
        leading={<AppLogo size={36} />}
      />
      <ListRow
        isMultiline
        title="Your data stays on this device"
        subtitle="Patchover has no account, makes no network connection and collects nothing. Data leaves only in the files that you choose to share."
        leading={<IconTile icon="shield-lock-outline" />}
      />
      <ListRow
        isMultiline
        title="The project file is your backup"
        subtitle="Projects are left out of cloud backups and device transfers, and are deleted with the app. Save a project file from the Projects list after each job."
        leading={<IconTile icon="content-save-outline" />}
      />
    </Card>
  );
}
