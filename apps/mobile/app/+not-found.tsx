export { NotFoundScreen as default } from '../src/application/not-found-screen';
