import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';

/** Renders nothing on a tab, which has no screen under it. */
export function BackButton({ color }: { color?: ColorName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (navigation.getState()?.type === 'tab' || !navigation.canGoBack()) return null;
  return (
    <View style={styles.button}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        color={color}
        onPress={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -spacing.card, marginRight: -spacing.small },
});
