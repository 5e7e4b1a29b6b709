export { TreeScreen as default } from '../../../src/features/tree/tree-screen';
