import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { radii } from '../../theme/metrics';
import type { NamedRecord } from '../../types/api';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';

const AVATAR_SIZE = 32;

export function AvatarStack({ users }: { users: NamedRecord[] }) {
  const { colors, tones } = useTheme();
  const maxCircleCount = useIsNarrowScreen() ? 2 : 3;
  const visibleUsers = users.length > maxCircleCount ? users.slice(0, maxCircleCount - 1) : users;
  const hiddenCount = users.length - visibleUsers.length;
  const circleStyle = [styles.circle, { borderColor: colors.surface }];
  return (
    <Row aria-hidden gap={0}>
      {visibleUsers.map(({ id, name }) => (
        <View key={id} style={circleStyle}>
          <Avatar name={name} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={circleStyle}>
          <View style={[styles.count, { backgroundColor: tones.neutral.background }]}>
            <AppText variant="badge" color="neutral" allowFontScaling={false}>
              {`+${hiddenCount}`}
            </AppText>
          </View>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: { marginLeft: -6, borderWidth: 2, borderRadius: radii.pill },
  count: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
