export const passkeyErrors = {} as const;

export const passkeyRoutes = {};
