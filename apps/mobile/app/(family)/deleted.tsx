export { DeletedStoriesScreen as default } from '../../src/features/story/deleted-stories-screen';
