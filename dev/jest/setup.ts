import { configure } from '@testing-library/react-native';

// A scenario renders the whole app, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// @gorhom/bottom-sheet causes both: it passes dependency arrays to Reanimated, and asks for a native view's handle.
const LIBRARY_WARNINGS = /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNINGS.test(String(values[0]))) {
    printWarning(...values);
  }
};
