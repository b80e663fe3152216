import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Sets the layout direction of its subtree. The camera view, the map and charts stay left-to-right in Arabic. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction: 'ltr' | 'rtl' }): ReactElement {
  return <View style={[{ direction }, style]} {...viewProps} />;
}
