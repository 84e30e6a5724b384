import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '../../context/ToastContext';
import type { Form } from '../../hooks/forms/useForm';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ScrollScreen, type ScrollScreenProps } from '../layout/ScrollScreen';

interface FormScreenProps<Values> extends Omit<ScrollScreenProps, 'actions' | 'query'> {
  form: Form<Values>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** A Button with a flex, shown before the submit button. */
  secondaryAction?: ReactNode;
  /** Runs once the form is saved and may be left. The default goes back. */
  onSaved?: () => void;
}

/** A form with a fixed submit button and a guard against losing its input. */
export function FormScreen<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  secondaryAction,
  onSaved,
  children,
  ...screenProps
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.dirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveForm = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (form.isSaved) leaveForm();
  }, [form.isSaved]);

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    const [errors] = await Promise.all([form.validateForm(), form.submitForm()]);
    if (Object.keys(errors).length > 0) showToast({ tone: 'danger', message: t('form.hasErrors') });
  }

  function discardInput(): void {
    form.discardDraft();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <FormikProvider value={form}>
      <ScrollScreen
        {...screenProps}
        actions={
          <>
            {secondaryAction}
            <Button
              label={submitLabel ?? t('common.save')}
              flex={2}
              isBusy={form.isSubmitting || form.isSaved}
              isDisabled={isSubmitDisabled}
              onPress={submitForm}
            />
          </>
        }
      >
        {form.isDraftRestored && (
          <Banner
            tone="info"
            icon="history"
            title={t('form.draftRestored')}
            action={{ label: t('form.startAgain'), onPress: form.discardDraft }}
          />
        )}
        {children}
      </ScrollScreen>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={discardInput}
        onClose={() => setBlockedAction(null)}
      />
    </FormikProvider>
  );
}
