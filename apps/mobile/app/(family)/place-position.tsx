export { PlacePositionScreen as default } from '../../src/features/atlas/place-position-screen';
