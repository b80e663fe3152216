import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { MAX_CONTROL_FONT_SCALE } from './Chip';
import { FLOATING_SHADOW } from './tokens';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isFloating?: boolean;
  isFullWidth?: boolean;
}

/** The segments are 44 pt tall for touch, and the track drawn behind them is 38 pt. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, isFloating, isFullWidth } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-[3px]">
      <View
        style={isFloating && FLOATING_SHADOW}
        className={clsx(
          'absolute bottom-[3px] left-0 right-0 top-[3px] rounded-full',
          isFloating ? 'border border-divider bg-surface' : 'bg-surfaceInset',
        )}
      />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('min-h-11 min-w-11 py-1.5 active:opacity-70', isFullWidth && 'flex-1')}
          >
            <View
              className={clsx(
                'grow justify-center rounded-full px-3.5 py-1',
                isSelected ? 'bg-brandFill' : 'bg-brandFill/0',
              )}
            >
              <AppText
                size="label"
                weight="SemiBold"
                align="center"
                color={isSelected ? 'onFill' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
