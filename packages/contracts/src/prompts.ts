export const promptErrors = {} as const;

export const promptRoutes = {};
