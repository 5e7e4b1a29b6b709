export const FAMILY_GEDCOM = `0 HEAD
1 CHAR UTF-8
0 @I1@ INDI
1 NAME Åse /Søndergård/
0 @I2@ INDI
1 NAME Tomás /Costa/
0 @I3@ INDI
1 NAME Rosa /Costa/
0 @F1@ FAM
1 HUSB @I2@
1 WIFE @I1@
1 CHIL @I3@
0 TRLR
`;

/** Tomás is also listed as his own child. */
export const CYCLIC_GEDCOM = FAMILY_GEDCOM.replace(
  '0 TRLR',
  '0 @F2@ FAM\n1 HUSB @I2@\n1 CHIL @I2@\n0 TRLR',
);

export const TRUNCATED_GEDCOM = FAMILY_GEDCOM.replace('0 TRLR', '');
