export interface GedcomTables {}
