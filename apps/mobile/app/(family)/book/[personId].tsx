export { BookScreen as default } from '../../../src/features/book/book-screen';
