export interface AttachmentTables {}
