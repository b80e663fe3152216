import { configure } from '@testing-library/react-native';

// A scenario renders the whole app, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
