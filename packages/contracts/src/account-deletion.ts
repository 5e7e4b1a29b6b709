export const accountDeletionErrors = {} as const;

export const accountDeletionRoutes = {};
