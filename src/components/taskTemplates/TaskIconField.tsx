import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormField } from '../../hooks/forms/useFormField';
import { radii, spacing } from '../../theme/metrics';
import type { TaskIcon } from '../../types/api';
import { TASK_APPEARANCES } from '../../utils/tasks/tasks';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';

function isTaskIcon(name: string): name is TaskIcon {
  return name in TASK_APPEARANCES;
}

const TASK_ICONS = Object.keys(TASK_APPEARANCES).filter(isTaskIcon);

export function TaskIconField({ name, ...frameProps }: FieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, setValue } = useFormField<TaskIcon>(name);
  return (
    <FieldFrame {...frameProps}>
      <Row role="radiogroup" gap={spacing.tight} isWrapping>
        {TASK_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`taskTemplates.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => setValue(icon)}
            style={[
              styles.option,
              { borderColor: icon === value ? colors.primary : colors.surface },
            ]}
          >
            <IconTile {...TASK_APPEARANCES[icon]} />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { padding: 2, borderWidth: 2, borderRadius: radii.card },
});
