export const searchErrors = {} as const;

export const searchRoutes = {};
