export const gedcomErrors = {} as const;

export const gedcomRoutes = {};
