export interface GedcomTables {
  importedPersons: { familyId: string; importKey: string; personId: string };
}
