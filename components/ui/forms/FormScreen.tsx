import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FORM_MAX_WIDTH, SPACING } from '@/constants/dimensions';
import { CanceledError, getUserMessage, ValidationError } from '@/lib/errors';
import type { Action } from '@/types/ui';

import { BackButton } from '../BackButton';
import { Button } from '../Button';
import { DoubleTapBlocker } from '../DoubleTapBlocker';
import { Row } from '../Flex';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScreenBody';
import type { HeaderAction } from '../ScreenHeader';
import { useDiscardGuard } from './useDiscardGuard';
import { useShowToast } from '../toastStore';
import { useLayout } from '../useLayout';

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  summary?: string;
  actions?: readonly HeaderAction[];
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** A rejection is shown beside its field or above the form, and the form keeps its values. */
  onSubmit: (values: Output) => Promise<Result>;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
  /** A second submit button for entering a series: its `onSaved` replaces leaving the screen. */
  continueAction?: { label: string; onSaved: (values: Values) => void } | null;
  /** Unsaved state that is kept outside `form`. */
  hasOtherChanges?: boolean;
  /** Replaces the submit button with this explanation. */
  readOnlyReason?: string | null;
  children: ReactNode;
}

/** A screen that edits one form: submit button, error display and the discard prompt. */
export function FormScreen<Values extends FieldValues, Output, Result>(
  props: FormScreenProps<Values, Output, Result>,
): ReactElement {
  const { form, submitLabel = 'Save', readOnlyReason, actions = [], continueAction } = props;
  const { isNarrow } = useLayout();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty || props.hasOtherChanges === true);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(error: unknown): void {
    if (error instanceof CanceledError) return;
    if (!navigation.isFocused()) {
      showToast({ message: getUserMessage(error), isError: true });
    } else if (error instanceof ValidationError && error.fieldName in form.getValues()) {
      form.setError(
        error.fieldName as FieldPath<Values>,
        { message: error.message },
        { shouldFocus: true },
      );
    } else {
      setErrorMessage(getUserMessage(error));
    }
  }

  function leaveScreen(result: Result): void {
    disableDiscardGuard();
    // The user can leave during a slow save.
    if (!navigation.isFocused()) return;
    if (props.onSaved) props.onSaved(result);
    else navigation.goBack();
  }

  function submitForm(onSuccess: (result: Result) => void): void {
    setErrorMessage(null);
    void form.handleSubmit((values) => props.onSubmit(values).then(onSuccess, showError))();
  }

  const submitAction: Action = {
    label: submitLabel,
    icon: 'check',
    isLoading: isSubmitting,
    onPress: () => submitForm(leaveScreen),
  };
  const continueButton = continueAction &&
    !readOnlyReason && {
      label: continueAction.label,
      isDisabled: isSubmitting,
      onPress: () => submitForm(() => continueAction.onSaved(form.getValues())),
    };
  const hasFooter = continueButton && isNarrow;
  const continueActions: HeaderAction[] =
    continueButton && !isNarrow
      ? [{ ...continueButton, icon: 'check-all', display: 'labelled' }]
      : [];

  return (
    <>
      <Screen
        title={props.title}
        summary={props.summary}
        leading={<BackButton />}
        actions={[...actions, ...continueActions]}
        primaryAction={readOnlyReason || hasFooter ? null : submitAction}
        footer={
          hasFooter ? (
            <Row align="stretch">
              <Button {...continueButton} isLarge isFlexible />
              <Button {...submitAction} isLarge isFlexible variant="filled" />
            </Row>
          ) : null
        }
      >
        {errorMessage !== null && (
          <View style={styles.error}>
            <Notice tone="danger" message={errorMessage} />
          </View>
        )}
        <ScrollBody isNarrow>
          {readOnlyReason ? <Notice tone="neutral" message={readOnlyReason} /> : null}
          {props.children}
        </ScrollBody>
      </Screen>
      {/* The next form of a series has its buttons in the same positions. */}
      {continueButton && <DoubleTapBlocker />}
    </>
  );
}

const styles = StyleSheet.create({
  error: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
