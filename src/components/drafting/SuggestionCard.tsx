import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { useFormat } from '../../hooks/common/useFormat';
import type { Draft } from '../../hooks/drafting/useDraft';
import { spacing } from '../../theme/metrics';
import type { PlanScope, SuggestionRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getTaskNames, type PlanningData } from '../../utils/plans/daySchedule';
import { getTaskAppearance, getTaskTypeLabel } from '../../utils/tasks/tasks';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import type { Option } from '../common/OptionList';
import { PickerSheet } from '../common/PickerSheet';
import { FlexColumn, Row } from '../common/Row';
import { TextLink } from '../common/TextLink';
import { TaskTile } from '../tasks/TaskTile';

const ENTERING_DURATION_MS = 180;

interface SuggestionCardProps {
  draft: Draft;
  scope: PlanScope;
  data: PlanningData;
}

/** Shows the draft's suggestions one at a time. */
export function SuggestionCard({ draft, scope, data }: SuggestionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDuration, formatLocalTime } = useFormat();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const { suggestions, suggestionCount, acceptSuggestions, discardSuggestions } = draft;
  const suggestion = suggestions.find(({ id }) => id === selectedId) ?? suggestions[0];
  if (!suggestion) return null;

  function buildOption(item: SuggestionRead): Option<string> {
    const { assigneeName, areaName, machineName } = getTaskNames(item, data);
    const weekday = scope === 'week' ? `${formatDate(item.date, 'shortWeekday')} ` : '';
    return {
      value: item.id,
      label: `${weekday}${formatLocalTime(item.start)} ${getTaskTypeLabel(item.type)}`,
      description: joinDetails(
        assigneeName,
        areaName,
        machineName,
        formatDuration(item.durationMin),
      ),
      ...getTaskAppearance(item.type, data.templates),
    };
  }

  const { label, description } = buildOption(suggestion);
  const position = suggestionCount - suggestions.length + 1;
  return (
    <Card outlineTone="suggestion">
      <Row isSpread isWrapping style={styles.header}>
        <Badge
          icon="creation"
          tone="suggestion"
          label={t('drafting.position', { position, total: suggestionCount })}
        />
        <TextLink
          label={t('drafting.acceptAll')}
          onPress={() => acceptSuggestions(suggestions)}
          style={styles.link}
        />
      </Row>
      <Animated.View
        key={suggestion.id}
        entering={FadeInRight.duration(ENTERING_DURATION_MS)}
        style={styles.body}
      >
        <Row aria-live="polite">
          <FlexColumn>
            <AppText variant="cardTitle">{label}</AppText>
            <AppText variant="secondary">{description}</AppText>
          </FlexColumn>
          <TaskTile task={suggestion} templates={data.templates} size={44} />
        </Row>
        <NoteBox tone="suggestion" text={suggestion.reason} />
        {suggestion.notes ? <NoteBox text={suggestion.notes} /> : null}
      </Animated.View>
      <Row isWrapping>
        <Button
          label={t('common.discard')}
          variant="outline"
          isCompact
          style={styles.button}
          onPress={() => discardSuggestions([suggestion])}
        />
        <Button
          label={t('common.edit')}
          variant="outline"
          isCompact
          style={styles.button}
          onPress={() => navigation.navigate('TaskForm', { date: suggestion.date, suggestion })}
        />
        <Button
          label={t('drafting.accept')}
          isCompact
          style={styles.button}
          onPress={() => acceptSuggestions([suggestion])}
        />
      </Row>
      {suggestions.length > 1 && (
        <Row isSpread>
          <TextLink
            label={t('drafting.seeAll', { total: suggestions.length })}
            onPress={() => setIsListOpen(true)}
            style={styles.link}
          />
          <TextLink
            label={t('drafting.discardAll')}
            color="textSecondary"
            onPress={() => discardSuggestions(suggestions)}
            style={styles.link}
          />
        </Row>
      )}
      <PickerSheet
        isOpen={isListOpen}
        title={t('drafting.suggestions')}
        options={suggestions.map(buildOption)}
        value={suggestion.id}
        onSelect={setSelectedId}
        onClose={() => setIsListOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: 0 },
  link: { marginVertical: -spacing.gap },
  body: { gap: spacing.small },
  button: { flexGrow: 1, flexBasis: 'auto', paddingHorizontal: 7 },
});
