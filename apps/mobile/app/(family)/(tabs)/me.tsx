export { MeScreen as default } from '../../../src/features/account/me-screen';
