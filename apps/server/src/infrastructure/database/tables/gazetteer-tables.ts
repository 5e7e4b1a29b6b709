export interface GazetteerTables {}
