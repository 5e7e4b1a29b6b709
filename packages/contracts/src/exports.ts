export const exportErrors = {} as const;

export const exportRoutes = {};
