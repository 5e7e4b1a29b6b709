export { LinkedStoriesScreen as default } from '../../../../src/features/story/links/linked-stories-screen';
