import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The platform's Switch follows the device's layout direction, which can differ from the app's language. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'h-[30px] w-[50px] flex-row rounded-full p-0.5',
          isOn ? 'justify-end bg-brandFill' : 'justify-start bg-textSecondary/50',
        )}
      >
        <View className="h-[26px] w-[26px] rounded-full bg-onFill" />
      </View>
    </Pressable>
  );
}
