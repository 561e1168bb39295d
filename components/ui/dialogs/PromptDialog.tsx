import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';

import { CanceledError, getUserMessage } from '@/lib/errors';
import { parseInput } from '@/lib/rules/inputSchemas';

import { Chip } from '../Chip';
import { Row } from '../Flex';
import { DialogCard } from './DialogCard';
import type { CloseDialog } from './dialogStore';
import { TextField, type TextFieldKind } from '../forms/TextField';

export interface TextPromptOptions {
  title: string;
  message?: string;
  fieldLabel: string;
  fieldKind?: TextFieldKind;
  initialValue?: string;
  /** Common answers, each of which fills the field with one tap. */
  suggestions?: readonly string[];
  schema: ZodType<string>;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs before the dialog closes. If it rejects, the dialog shows why and keeps the text. */
  onSubmit?: (text: string) => Promise<unknown>;
}

export function PromptDialog(
  props: TextPromptOptions & { close: CloseDialog<string> },
): ReactElement {
  const { initialValue = '', suggestions = [], close } = props;
  const [text, setText] = useState(initialValue);
  const { mutate, reset, error, isPending } = useMutation({
    async mutationFn() {
      const validText = parseInput(props.schema, text);
      await props.onSubmit?.(validText);
      close(validText);
    },
  });

  function changeText(nextText: string): void {
    setText(nextText);
    if (error) reset();
  }

  function submitText(): void {
    if (!isPending) mutate();
  }

  return (
    <DialogCard
      title={props.title}
      message={props.message}
      onCancel={() => close(null)}
      confirmAction={{
        label: props.confirmLabel,
        isDestructive: props.isDestructive,
        isLoading: isPending,
        onPress: submitText,
      }}
    >
      <TextField
        label={props.fieldLabel}
        kind={props.fieldKind}
        value={text}
        onChangeText={changeText}
        onSubmit={submitText}
        autoFocus={initialValue === '' && suggestions.length === 0}
        errorMessage={
          error && !(error instanceof CanceledError) ? getUserMessage(error) : undefined
        }
      />
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => changeText(suggestion)} />
          ))}
        </Row>
      )}
    </DialogCard>
  );
}
