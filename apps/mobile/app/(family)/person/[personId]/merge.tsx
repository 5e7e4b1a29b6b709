export { MergePersonScreen as default } from '../../../../src/features/people/merge-person-screen';
