import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormField } from '../../hooks/forms/useFormField';
import { radii, touchTargets } from '../../theme/metrics';
import { CUT_DIRECTION_COUNT, formatCutDirection } from '../../utils/tasks/tasks';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { CutDirectionDial, DEGREES_PER_HOUR } from './CutDirectionDial';

const CLOCK_HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const HOUR_SIZE = touchTargets.minimum;
/** The smallest radius at which twelve touch targets do not overlap. */
const RING_RADIUS = 96;
const FACE_SIZE = 2 * RING_RADIUS + HOUR_SIZE;
const DIAL_SIZE = 128;

function getHourPosition(hour: number): ViewStyle {
  const radians = (hour * DEGREES_PER_HOUR * Math.PI) / 180;
  return {
    left: RING_RADIUS * (1 + Math.sin(radians)),
    top: RING_RADIUS * (1 - Math.cos(radians)),
  };
}

/** A clock face. Either end of a line selects it, and a second tap clears it. */
export function CutDirectionField({ name, ...frameProps }: FieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, setValue } = useFormField<number | null>(name);

  function renderHour(hour: number) {
    const direction = hour > CUT_DIRECTION_COUNT ? hour - CUT_DIRECTION_COUNT : hour;
    const isSelected = direction === value;
    return (
      <Touchable
        key={hour}
        role="radio"
        aria-label={formatCutDirection(direction)}
        aria-checked={isSelected}
        // A screen reader gets each line once.
        aria-hidden={hour !== direction}
        onPress={() => setValue(isSelected ? null : direction)}
        style={[
          styles.hour,
          getHourPosition(hour),
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant="button"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          allowFontScaling={false}
        >
          {hour}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" style={[styles.face, { backgroundColor: colors.background }]}>
        {value ? (
          <CutDirectionDial direction={value} size={DIAL_SIZE} />
        ) : (
          <AppText variant="secondary" isCentered style={styles.placeholder}>
            {t('mowing.anyDirection')}
          </AppText>
        )}
        {CLOCK_HOURS.map(renderHour)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  placeholder: { maxWidth: DIAL_SIZE },
  hour: {
    position: 'absolute',
    width: HOUR_SIZE,
    height: HOUR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
