import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldChange } from '../../utils/history/fieldChanges';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

function ChangeRow({ label, value, previousValue }: FieldChange) {
  const { t } = useTranslation();
  const current = value || t('corrections.noValue');
  const previous = previousValue === '' ? t('corrections.noValue') : previousValue;

  return (
    <Row
      accessible
      aria-label={previous && t('corrections.change', { label, previous, current })}
      isSpread
      isWrapping
      style={styles.change}
    >
      <AppText variant="secondary">{label}</AppText>
      <Row gap={6} isWrapping style={styles.values}>
        {previous ? (
          <>
            <AppText color="textSecondary" style={previousValue !== '' && styles.previous}>
              {previous}
            </AppText>
            <Icon name="arrow-right" size={16} color="textSecondary" />
          </>
        ) : null}
        <AppText variant="strong">{current}</AppText>
      </Row>
    </Row>
  );
}

/** One line per field, with its previous value struck through. */
export function ChangeList({ changes }: { changes: FieldChange[] }) {
  return changes.map((change, index) => <ChangeRow key={index} {...change} />);
}

const styles = StyleSheet.create({
  change: { rowGap: 0 },
  values: { flexShrink: 1, rowGap: 0 },
  previous: { textDecorationLine: 'line-through' },
});
