export { StoryScreen as default } from '../../../../src/features/story/story-screen';
