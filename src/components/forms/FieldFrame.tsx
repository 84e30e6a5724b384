import { Children, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

export interface FieldProps {
  /** The field's path in the form's values. */
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row aria-live="polite" gap={6} style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="badge" color="danger">
        {message}
      </AppText>
    </Row>
  );
}

type FieldFrameProps = PropsWithChildren<Omit<FieldProps, 'name'> & { error?: string }>;

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, isOptional, error, children }: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Row gap={6} isWrapping>
        <AppText variant="label">{label}</AppText>
        {isOptional && <AppText variant="secondary">{t('common.optional')}</AppText>}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

/** Fields side by side. They stack when each would be narrower than minFieldWidth. */
export function FieldRow({
  children,
  minFieldWidth = 112,
}: PropsWithChildren<{ minFieldWidth?: number }>) {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (field) => field && <View style={[styles.cell, { flexBasis }]}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { alignItems: 'flex-start' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
