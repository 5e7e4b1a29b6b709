export * from './colors';
export * from './dimensions';
export * from './identity-colors';
export * from './typography';
