import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useToast } from '../../context/ToastContext';
import type { Form } from '../../hooks/forms/useForm';
import { spacing } from '../../theme/metrics';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Screen } from '../layout/Screen';
import { ScrollScreen, type ScrollScreenProps } from '../layout/ScrollScreen';

interface FormScreenProps<Values> extends Omit<ScrollScreenProps, 'actions' | 'query'> {
  form: Form<Values>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** The content fills the screen and does not scroll, as a map needs. */
  isFullBleed?: boolean;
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
  isFullBleed,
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

  const Layout = isFullBleed ? Screen : ScrollScreen;
  return (
    <FormikProvider value={form}>
      <Layout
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
          <View style={isFullBleed && styles.insetBanner}>
            <Banner
              tone="info"
              icon="history"
              title={t('form.draftRestored')}
              action={{ label: t('form.startAgain'), onPress: form.discardDraft }}
            />
          </View>
        )}
        {children}
      </Layout>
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

const styles = StyleSheet.create({
  insetBanner: { margin: spacing.small },
});
