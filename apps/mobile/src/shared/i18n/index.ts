export * from './common-text';
export * from './create-translator';
export * from './error-text';
export * from './format';
