import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-[50px] flex-row items-center gap-3 rounded-tile px-3.5 py-2 active:opacity-60',
              isSelected ? 'bg-brandTint' : 'bg-surface',
            )}
          >
            <AppText
              size="large"
              weight={isSelected ? 'SemiBold' : 'Medium'}
              color={isSelected ? 'brand' : 'textPrimary'}
              className="flex-1"
            >
              {option.label}
            </AppText>
            {isSelected && <Icon icon={Check} />}
          </Pressable>
        );
      })}
    </View>
  );
}

interface OptionPickerProps<Value> extends OptionListProps<Value> {
  title: string;
  renderTrigger: (trigger: { label: string; accessibilityLabel: string; onPress: () => void }) => ReactElement;
}

/** A control that shows the current option, and opens a sheet to choose another. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  const { title, options, value, onChange, renderTrigger } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      {renderTrigger({ label, accessibilityLabel: `${title}: ${label}`, onPress: () => setIsOpen(true) })}
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}
