export * from './DateField';
export * from './TimeField';
