export * from './colors';
export * from './dimensions';
export * from './identity-colors';
export * from './monogram';
export * from './typography';
