import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { runAfterSheetCloses, Sheet } from './Sheet';
import type { Action } from './TextLink';

export interface SheetAction extends Action {
  icon: IconName;
  tone?: Tone;
  description?: string;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. The chosen action runs once the sheet has closed, so it may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map(({ label, description, icon, tone, onPress }) => (
          <ListRow
            key={`${label} ${description}`}
            title={label}
            subtitle={description}
            icon={icon}
            tone={tone}
            onPress={() => {
              sheetProps.onClose();
              runAfterSheetCloses(onPress);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.card },
});
