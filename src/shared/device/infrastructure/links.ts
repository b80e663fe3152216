import { Linking, Share } from 'react-native';

import type { Links } from '../ports';

export const nativeLinks: Links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
  subscribeToIncomingUrls(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
