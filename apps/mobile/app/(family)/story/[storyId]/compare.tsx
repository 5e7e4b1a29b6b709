export { CompareScreen as default } from '../../../../src/features/story/links/compare-screen';
