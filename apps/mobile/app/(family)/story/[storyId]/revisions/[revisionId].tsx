export { RevisionScreen as default } from '../../../../../src/features/story/transcript/revision-screen';
