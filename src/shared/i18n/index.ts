export * from './formatters';
export * from './language';
export * from './numberInput';
