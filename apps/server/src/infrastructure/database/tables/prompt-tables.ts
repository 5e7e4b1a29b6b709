export interface PromptTables {}
