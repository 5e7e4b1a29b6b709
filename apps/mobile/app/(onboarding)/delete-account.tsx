export { DeleteAccountScreen as default } from '../../src/features/account/delete-account-screen';
