export { PasskeyOfferScreen as default } from '../../src/features/auth/passkey-offer-screen';
