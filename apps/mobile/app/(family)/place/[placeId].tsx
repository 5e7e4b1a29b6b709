export { PlaceStoriesScreen as default } from '../../../src/features/search/place-stories-screen';
