import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Row';
import { TextLink, type Action } from './TextLink';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row isSpread gap={spacing.gap} style={styles.header}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {action && <TextLink {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.tight },
  action: { alignItems: 'flex-end', marginVertical: -spacing.gap },
});
