export { FamiliesScreen as default } from '../../src/features/family/families-screen';
