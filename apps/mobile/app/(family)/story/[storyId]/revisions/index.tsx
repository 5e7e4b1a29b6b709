export { RevisionsScreen as default } from '../../../../../src/features/story/transcript/revisions-screen';
