import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/forms/TextField';
import { useDiscardGuard } from '@/components/ui/forms/useDiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { useTextSource } from '@/hooks/import/useTextSource';
import type { TextSource } from '@/types/textSource';

interface TextSourcePickerProps {
  title: string;
  /** One or two sentences on what to provide. */
  description: string;
  /** The label of the field for typed or pasted text. */
  fieldLabel: string;
  placeholder?: string;
  /** An `AppError` that it throws is shown in the card, and the field keeps its text. */
  onSource: (source: TextSource) => void | Promise<void>;
}

/** A card that takes text from a file, the clipboard or a field. */
export function TextSourcePicker(props: TextSourcePickerProps): ReactElement {
  const [text, setText] = useState('');
  const { readSource, pendingOrigin, errorMessage } = useTextSource(props.onSource);
  useDiscardGuard(text.trim() !== '');
  return (
    <Card title={props.title} layout="padded">
      <AppText tone="secondaryText">{props.description}</AppText>
      <Row>
        <Button
          isLarge
          isFlexible
          variant="filled"
          label="Choose file"
          icon="file-upload-outline"
          isLoading={pendingOrigin === 'file'}
          onPress={() => readSource({ origin: 'file' })}
        />
        <Button
          isLarge
          isFlexible
          label="Paste"
          icon="content-paste"
          isLoading={pendingOrigin === 'clipboard'}
          onPress={() => readSource({ origin: 'clipboard' })}
        />
      </Row>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <TextField
        kind="code"
        label={props.fieldLabel}
        placeholder={props.placeholder}
        value={text}
        onChangeText={setText}
      />
      {text.trim() !== '' && (
        <Button
          label="Use this text"
          icon="arrow-right"
          isLoading={pendingOrigin === 'field'}
          onPress={() => readSource({ origin: 'field', text })}
        />
      )}
    </Card>
  );
}
