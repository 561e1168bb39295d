import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { FORM_MAX_WIDTH } from '@/constants/dimensions';

export function ManualCodeEntry({ onSubmit }: { onSubmit: (code: string) => void }): ReactElement {
  const [code, setCode] = useState('');
  return (
    <View style={styles.entry}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH },
});
