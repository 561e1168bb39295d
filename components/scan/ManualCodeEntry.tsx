import { useState, type ReactElement } from 'react';

import { NarrowBarContent } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';

export function ManualCodeEntry({ onSubmit }: { onSubmit: (code: string) => void }): ReactElement {
  const [code, setCode] = useState('');
  return (
    <NarrowBarContent>
      <TextField
        label="Type the code"
        kind="identifier"
        placeholder="Tag, cable or port"
        value={code}
        onChangeText={setCode}
        onSubmit={() => onSubmit(code)}
        trailing={
          <Button
            variant="text"
            label="Find"
            icon="magnify"
            isDisabled={code.trim() === ''}
            onPress={() => onSubmit(code)}
          />
        }
      />
    </NarrowBarContent>
  );
}
