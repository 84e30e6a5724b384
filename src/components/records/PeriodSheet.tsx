import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeriod } from '../../hooks/records/usePeriod';
import { PERIOD_PRESETS, type DateRange, type Period } from '../../utils/periods';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { FieldError, FieldFrame, FieldRow } from '../forms/FieldFrame';
import { LocalPickerButton } from '../forms/LocalPicker';

interface PeriodChoicesProps {
  value: Period;
  onChange: (period: Period) => void;
}

interface PeriodSheetProps extends PeriodChoicesProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Closes as soon as a preset is chosen or a custom range is applied. */
export function PeriodSheet({ value, onChange, ...sheetProps }: PeriodSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps} title={t('periods.title')}>
      <PeriodChoices
        value={value}
        onChange={(period) => {
          sheetProps.onClose();
          onChange(period);
        }}
      />
    </Sheet>
  );
}

function PeriodChoices({ value, onChange }: PeriodChoicesProps) {
  const { t } = useTranslation();
  const { from, to } = usePeriod(value);
  const [range, setRange] = useState({ from, to });
  const isReversed = range.to < range.from;

  function renderDateField(name: keyof DateRange) {
    const label = t(`periods.${name}`);
    return (
      <FieldFrame label={label}>
        <LocalPickerButton
          label={label}
          mode="date"
          value={range[name]}
          isInvalid={isReversed}
          onChange={(date) => setRange({ ...range, [name]: date })}
        />
      </FieldFrame>
    );
  }

  return (
    <>
      <Row role="radiogroup" isWrapping>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`periods.presets.${preset}`)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <SectionHeader title={t('periods.custom')} />
      <FieldRow minFieldWidth={140}>
        {renderDateField('from')}
        {renderDateField('to')}
      </FieldRow>
      {isReversed && <FieldError message={t('errors.invalid_time_range')} />}
      <Button label={t('periods.apply')} isDisabled={isReversed} onPress={() => onChange(range)} />
    </>
  );
}
