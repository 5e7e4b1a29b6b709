export { PasskeysScreen as default } from '../../src/features/auth/passkeys-screen';
