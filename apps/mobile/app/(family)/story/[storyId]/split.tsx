export { SplitScreen as default } from '../../../../src/features/story/transcript/split-screen';
