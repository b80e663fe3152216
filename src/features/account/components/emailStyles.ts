import { StyleSheet } from 'react-native';

// In a right-to-left paragraph, an address that starts with digits would be reordered around its @.
export const emailStyles = StyleSheet.create({ address: { writingDirection: 'ltr' } });
