export const inviteErrors = {} as const;

export const inviteRoutes = {};
