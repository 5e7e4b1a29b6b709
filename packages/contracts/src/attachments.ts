export const attachmentErrors = {} as const;

export const attachmentRoutes = {};
