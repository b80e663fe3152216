import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, DirectionView, useThemeScheme } from '../../../shared/ui';
import { CODE_LENGTH } from '../domain/oneTimeCode';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  label: string;
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One input lies over the six cells, so paste, autofill and screen readers see a single field. */
export function CodeField({ label, code, hasError, onChangeText }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View className="gap-1.5">
      <AppText aria-hidden size="label" weight="Medium" color="textSecondary">
        {label}
      </AppText>
      <DirectionView direction="ltr">
        <View aria-hidden className="flex-row gap-2">
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              className={clsx(
                'min-h-14 flex-1 items-center justify-center rounded-tile bg-surface',
                index === activeIndex ? 'border-2' : 'border',
                hasError ? 'border-dangerText' : [index === activeIndex ? 'border-brand' : 'border-textSecondary/40'],
              )}
            >
              <AppText size="heading" weight="Bold" align="center" isTabular>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          testID="code-field"
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={useThemeScheme()}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </DirectionView>
    </View>
  );
}

// iOS sends no touches to a view with an opacity of 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: 'transparent' } });
