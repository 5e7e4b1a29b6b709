export { AboutScreen as default } from '../src/features/account/about-screen';
