export { ImportTreeScreen as default } from '../../src/features/tree-import/import-tree-screen';
