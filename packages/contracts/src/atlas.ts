export const atlasErrors = {} as const;

export const atlasRoutes = {};
